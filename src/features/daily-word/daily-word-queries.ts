import { z } from "zod";
import type { LocalDate } from "@/core/dates/local-date";
import type { Page } from "@/src/lib/data/page";
import type { SqlExecutor } from "@/src/lib/data/user-database";

export const dailyWordSchema = z.object({
  date: z.iso.date(),
  entryId: z.string().min(1),
  headword: z.string().min(1),
});

/** A word of the day that the app has shown. */
export type DailyWord = z.infer<typeof dailyWordSchema>;

const SELECT_DAILY_WORDS = "SELECT date, entry_id AS entryId, headword FROM daily_word";

export function findDailyWord(database: SqlExecutor, date: LocalDate): Promise<DailyWord | null> {
  return database.getFirstAsync(`${SELECT_DAILY_WORDS} WHERE date = ?`, [date]);
}

/** Returns one page of the archive, the latest date first. */
export function listDailyWords(database: SqlExecutor, { limit, offset }: Page): Promise<DailyWord[]> {
  return database.getAllAsync(`${SELECT_DAILY_WORDS} ORDER BY date DESC LIMIT ? OFFSET ?`, [limit, offset]);
}

/** Inserts the `dailyWords` whose date has no word yet and returns their number. */
export async function addDailyWords(database: SqlExecutor, dailyWords: DailyWord[]): Promise<number> {
  const { changes } = await database.runAsync(
    `INSERT OR IGNORE INTO daily_word (date, entry_id, headword)
     SELECT value ->> 'date', value ->> 'entryId', value ->> 'headword' FROM json_each(?)`,
    [JSON.stringify(dailyWords)],
  );
  return changes;
}
