import type { TFunction } from "i18next";
import { countRemainingLives, getGuessOutcome, type GuessGame } from "@/core/games/guess";
import { announceSentences, playHaptic } from "@/src/features/games/feedback";
import { formatHiddenWord } from "./hidden-word";

/** Plays the haptic and the announcement for `letter`, the latest guess in `game`. */
export function reportGuess(game: GuessGame, letter: string, t: TFunction): void {
  const isCorrect = game.keyStates.get(letter) === "correct";
  if (getGuessOutcome(game) !== null) {
    playHaptic(isCorrect ? "success" : "error");
    announceSentences(t(isCorrect ? "games.won" : "games.lost", { word: game.answer.headword }));
  } else if (isCorrect) {
    playHaptic("selection");
    announceSentences(t("games.letterState.correct", { letter }), formatHiddenWord(game, t));
  } else {
    playHaptic("error");
    announceSentences(
      t("games.letterState.absent", { letter }),
      t("games.guess.lifeCount", { count: countRemainingLives(game) }),
    );
  }
}
