import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { endOfMonth } from "date-fns/endOfMonth";
import { isSameMonth } from "date-fns/isSameMonth";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import chunk from "lodash/chunk";
import type { DateRange } from "@/core/calendar/date-range";
import { type LocalDate, parseLocalDate, toLocalDate } from "@/core/dates/local-date";

/** Returns the Monday-first weeks of the month of `date`. A day of an adjacent month is null. */
export function listMonthWeeks(date: LocalDate): (LocalDate | null)[][] {
  const time = parseLocalDate(date);
  const days = eachDayOfInterval({ start: startOfISOWeek(startOfMonth(time)), end: endOfISOWeek(endOfMonth(time)) });
  const cells = days.map((day) => (isSameMonth(day, time) ? toLocalDate(day) : null));
  return chunk(cells, 7);
}

/** Returns the first and last day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: LocalDate, monthOffset = 0): DateRange {
  const time = addMonths(parseLocalDate(date), monthOffset);
  return { startDate: toLocalDate(startOfMonth(time)), endDate: toLocalDate(endOfMonth(time)) };
}
