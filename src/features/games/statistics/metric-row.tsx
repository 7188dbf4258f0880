import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { formatNumber } from "@/src/lib/i18n/format";

interface Metric {
  value: number | string;
  label: string;
}

/** Large values with their labels, in equal columns. */
export function MetricRow({ metrics }: { metrics: Metric[] }): ReactNode {
  return (
    <View style={styles.row}>
      {metrics.map((metric) => (
        <MetricColumn key={metric.label} {...metric} />
      ))}
    </View>
  );
}

function MetricColumn({ value, label }: Metric): ReactNode {
  const text = typeof value === "number" ? formatNumber(value) : value;
  return (
    <View accessible role="group" aria-label={`${text} ${label}`} style={styles.column}>
      <AppText variant="title" align="center" maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
      <AppText variant="secondary" color="textMuted" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -8 },
  column: { flex: 1 },
});
