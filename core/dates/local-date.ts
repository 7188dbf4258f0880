import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

export function toLocalDate(time: Date): LocalDate {
  return formatISO(time, { representation: "date" });
}

/** Returns the start of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns the number of calendar days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}
