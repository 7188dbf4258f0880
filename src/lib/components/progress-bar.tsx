import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/core/design/palette";
import { usePalette } from "@/src/lib/theme/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = "accent" }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={[styles.bar, { backgroundColor: palette.ripple }]}
    >
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: palette[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4, overflow: "hidden" },
});
