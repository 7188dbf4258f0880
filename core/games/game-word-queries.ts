import type { EntrySummary, WordType } from "@/core/lexicon/entry";
import { ENTRY_SUMMARY_COLUMNS } from "@/core/pack/entry-queries";
import type { SqlReader } from "@/core/sql-database";

export interface GameWord {
  position: number;
  entry: EntrySummary;
  /** The senses of the entry and of every other entry with the same spelling. */
  allSenses: string[];
}

interface GameWordRange {
  /** Any non-negative integer; it is taken modulo the number of game words. */
  startPosition: number;
  limit: number;
  type?: WordType;
}

const ALL_SENSES_COLUMN = `(
  SELECT json_group_array(turkish) FROM sense WHERE sense.entry_number IN (
    SELECT entry.number UNION ALL
    SELECT entry_number FROM game_homograph WHERE homograph_group = game_word.homograph_group)
  ) AS allSensesJson`;

const POSITION_RANGE = 2 ** 31;

export function getRandomPosition(random: () => number): number {
  return Math.floor(random() * POSITION_RANGE);
}

/** Returns distinct, consecutive words of the pack's shuffled list, which continues at its start after its end. */
export async function listGameWords(pack: SqlReader, range: GameWordRange): Promise<GameWord[]> {
  const words = await selectGameWords(pack, ">=", range);
  const missingCount = range.limit - words.length;
  return missingCount === 0 ? words : words.concat(await selectGameWords(pack, "<", { ...range, limit: missingCount }));
}

async function selectGameWords(pack: SqlReader, operator: ">=" | "<", range: GameWordRange): Promise<GameWord[]> {
  const { startPosition, limit, type } = range;
  const rows = await pack.getAllAsync<EntrySummary & { position: number; allSensesJson: string }>(
    `SELECT game_word.position, ${ENTRY_SUMMARY_COLUMNS}, ${ALL_SENSES_COLUMN}
     FROM game_word JOIN entry ON entry.number = game_word.entry_number
     WHERE game_word.position ${operator} ? % (SELECT max(position) + 1 FROM game_word)
       ${type === undefined ? "" : "AND game_word.type = ?"}
     ORDER BY game_word.position LIMIT ?`,
    type === undefined ? [startPosition, limit] : [startPosition, type, limit],
  );
  return rows.map(({ position, allSensesJson, ...entry }) => ({
    position,
    entry,
    allSenses: JSON.parse(allSensesJson) as string[],
  }));
}
