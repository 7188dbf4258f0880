import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { formatNumber } from "@/src/lib/i18n/format";
import { usePalette } from "@/src/lib/theme/theme";

/** One bar for each number of tries. `puzzleCounts[0]` is the number of puzzles solved in one try. */
export function TryChart({ puzzleCounts }: { puzzleCounts: number[] }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const maxCount = Math.max(1, ...puzzleCounts);
  return (
    <View style={styles.chart}>
      <AppText variant="label">{t("games.statistics.tryChart")}</AppText>
      {puzzleCounts.map((count, index) => {
        const isHighest = count === maxCount;
        const backgroundColor = isHighest ? palette.success : palette.surfaceMuted;
        const label = t("games.statistics.tryBar", { count, tries: t("games.tryCount", { count: index + 1 }) });
        return (
          <View key={index} accessible role="img" aria-label={label} style={styles.row}>
            <AppText variant="label" color="textMuted">
              {index + 1}
            </AppText>
            <View style={styles.track}>
              <View style={[styles.bar, { flexGrow: count / maxCount, backgroundColor }]}>
                <AppText variant="label" color={isHighest ? "surface" : "text"} align="right">
                  {formatNumber(count)}
                </AppText>
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  track: { flex: 1, flexDirection: "row" },
  bar: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 6 },
});
