import { getISODay } from "date-fns/getISODay";
import { type LocalDate, parseLocalDate } from "@/core/dates/local-date";
import type { CalendarNames } from "./calendar-content";

export function getZazakiMonthName(date: LocalDate, names: CalendarNames): string {
  return names.monthNames[parseLocalDate(date).getMonth()] ?? "";
}

/** Returns the day, month and weekday of `date`, such as "9 çele, şeme". */
export function formatZazakiDate(date: LocalDate, names: CalendarNames): string {
  const time = parseLocalDate(date);
  const weekdayName = names.weekdayNames[getISODay(time) - 1] ?? "";
  return `${time.getDate()} ${getZazakiMonthName(date, names)}, ${weekdayName}`;
}
