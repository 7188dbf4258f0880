import { useIsFocused } from "expo-router";
import { type Dispatch, useEffect, useEffectEvent, useReducer, useState } from "react";
import { useTranslation } from "react-i18next";
import type { GameOutcome } from "@/core/games/game-result";
import {
  createMatchGame,
  getCurrentRound,
  getMatchOutcome,
  getRoundStatus,
  type MatchAction,
  type MatchGame,
  type MatchRound,
  reduceMatchGame,
} from "@/core/games/match";
import { announceSentences, playHaptic } from "@/src/features/games/feedback";
import { useAppStateChange } from "@/src/lib/hooks/use-app-state-change";

export const TICK_INTERVAL_MS = 1000;
export const LOW_TIME_MS = 5000;

interface MatchOptions {
  isPaused: boolean;
  onFinish: (outcome: GameOutcome) => void;
}

interface MatchPlay {
  game: MatchGame;
  isTimerRunning: boolean;
  dispatch: Dispatch<MatchAction>;
}

/** Runs the timer while the player can see the round, and reports the start and end of each round. */
export function useMatchPlay(rounds: MatchRound[], { isPaused, onFinish }: MatchOptions): MatchPlay {
  const { t } = useTranslation();
  const [game, dispatch] = useReducer(reduceMatchGame, rounds, createMatchGame);
  const [isAppActive, setIsAppActive] = useState(true);
  useAppStateChange(setIsAppActive);
  const status = getRoundStatus(game, game.roundIndex);
  const isTimerRunning = useIsFocused() && isAppActive && !isPaused && status === "open";

  useEffect(() => {
    if (!isTimerRunning) {
      return undefined;
    }
    const timer = setInterval(() => dispatch({ type: "advanceTime", durationMs: TICK_INTERVAL_MS }), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isTimerRunning]);

  const handleStatusChange = useEffectEvent(() => {
    const { answer } = getCurrentRound(game);
    if (status === "open") {
      announceSentences(t("games.match.round", { number: game.roundIndex + 1, total: rounds.length }), answer.headword);
      return;
    }
    playHaptic(status === "correct" ? "success" : "error");
    announceSentences(t(`games.match.status.${status}`), `${answer.headword}: ${answer.firstSense}`);
    const outcome = getMatchOutcome(game);
    if (outcome !== null) {
      onFinish(outcome);
    }
  });
  useEffect(() => handleStatusChange(), [status]);

  const isTimeLow = game.remainingMs <= LOW_TIME_MS;
  useEffect(() => {
    if (isTimeLow) {
      playHaptic("selection");
    }
  }, [isTimeLow]);

  return { game, isTimerRunning, dispatch };
}
