import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { getISODay } from "date-fns/getISODay";
import { isExists } from "date-fns/isExists";
import groupBy from "lodash/groupBy";
import memoize from "lodash/memoize";
import range from "lodash/range";
import uniq from "lodash/uniq";
import { type DateRange, doRangesOverlap, getYearsRange } from "@/core/calendar/date-range";
import { type DateRule, type MonthDay, WEEKDAYS } from "@/core/calendar/date-rule";
import { addLocalDays, type LocalDate, toLocalDate } from "@/core/dates/local-date";

const WEEK_INDEXES = { first: 0, second: 1, third: 2, fourth: 3, last: -1 };

// Umm al-Qura is a computed calendar. The dates that a country announces can differ from it by a day.
const HIJRI_FORMAT = new Intl.DateTimeFormat("en-US", {
  calendar: "islamic-umalqura",
  timeZone: "UTC",
  month: "numeric",
  day: "numeric",
});

/** Returns the date ranges of `rule` that have a day in the years from `firstYear` to `lastYear`, in order. */
export function listRuleDates(rule: DateRule, firstYear: number, lastYear: number): DateRange[] {
  const years = getYearsRange(firstYear, lastYear);
  // A range that starts in the year before `firstYear` can extend into it.
  return range(firstYear - 1, lastYear + 1)
    .flatMap((year) => listRangesStartingIn(year, rule))
    .filter((dateRange) => doRangesOverlap(dateRange, years));
}

function listRangesStartingIn(year: number, rule: DateRule): DateRange[] {
  switch (rule.kind) {
    case "fixed":
      return isExists(year, rule.date.month - 1, rule.date.day) ? createRanges([getDate(year, rule.date)], 1) : [];
    case "range": {
      const startDate = getDate(year, rule.start);
      const endYear = getDate(year, rule.end) < startDate ? year + 1 : year;
      return [{ startDate, endDate: getDate(endYear, rule.end) }];
    }
    case "weekday": {
      const start = new Date(year, rule.month - 1);
      const time = eachDayOfInterval({ start, end: endOfMonth(start) })
        .filter((day) => WEEKDAYS[getISODay(day) - 1] === rule.weekday)
        .at(WEEK_INDEXES[rule.week]);
      return time === undefined ? [] : createRanges([toLocalDate(time)], rule.dayCount);
    }
    case "hijri":
      return createRanges(groupDatesByHijriDay(year)[`${rule.month}/${rule.day}`] ?? [], rule.dayCount);
    case "listed":
      return createRanges(uniq(rule.startDates.filter((date) => date.startsWith(`${year}-`))).sort(), rule.dayCount);
  }
}

function createRanges(startDates: LocalDate[], dayCount: number): DateRange[] {
  return startDates.map((startDate) => ({ startDate, endDate: addLocalDays(startDate, dayCount - 1) }));
}

/** Returns 28 February for 29 February in a common year. */
function getDate(year: number, { month, day }: MonthDay): LocalDate {
  const lastDay = getDaysInMonth(new Date(year, month - 1));
  return toLocalDate(new Date(year, month - 1, Math.min(day, lastDay)));
}

/** Returns the dates of `year` by Hijri "month/day". The Hijri year is shorter, so a key can have two dates. */
const groupDatesByHijriDay = memoize((year: number): Record<string, LocalDate[]> => {
  const dates = eachDayOfInterval({ start: new Date(year, 0, 1), end: new Date(year, 11, 31) }).map(toLocalDate);
  return groupBy(dates, (date) => HIJRI_FORMAT.format(new Date(`${date}T12:00Z`)));
});
