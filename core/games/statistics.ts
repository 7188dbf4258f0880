import max from "lodash/max";
import sumBy from "lodash/sumBy";
import times from "lodash/times";
import { type Game, isWinningScore } from "./game-result";
import { getTryCount, MAX_TRY_COUNT } from "./puzzle";

/** The number of results of `game` that have `score`. */
export interface ScoreCount {
  game: Game;
  score: number;
  count: number;
}

interface Totals {
  playedCount: number;
  wonCount: number;
  winPercent: number;
  /** Null until a game has scored above 0. */
  bestScore: number | null;
}

export interface Streaks {
  current: number;
  longest: number;
}

/** Returns the totals of `game`, or of all games when it is omitted. */
export function getTotals(scoreCounts: ScoreCount[], game?: Game): Totals {
  const counts = scoreCounts.filter((count) => game === undefined || count.game === game);
  const playedCount = sumBy(counts, "count");
  const wonCount = sumBy(counts.filter(isWinningScore), "count");
  return {
    playedCount,
    wonCount,
    winPercent: playedCount === 0 ? 0 : Math.round((100 * wonCount) / playedCount),
    bestScore: max(counts.map(({ score }) => score).filter((score) => score > 0)) ?? null,
  };
}

/** Returns the number of puzzles solved in 1 try, in 2 tries, and so on. */
export function getTryDistribution(scoreCounts: ScoreCount[]): number[] {
  return times(
    MAX_TRY_COUNT,
    (index) => scoreCounts.find(({ game, score }) => game === "daily" && getTryCount(score) === index + 1)?.count ?? 0,
  );
}

/**
 * `agesInDays` has the age of each solved puzzle, oldest first; today's is 0.
 * A streak that ended yesterday is current, because today's puzzle can still extend it.
 */
export function getStreaks(agesInDays: number[], isTodayLost: boolean): Streaks {
  let length = 0;
  let longest = 0;
  let lastAge = Infinity;
  for (const age of agesInDays) {
    length = age === lastAge - 1 ? length + 1 : 1;
    longest = Math.max(longest, length);
    lastAge = age;
  }
  return { current: lastAge <= 1 && !isTodayLost ? length : 0, longest };
}
