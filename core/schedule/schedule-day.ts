import type { LocalDate } from "@/core/dates/local-date";

/** The word of the day and the puzzle answer of one date. An id is null when the pack has no eligible entry. */
export interface ScheduleDay {
  date: LocalDate;
  dailyWordEntryId: string | null;
  puzzleEntryId: string | null;
}

/** The dates are consecutive, and `day_index` counts them from 0. */
export const SCHEDULE_SCHEMA = `
  CREATE TABLE schedule (
    day_index INTEGER PRIMARY KEY,
    date TEXT NOT NULL,
    daily_word_entry_id TEXT,
    puzzle_entry_id TEXT
  );
`;
