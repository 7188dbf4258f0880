import type { LocalDate } from "@/core/dates/local-date";

export interface DateRange {
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate;
}

export function doRangesOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function getYearsRange(firstYear: number, lastYear: number): DateRange {
  return { startDate: `${firstYear}-01-01`, endDate: `${lastYear}-12-31` };
}
