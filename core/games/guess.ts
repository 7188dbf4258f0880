import chunk from "lodash/chunk";
import type { EntrySummary } from "@/core/lexicon/entry";
import { type GameOutcome, MAX_SCORES } from "./game-result";
import { getKey, type LetterState, splitLetters, toKeySequence } from "./letters";

export const MAX_LIFE_COUNT = MAX_SCORES.guess;
const MAX_GRID_COLUMN_COUNT = 7;

export interface GuessGame {
  answer: EntrySummary;
  /** The state of each guessed key, in the order of the guesses. */
  keyStates: Map<string, LetterState>;
}

export function createGuessGame(answer: EntrySummary): GuessGame {
  return { answer, keyStates: new Map() };
}

/** Returns `game` itself when it is over or the key of `letter` has been guessed before. */
export function guessLetter(game: GuessGame, letter: string): GuessGame {
  const key = getKey(letter);
  if (game.keyStates.has(key) || getGuessOutcome(game) !== null) {
    return game;
  }
  const state = toKeySequence(game.answer.headword).includes(key) ? "correct" : "absent";
  return { ...game, keyStates: new Map(game.keyStates).set(key, state) };
}

export function countRemainingLives({ keyStates }: GuessGame): number {
  return MAX_LIFE_COUNT - [...keyStates.values()].filter((state) => state === "absent").length;
}

export function listAnswerLetters({ answer, keyStates }: GuessGame): { letter: string; isFound: boolean }[] {
  return splitLetters(answer.headword).map((letter) => ({ letter, isFound: keyStates.has(getKey(letter)) }));
}

/** Returns null while the game is in progress. The score is the number of remaining lives. */
export function getGuessOutcome(game: GuessGame): GameOutcome | null {
  const score = countRemainingLives(game);
  if (score > 0 && listAnswerLetters(game).some(({ isFound }) => !isFound)) {
    return null;
  }
  const states = [...game.keyStates.values()];
  const grid = states.length <= MAX_GRID_COLUMN_COUNT ? [states] : chunk(states, Math.ceil(states.length / 2));
  return { game: "guess", score, puzzleDate: null, grid, entries: [game.answer] };
}
