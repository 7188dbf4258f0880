import range from "lodash/range";
import type { DateRange } from "@/core/calendar/date-range";
import { type DateRule, type MonthDay, WEEKDAYS } from "@/core/calendar/date-rule";
import { parseLocalDate, toLocalDate } from "@/core/dates/local-date";
import type { Language } from "@/server/admin/page-context";
import { listRuleDates } from "@/server/content/list-rule-dates";
import { CALENDAR_MESSAGES } from "./calendar-messages";

const LOCALES = { tr: "tr", en: "en-GB" };
// A leap year that starts on a Monday.
const REFERENCE_YEAR = 2024;
const UPCOMING_YEAR_COUNT = 5;

export function listMonthNames(language: Language): string[] {
  return range(12).map((index) =>
    new Date(REFERENCE_YEAR, index).toLocaleDateString(LOCALES[language], { month: "long" }),
  );
}

/** Starts with Monday. */
export function listWeekdayNames(language: Language): string[] {
  return range(1, 8).map((day) =>
    new Date(REFERENCE_YEAR, 0, day).toLocaleDateString(LOCALES[language], { weekday: "long" }),
  );
}

export function formatUpcomingDates(rule: DateRule, language: Language): string[] {
  const now = new Date();
  return listRuleDates(rule, now.getFullYear(), now.getFullYear() + UPCOMING_YEAR_COUNT - 1)
    .filter(({ endDate }) => endDate >= toLocalDate(now))
    .map((dateRange) => formatDateRange(dateRange, language));
}

function formatDateRange({ startDate, endDate }: DateRange, language: Language): string {
  const format = new Intl.DateTimeFormat(LOCALES[language], { dateStyle: "long" });
  return format.formatRange(parseLocalDate(startDate), parseLocalDate(endDate));
}

export function describeRule(rule: DateRule, language: Language): string {
  const dates = describeRuleDates(rule, language);
  return "dayCount" in rule && rule.dayCount > 1
    ? `${dates}, ${CALENDAR_MESSAGES[language].duration(rule.dayCount)}`
    : dates;
}

function describeRuleDates(rule: DateRule, language: Language): string {
  const messages = CALENDAR_MESSAGES[language];
  switch (rule.kind) {
    case "fixed":
      return formatMonthDay(rule.date, language);
    case "range":
      return `${formatMonthDay(rule.start, language)} – ${formatMonthDay(rule.end, language)}`;
    case "weekday": {
      const weekdayName = listWeekdayNames(language)[WEEKDAYS.indexOf(rule.weekday)] ?? "";
      const monthName = listMonthNames(language)[rule.month - 1] ?? "";
      return messages.weekdayRule(messages.weeks[rule.week], weekdayName, monthName);
    }
    case "hijri":
      return messages.hijriRule(rule.day, messages.hijriMonths[rule.month - 1] ?? "");
    case "listed":
      return messages.listedRule;
  }
}

function formatMonthDay({ month, day }: MonthDay, language: Language): string {
  return new Date(REFERENCE_YEAR, month - 1, day).toLocaleDateString(LOCALES[language], {
    day: "numeric",
    month: "long",
  });
}
