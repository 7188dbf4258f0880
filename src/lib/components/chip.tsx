import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, type Tone, TONES, TOUCH_TARGET_SIZE, usePalette } from "@/src/lib/theme/theme";
import type { TextVariant } from "@/src/lib/theme/typography";
import { AppText } from "./app-text";
import type { Action } from "./button";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = "accent", icon }: ChipProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: palette[background] }]}>
      {icon !== undefined && <Icon name={icon} color={foreground} size={16} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** A pressable word, large enough for a thumb. */
export function ChipButton({ label, onPress, variant = "bodyStrong" }: Action & { variant?: TextVariant }): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.chip, styles.button, { backgroundColor: palette.accentSurface }]}
    >
      <AppText variant={variant} color="accent" style={styles.buttonLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1, fontSize: 13 },
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
  },
  buttonLabel: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
