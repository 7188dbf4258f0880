import { countDaysBetween, type LocalDate } from "@/core/dates/local-date";
import type { EntrySummary } from "@/core/lexicon/entry";
import { ENTRY_SUMMARY_COLUMNS } from "@/core/pack/entry-queries";
import type { SqlReader } from "@/core/sql-database";
import type { ScheduleDay } from "./schedule-day";

export function listSchedule(pack: SqlReader): Promise<ScheduleDay[]> {
  return pack.getAllAsync(
    `SELECT date, daily_word_entry_id AS dailyWordEntryId, puzzle_entry_id AS puzzleEntryId
     FROM schedule ORDER BY day_index`,
    [],
  );
}

/** Returns the word of each of `dates`. The map is empty when the pack has no eligible entry. */
export function getDailyWords(pack: SqlReader, dates: LocalDate[]): Promise<Map<LocalDate, EntrySummary>> {
  return getScheduledEntries(pack, "daily_word_entry_id", dates);
}

/** Returns null when the pack has no eligible entry of five letters. */
export async function getPuzzleAnswer(pack: SqlReader, date: LocalDate): Promise<EntrySummary | null> {
  return (await getScheduledEntries(pack, "puzzle_entry_id", [date])).get(date) ?? null;
}

/** The schedule repeats after its last date and before its first. */
async function getScheduledEntries(
  pack: SqlReader,
  column: "daily_word_entry_id" | "puzzle_entry_id",
  dates: LocalDate[],
): Promise<Map<LocalDate, EntrySummary>> {
  const lastDay = await pack.getFirstAsync<{ date: LocalDate; dayIndex: number }>(
    "SELECT date, day_index AS dayIndex FROM schedule ORDER BY day_index DESC LIMIT 1",
    [],
  );
  if (lastDay === null) {
    return new Map();
  }
  const dayCount = lastDay.dayIndex + 1;
  const dayIndexes = dates.map((date) => {
    const remainder = (lastDay.dayIndex + countDaysBetween(lastDay.date, date)) % dayCount;
    return [date, remainder < 0 ? remainder + dayCount : remainder];
  });
  const rows = await pack.getAllAsync<EntrySummary & { date: LocalDate }>(
    `SELECT requested.key AS date, ${ENTRY_SUMMARY_COLUMNS} FROM json_each(?) AS requested
     JOIN schedule ON day_index = requested.value JOIN entry ON entry.id = schedule.${column}`,
    [JSON.stringify(Object.fromEntries(dayIndexes))],
  );
  return new Map(rows.map(({ date, ...entry }) => [date, entry]));
}
