import type { Database } from "better-sqlite3";
import type { CalendarContent } from "@/core/calendar/calendar-content";
import { CALENDAR_SCHEMA } from "@/core/calendar/calendar-queries";
import { type LocalDate, parseLocalDate } from "@/core/dates/local-date";
import { listRuleDates } from "@/server/content/list-rule-dates";

const PAST_YEAR_COUNT = 1;
const FUTURE_YEAR_COUNT = 10;

/** Writes the names, and the dates of each special day in the years around `publishedAt`. */
export function writeCalendarTables(
  database: Database,
  calendar: CalendarContent | null,
  publishedAt: LocalDate,
): void {
  database.exec(CALENDAR_SCHEMA);
  if (calendar === null) {
    return;
  }
  const publicationYear = parseLocalDate(publishedAt).getFullYear();
  const firstYear = publicationYear - PAST_YEAR_COUNT;
  const lastYear = publicationYear + FUTURE_YEAR_COUNT;
  database
    .prepare("INSERT INTO calendar VALUES (?, ?, ?, ?)")
    .run(firstYear, lastYear, JSON.stringify(calendar.monthNames), JSON.stringify(calendar.weekdayNames));

  const insertSpecialDay = database.prepare("INSERT INTO special_day VALUES (?, ?, ?, ?, ?, ?, ?)");
  for (const { id, zazakiName, turkishName, description, rule, isApproximate } of calendar.specialDays) {
    const dateRangesJson = JSON.stringify(listRuleDates(rule, firstYear, lastYear));
    insertSpecialDay.run(id, zazakiName, turkishName, description, rule.kind, Number(isApproximate), dateRangesJson);
  }
}
