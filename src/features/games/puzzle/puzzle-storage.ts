import { addLocalDays, type LocalDate } from "@/core/dates/local-date";
import type { GameResult } from "@/core/games/game-result";
import type { Puzzle } from "@/core/games/puzzle";
import { getPuzzleAnswer } from "@/core/schedule/schedule-queries";
import type { SqlReader } from "@/core/sql-database";
import { getPuzzleResult } from "@/src/features/games/results/result-queries";
import type { SqlExecutor } from "@/src/lib/data/user-database";

export type PuzzleState = { status: "new" | "inProgress"; puzzle: Puzzle } | { status: "finished"; result: GameResult };
export type PuzzleStatus = PuzzleState["status"];

/**
 * Returns the puzzle to show on `today`, or null when `pack` has no answer.
 * The answer is stored on first use, so that a pack update cannot change it.
 */
export async function openPuzzle(
  database: SqlExecutor,
  pack: SqlReader,
  today: LocalDate,
): Promise<PuzzleState | null> {
  const storedState = await getStoredState(database, today);
  if (storedState !== null) {
    return storedState;
  }
  const answer = await getPuzzleAnswer(pack, today);
  if (answer === null) {
    return null;
  }
  const puzzle = { date: today, answer, guesses: [], draft: "" };
  await savePuzzle(database, puzzle);
  return { status: "new", puzzle };
}

export async function getPuzzleStatus(database: SqlExecutor, today: LocalDate): Promise<PuzzleStatus> {
  return (await getStoredState(database, today))?.status ?? "new";
}

export async function savePuzzle(database: SqlExecutor, { date, answer, guesses }: Puzzle): Promise<void> {
  const values = [date, JSON.stringify(answer), JSON.stringify(guesses)];
  await database.runAsync("INSERT OR REPLACE INTO puzzle_progress VALUES (?, ?, ?)", values);
}

/** A puzzle that was in progress at midnight comes before today's. */
async function getStoredState(database: SqlExecutor, today: LocalDate): Promise<PuzzleState | null> {
  const yesterdayState = await getStateOfDate(database, addLocalDays(today, -1));
  return yesterdayState?.status === "inProgress" ? yesterdayState : getStateOfDate(database, today);
}

async function getStateOfDate(database: SqlExecutor, date: LocalDate): Promise<PuzzleState | null> {
  const result = await getPuzzleResult(database, date);
  if (result !== null) {
    return { status: "finished", result };
  }
  const row = await database.getFirstAsync<{ json: string }>(
    `SELECT json_object('date', date, 'answer', json(answer_json), 'guesses', json(guesses_json), 'draft', '') AS json
     FROM puzzle_progress WHERE date = ?`,
    [date],
  );
  if (row === null) {
    return null;
  }
  const puzzle = JSON.parse(row.json) as Puzzle;
  return { status: puzzle.guesses.length === 0 ? "new" : "inProgress", puzzle };
}
