import range from "lodash/range";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RECORDING_LIMITS } from "@/core/api/contribution";
import { AppText } from "@/src/lib/components/app-text";
import { usePalette } from "@/src/lib/theme/theme";
import { BAR_COUNT, BAR_DURATION_MS } from "./waveform-levels";

const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 64;

interface WaveformProps {
  levels: number[];
  durationMs: number;
  /** During playback, the bars after this position are dimmed. */
  positionMs?: number;
}

/** The level meter: one bar for each recorded interval, a dot for each remaining one, and the time below them. */
export function Waveform({ levels, durationMs, positionMs = durationMs }: WaveformProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const seconds = Math.round(positionMs / 1000);
  const maxSeconds = RECORDING_LIMITS.maxDurationMs / 1000;
  return (
    <View accessible role="timer" aria-label={t("recorder.duration", { seconds, maxSeconds })} style={styles.meter}>
      <View style={styles.bars}>
        {range(BAR_COUNT).map((index) => {
          const level = levels[index];
          const barStyle =
            level === undefined
              ? { backgroundColor: palette.border }
              : {
                  backgroundColor: palette.accent,
                  height: level * MAX_BAR_HEIGHT,
                  opacity: index * BAR_DURATION_MS > positionMs ? 0.35 : 1,
                };
          return <View key={index} style={[styles.bar, barStyle]} />;
        })}
      </View>
      <AppText color="textMuted" align="center">
        <AppText variant="bodyStrong">{formatSeconds(seconds)}</AppText> / {formatSeconds(maxSeconds)}
      </AppText>
    </View>
  );
}

function formatSeconds(seconds: number): string {
  return `0:${String(seconds).padStart(2, "0")}`;
}

const styles = StyleSheet.create({
  meter: { width: "100%", maxWidth: 360, gap: 12, paddingHorizontal: 12 },
  bars: { height: MAX_BAR_HEIGHT, flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
