import sortBy from "lodash/sortBy";
import type { LocalDate } from "@/core/dates/local-date";
import type { EntrySummary } from "@/core/lexicon/entry";
import { type GameOutcome, MAX_SCORES } from "./game-result";
import { getKey, LETTER_STATES, type LetterState, splitLetters, toKeySequence } from "./letters";

export const PUZZLE_WORD_LENGTH = 5;
export const MAX_TRY_COUNT = MAX_SCORES.daily;

export interface Puzzle {
  date: LocalDate;
  answer: EntrySummary;
  guesses: string[];
  /** The letters typed into the current row. */
  draft: string;
}

export type PuzzleAction = { type: "typeLetter"; letter: string } | { type: "deleteLetter" } | { type: "submitGuess" };

export interface LetterFeedback {
  letter: string;
  state: LetterState;
}

/** Returns `puzzle` itself when the rules do not allow `action`. Any five letters are a valid guess. */
export function reducePuzzle(puzzle: Puzzle, action: PuzzleAction): Puzzle {
  if (isPuzzleOver(puzzle)) {
    return puzzle;
  }
  const { guesses, draft } = puzzle;
  const isRowFull = draft.length === PUZZLE_WORD_LENGTH;
  switch (action.type) {
    case "typeLetter":
      return isRowFull ? puzzle : { ...puzzle, draft: draft + action.letter };
    case "deleteLetter":
      return { ...puzzle, draft: draft.slice(0, -1) };
    case "submitGuess":
      return isRowFull ? { ...puzzle, guesses: [...guesses, draft], draft: "" } : puzzle;
  }
}

/**
 * Each letter of `answer` accounts for at most one letter of `guess`: first in its own position, then from the left.
 * A correct letter is returned as `answer` spells it.
 */
export function getLetterFeedback(guess: string, answer: string): LetterFeedback[] {
  const guessKeys = toKeySequence(guess);
  const answerLetters = splitLetters(answer);
  const unmatchedKeys = answerLetters.map(getKey).filter((key, index) => key !== guessKeys[index]);

  return splitLetters(guess).map((letter, index) => {
    const answerLetter = answerLetters[index] ?? "";
    if (getKey(letter) === getKey(answerLetter)) {
      return { letter: answerLetter, state: "correct" };
    }
    const unmatchedIndex = unmatchedKeys.indexOf(getKey(letter));
    if (unmatchedIndex === -1) {
      return { letter, state: "absent" };
    }
    unmatchedKeys.splice(unmatchedIndex, 1);
    return { letter, state: "present" };
  });
}

export function listFeedbackRows({ guesses, answer }: Puzzle): LetterFeedback[][] {
  return guesses.map((guess) => getLetterFeedback(guess, answer.headword));
}

/** Returns the most informative state that each key has reached in `rows`. */
export function getPuzzleKeyStates(rows: LetterFeedback[][]): Map<string, LetterState> {
  const ascendingFeedback = sortBy(rows.flat(), ({ state }) => LETTER_STATES.indexOf(state));
  return new Map(ascendingFeedback.map(({ letter, state }) => [getKey(letter), state]));
}

/** Returns null while the puzzle is in progress. The first try scores 6, the last 1, and a loss 0. */
export function getPuzzleOutcome(puzzle: Puzzle): GameOutcome | null {
  if (!isPuzzleOver(puzzle)) {
    return null;
  }
  return {
    game: "daily",
    score: isPuzzleSolved(puzzle) ? MAX_TRY_COUNT + 1 - puzzle.guesses.length : 0,
    puzzleDate: puzzle.date,
    grid: listFeedbackRows(puzzle).map((row) => row.map(({ state }) => state)),
    entries: [puzzle.answer],
  };
}

/** Returns the number of tries that a winning `score` stands for. */
export function getTryCount(score: number): number {
  return MAX_TRY_COUNT + 1 - score;
}

function isPuzzleSolved({ guesses, answer }: Puzzle): boolean {
  return guesses.map(toKeySequence).includes(toKeySequence(answer.headword));
}

function isPuzzleOver(puzzle: Puzzle): boolean {
  return isPuzzleSolved(puzzle) || puzzle.guesses.length === MAX_TRY_COUNT;
}
