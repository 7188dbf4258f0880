import { type Game, MAX_SCORES } from "@/core/games/game-result";
import { getTryCount } from "@/core/games/puzzle";

/** Returns the score as a fraction. The daily puzzle shows the tries used, or X for a loss. */
export function formatScore(game: Game, score: number): string {
  if (game === "daily") {
    return `${score === 0 ? "X" : getTryCount(score)} / ${MAX_SCORES.daily}`;
  }
  return `${score} / ${MAX_SCORES[game]}`;
}
