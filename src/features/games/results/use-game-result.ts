import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { type GameOutcome, type GameResult, MAX_SCORES } from "@/core/games/game-result";
import { useGameMutation } from "@/src/features/games/use-game-data";
import { insertGameResults } from "./result-queries";

export interface FinishedGame {
  result: GameResult;
  /** Present while the result has failed to save. */
  onRetrySave?: () => void;
}

/** `finishGame` saves the result at once, so that leaving during the closing animation loses nothing. */
export function useGameResult(): { finishedGame: FinishedGame | null; finishGame: (outcome: GameOutcome) => void } {
  const [result, setResult] = useState<GameResult | null>(null);
  const { mutate: saveResults, isError } = useGameMutation(insertGameResults);

  function finishGame(outcome: GameOutcome): void {
    const playedAt = new Date().toISOString();
    const newResult = { ...outcome, id: randomUUID(), playedAt, maxScore: MAX_SCORES[outcome.game] };
    setResult(newResult);
    saveResults([newResult]);
  }

  if (result === null) {
    return { finishedGame: null, finishGame };
  }
  return { finishedGame: { result, onRetrySave: isError ? () => saveResults([result]) : undefined }, finishGame };
}
