import type { LocalDate } from "@/core/dates/local-date";
import type { GameResult } from "@/core/games/game-result";
import type { SqlExecutor } from "@/src/lib/data/user-database";

const SELECT_RESULTS = `
  SELECT json_object(
    'id', id, 'game', game, 'score', score, 'maxScore', max_score, 'playedAt', played_at, 'puzzleDate', puzzle_date,
    'grid', json(grid_json), 'entries', json(entries_json)
  ) AS json FROM game_result`;

export async function listGameResults(database: SqlExecutor): Promise<GameResult[]> {
  const rows = await database.getAllAsync<{ json: string }>(`${SELECT_RESULTS} ORDER BY played_at, id`, []);
  return rows.map((row) => JSON.parse(row.json) as GameResult);
}

export async function getPuzzleResult(database: SqlExecutor, date: LocalDate): Promise<GameResult | null> {
  const row = await database.getFirstAsync<{ json: string }>(`${SELECT_RESULTS} WHERE puzzle_date = ?`, [date]);
  return row === null ? null : (JSON.parse(row.json) as GameResult);
}

/** Skips each result whose `id` or `puzzleDate` is already stored. Returns the number of results added. */
export async function insertGameResults(database: SqlExecutor, results: GameResult[]): Promise<number> {
  const { changes } = await database.runAsync(
    `INSERT OR IGNORE INTO game_result (id, game, score, max_score, played_at, puzzle_date, grid_json, entries_json)
     SELECT value ->> 'id', value ->> 'game', value ->> 'score', value ->> 'maxScore', value ->> 'playedAt',
       value ->> 'puzzleDate', value -> 'grid', value -> 'entries'
     FROM json_each(?)`,
    [JSON.stringify(results)],
  );
  return changes;
}
