import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type GameOutcome, isWinningScore } from "@/core/games/game-result";
import { getPuzzleOutcome, type Puzzle, type PuzzleAction, reducePuzzle } from "@/core/games/puzzle";
import { announceSentences, playHaptic } from "@/src/features/games/feedback";
import { useGameMutation } from "@/src/features/games/use-game-data";
import { formatRowLabel } from "./format-row-label";
import { savePuzzle } from "./puzzle-storage";

interface PuzzleListeners {
  onIncompleteRow: () => void;
  onFinish: (outcome: GameOutcome) => void;
}

interface PuzzlePlay {
  puzzle: Puzzle;
  /** True from the submission of an incomplete row until the next edit. */
  isRowRejected: boolean;
  editRow: (action: PuzzleAction) => void;
  submitRow: () => void;
}

/** Applies the player's actions, with haptics and announcements, and stores each guess. */
export function usePuzzlePlay(initialPuzzle: Puzzle, { onIncompleteRow, onFinish }: PuzzleListeners): PuzzlePlay {
  const { t } = useTranslation();
  const [puzzle, setPuzzle] = useState(initialPuzzle);
  const [isRowRejected, setIsRowRejected] = useState(false);
  const { mutate: saveProgress } = useGameMutation(savePuzzle);

  function editRow(action: PuzzleAction): void {
    playHaptic("selection");
    setIsRowRejected(false);
    setPuzzle((currentPuzzle) => reducePuzzle(currentPuzzle, action));
  }

  function rejectRow(): void {
    playHaptic("error");
    announceSentences(t("games.daily.incompleteRow"));
    setIsRowRejected(true);
    onIncompleteRow();
  }

  function acceptRow(nextPuzzle: Puzzle): void {
    setPuzzle(nextPuzzle);
    const rowLabel = formatRowLabel(nextPuzzle, puzzle.guesses.length, t);
    const outcome = getPuzzleOutcome(nextPuzzle);
    if (outcome === null) {
      playHaptic("selection");
      announceSentences(rowLabel);
      saveProgress(nextPuzzle);
    } else {
      const isWin = isWinningScore(outcome);
      playHaptic(isWin ? "success" : "error");
      announceSentences(rowLabel, t(isWin ? "games.won" : "games.lost", { word: puzzle.answer.headword }));
      onFinish(outcome);
    }
  }

  function submitRow(): void {
    const nextPuzzle = reducePuzzle(puzzle, { type: "submitGuess" });
    if (nextPuzzle !== puzzle) {
      acceptRow(nextPuzzle);
    } else if (getPuzzleOutcome(puzzle) === null) {
      rejectRow();
    }
  }

  return { puzzle, isRowRejected, editRow, submitRow };
}
