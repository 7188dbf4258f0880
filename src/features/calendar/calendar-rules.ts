import upperFirst from "lodash/upperFirst";
import type { CalendarNames } from "@/core/calendar/calendar-content";
import type { Calendar, Occurrence } from "@/core/calendar/calendar-queries";
import { type DateRange, getYearsRange, isDateInRange } from "@/core/calendar/date-range";
import { getZazakiMonthName } from "@/core/calendar/zazaki-date";
import type { LocalDate } from "@/core/dates/local-date";

/** Returns the date nearest to `date` for which `calendar` has special days. */
export function clampToCalendar(date: LocalDate, { firstYear, lastYear }: Calendar): LocalDate {
  const { startDate, endDate } = getYearsRange(firstYear, lastYear);
  if (date < startDate) {
    return startDate;
  }
  return date > endDate ? endDate : date;
}

export function isInCalendar(date: LocalDate, calendar: Calendar): boolean {
  return clampToCalendar(date, calendar) === date;
}

/** Returns the day to select when `month` opens: today, the first special day that starts in it, or its first day. */
export function getDefaultDate(month: DateRange, today: LocalDate, occurrences: Occurrence[]): LocalDate {
  const candidates = [today, ...occurrences.map((occurrence) => occurrence.startDate)];
  return candidates.find((date) => isDateInRange(date, month)) ?? month.startDate;
}

/** Returns the latest occurrence to start among those in progress `today`, or else the next one. */
export function findNextOccurrence(occurrences: Occurrence[], today: LocalDate): Occurrence | undefined {
  const currentOccurrences = occurrences.filter((occurrence) => isDateInRange(today, occurrence));
  return currentOccurrences.at(-1) ?? occurrences.find((occurrence) => occurrence.startDate > today);
}

/** Month names are in Vate spelling, whose capitals are those of the locale-neutral mapping. */
export function getMonthTitle(date: LocalDate, names: CalendarNames): string {
  return upperFirst(getZazakiMonthName(date, names));
}
