import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import type { ColorName } from "@/core/design/palette";
import { RADIUS, TONES, TOUCH_TARGET_SIZE, usePalette } from "@/src/lib/theme/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

const BUTTON_COLORS = {
  primary: { foreground: "onAccent", background: "accent" },
  tonal: TONES.accent,
  destructive: TONES.error,
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  /** Uses smaller text, for two buttons in one row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = "primary", icon, isCompact, isDisabled = false, isBusy = false, style } = props;
  const palette = usePalette();
  const { foreground, background } = isDisabled ? TONES.neutral : BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: palette[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[foreground]} />}
      {!isBusy && icon !== undefined && <Icon name={icon} color={foreground} size={20} />}
      <AppText variant={isCompact ? "label" : "bodyStrong"} color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** An accent-coloured label without a background, for an action inside a header, banner or dialog. */
export function TextButton({ label, onPress, color = "accent" }: Action & { color?: ColorName }): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.textButton}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  compact: { gap: 6, paddingHorizontal: 4 },
  label: { flexShrink: 1 },
  textButton: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 12,
    borderRadius: RADIUS.card,
  },
});
