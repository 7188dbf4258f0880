import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import type { ColorName } from "@/core/design/palette";
import { countCorrectRounds, type MatchGame, ROUND_DURATION_MS } from "@/core/games/match";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { SCREEN_MARGIN, usePalette } from "@/src/lib/theme/theme";
import { LOW_TIME_MS, TICK_INTERVAL_MS } from "./use-match-play";

/** The timer, the number of the round and the score. */
export function MatchStatus({ game, isTimerRunning }: { game: MatchGame; isTimerRunning: boolean }): ReactNode {
  const { t } = useTranslation();
  const seconds = Math.ceil(game.remainingMs / 1000);
  const isTimeLow = game.remainingMs <= LOW_TIME_MS;
  const timerColor = isTimeLow ? "error" : "textMuted";
  const score = countCorrectRounds(game);
  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <View accessible role="timer" aria-label={t("games.match.secondCount", { count: seconds })} style={styles.side}>
          <Icon name="timer-outline" color={timerColor} />
          <AppText variant="heading" color={timerColor} maxFontSizeMultiplier={1.3}>
            0:{String(seconds).padStart(2, "0")}
          </AppText>
        </View>
        <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t("games.match.round", { number: game.roundIndex + 1, total: game.rounds.length })}
        </AppText>
        <View accessible role="img" aria-label={t("games.match.score", { score })} style={[styles.side, styles.score]}>
          <AppText variant="heading" color="accent" maxFontSizeMultiplier={1.3}>
            {score}
          </AppText>
          <Icon name="star-outline" color="accent" />
        </View>
      </View>
      <TimeBar
        key={game.roundIndex}
        remainingMs={game.remainingMs}
        isRunning={isTimerRunning}
        color={isTimeLow ? "error" : "accent"}
      />
    </View>
  );
}

interface TimeBarProps {
  remainingMs: number;
  isRunning: boolean;
  color: ColorName;
}

/** Moves towards the value of the next tick, so that it shrinks smoothly with one render per second. */
function TimeBar({ remainingMs, isRunning, color }: TimeBarProps): ReactNode {
  const palette = usePalette();
  const displayedMs = useSharedValue(remainingMs);
  useEffect(() => {
    const timing = { duration: TICK_INTERVAL_MS, easing: Easing.linear };
    displayedMs.set(
      isRunning ? withTiming(remainingMs - TICK_INTERVAL_MS, timing) : Math.min(displayedMs.get(), remainingMs),
    );
  }, [displayedMs, remainingMs, isRunning]);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 * (displayedMs.get() / ROUND_DURATION_MS - 1)}%` }],
  }));
  return (
    <View style={[styles.bar, { backgroundColor: palette.surfaceMuted }]}>
      <Animated.View style={[styles.bar, { backgroundColor: palette[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  row: { flexDirection: "row", alignItems: "center" },
  side: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  score: { justifyContent: "flex-end" },
  bar: { height: 8, borderRadius: 4, overflow: "hidden" },
});
