import sortBy from "lodash/sortBy";
import type { SqlReader } from "@/core/sql-database";
import type { CalendarNames, SpecialDay } from "./calendar-content";
import type { DateRange } from "./date-range";
import type { DateRule } from "./date-rule";

/** Table `calendar` has one row, or none when the pack has no calendar. */
export const CALENDAR_SCHEMA = `
  CREATE TABLE calendar (
    first_year INTEGER NOT NULL,
    last_year INTEGER NOT NULL,
    month_names_json TEXT NOT NULL,
    weekday_names_json TEXT NOT NULL
  );
  CREATE TABLE special_day (
    id TEXT PRIMARY KEY,
    zazaki_name TEXT,
    turkish_name TEXT NOT NULL,
    description TEXT NOT NULL,
    rule_kind TEXT NOT NULL,
    is_approximate INTEGER NOT NULL,
    date_ranges_json TEXT NOT NULL
  );
`;

/** The Zazaki names, and the years for which the pack has special-day dates. */
export interface Calendar extends CalendarNames {
  firstYear: number;
  lastYear: number;
}

/** A special day on its dates in one year. */
export interface Occurrence extends Omit<SpecialDay, "rule">, DateRange {
  ruleKind: DateRule["kind"];
}

type SpecialDayRow = Omit<Occurrence, keyof DateRange | "isApproximate"> & {
  isApproximate: 0 | 1;
  dateRangesJson: string;
};

/** Returns null when the pack has no calendar. */
export async function getCalendar(pack: SqlReader): Promise<Calendar | null> {
  const row = await pack.getFirstAsync<{ json: string }>(
    `SELECT json_object(
       'firstYear', first_year, 'lastYear', last_year,
       'monthNames', json(month_names_json), 'weekdayNames', json(weekday_names_json)
     ) AS json FROM calendar`,
    [],
  );
  return row === null ? null : (JSON.parse(row.json) as Calendar);
}

/** Returns every occurrence of every special day, by start date. */
export async function listOccurrences(pack: SqlReader): Promise<Occurrence[]> {
  const rows = await pack.getAllAsync<SpecialDayRow>(
    `SELECT id, zazaki_name AS zazakiName, turkish_name AS turkishName, description, rule_kind AS ruleKind,
            is_approximate AS isApproximate, date_ranges_json AS dateRangesJson
     FROM special_day ORDER BY rowid`,
    [],
  );
  const occurrences = rows.flatMap(({ dateRangesJson, ...row }) =>
    (JSON.parse(dateRangesJson) as DateRange[]).map((range) => ({
      ...row,
      ...range,
      isApproximate: row.isApproximate === 1,
    })),
  );
  return sortBy(occurrences, "startDate");
}
