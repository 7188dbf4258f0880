import type { LocalDate } from "@/core/dates/local-date";
import { getStreaks, type ScoreCount, type Streaks } from "@/core/games/statistics";
import { getPuzzleResult } from "@/src/features/games/results/result-queries";
import type { SqlExecutor } from "@/src/lib/data/user-database";

export interface Statistics {
  scoreCounts: ScoreCount[];
  streaks: Streaks;
}

export async function getStatistics(database: SqlExecutor, today: LocalDate): Promise<Statistics> {
  const scoreCounts = await database.getAllAsync<ScoreCount>(
    "SELECT game, score, count(*) AS count FROM game_result GROUP BY game, score",
    [],
  );
  const solvedPuzzles = await database.getAllAsync<{ ageInDays: number }>(
    `SELECT julianday(?) - julianday(puzzle_date) AS ageInDays
     FROM game_result WHERE game = 'daily' AND score > 0 ORDER BY puzzle_date`,
    [today],
  );
  const agesInDays = solvedPuzzles.map((puzzle) => puzzle.ageInDays);
  const isTodayLost = (await getPuzzleResult(database, today))?.score === 0;
  return { scoreCounts, streaks: getStreaks(agesInDays, isTodayLost) };
}
