import chunk from "lodash/chunk";
import type { EntrySummary } from "@/core/lexicon/entry";
import { type GameOutcome, MAX_SCORES } from "./game-result";

export const ROUND_COUNT = MAX_SCORES.match;
export const ROUND_DURATION_MS = 15_000;

export interface MatchRound {
  answer: EntrySummary;
  /** Includes `answer`. */
  options: EntrySummary[];
}

export interface MatchGame {
  rounds: MatchRound[];
  roundIndex: number;
  remainingMs: number;
  /** The entry id that was selected in each finished round; null when the round timed out. */
  selectedIds: (string | null)[];
}

export type MatchAction =
  { type: "selectOption"; entryId: string } | { type: "advanceTime"; durationMs: number } | { type: "startNextRound" };

export type RoundStatus = "open" | "correct" | "incorrect" | "timedOut";

export function createMatchGame(rounds: MatchRound[]): MatchGame {
  return { rounds, roundIndex: 0, remainingMs: ROUND_DURATION_MS, selectedIds: [] };
}

/** Returns `game` itself when the rules do not allow `action`. */
export function reduceMatchGame(game: MatchGame, action: MatchAction): MatchGame {
  if (getRoundStatus(game, game.roundIndex) !== "open") {
    const roundIndex = game.roundIndex + 1;
    const canStartRound = action.type === "startNextRound" && roundIndex < game.rounds.length;
    return canStartRound ? { ...game, roundIndex, remainingMs: ROUND_DURATION_MS } : game;
  }
  switch (action.type) {
    case "selectOption":
      return { ...game, selectedIds: [...game.selectedIds, action.entryId] };
    case "advanceTime":
      return action.durationMs < game.remainingMs
        ? { ...game, remainingMs: game.remainingMs - action.durationMs }
        : { ...game, remainingMs: 0, selectedIds: [...game.selectedIds, null] };
    case "startNextRound":
      return game;
  }
}

export function getCurrentRound({ rounds, roundIndex }: MatchGame): MatchRound {
  const round = rounds[roundIndex];
  if (round === undefined) {
    throw new RangeError(`Round is out of range: roundIndex=${roundIndex}, roundCount=${rounds.length}`);
  }
  return round;
}

export function getRoundStatus({ rounds, selectedIds }: MatchGame, roundIndex: number): RoundStatus {
  const selectedId = selectedIds[roundIndex];
  if (selectedId === undefined) {
    return "open";
  }
  if (selectedId === null) {
    return "timedOut";
  }
  return selectedId === rounds[roundIndex]?.answer.id ? "correct" : "incorrect";
}

export function countCorrectRounds(game: MatchGame): number {
  return game.rounds.filter((_round, index) => getRoundStatus(game, index) === "correct").length;
}

/** Returns null until the last round has finished. */
export function getMatchOutcome(game: MatchGame): GameOutcome | null {
  if (game.selectedIds.length < game.rounds.length) {
    return null;
  }
  const states = game.rounds.map((_round, index) => (getRoundStatus(game, index) === "correct" ? "correct" : "absent"));
  return {
    game: "match",
    score: countCorrectRounds(game),
    puzzleDate: null,
    grid: chunk(states, ROUND_COUNT / 2),
    entries: game.rounds.filter((_round, index) => states[index] === "absent").map((round) => round.answer),
  };
}
