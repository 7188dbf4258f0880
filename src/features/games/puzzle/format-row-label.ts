import type { TFunction } from "i18next";
import { listFeedbackRows, type Puzzle } from "@/core/games/puzzle";

/** Describes one row of the board for screen readers. */
export function formatRowLabel(puzzle: Puzzle, rowIndex: number, t: TFunction): string {
  const feedback = listFeedbackRows(puzzle)[rowIndex] ?? [];
  const letters =
    rowIndex === puzzle.guesses.length
      ? Array.from(puzzle.draft)
      : feedback.map(({ letter, state }) => t(`games.letterState.${state}`, { letter }));
  return t("games.daily.row", { number: rowIndex + 1, letters: letters.join(", ") || t("games.daily.emptyRow") });
}
