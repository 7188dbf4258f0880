import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import type { Action } from "@/src/lib/components/button";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { RADIUS, TONES, TOUCH_TARGET_SIZE, usePalette } from "@/src/lib/theme/theme";

interface RoundButtonProps extends Action {
  icon: IconName;
  tone?: "accent" | "error";
  isBusy?: boolean;
}

/** The main control of the recorder. */
export function RoundButton({ icon, label, tone = "accent", isBusy = false, onPress }: RoundButtonProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.ring, { backgroundColor: palette[background] }]}
    >
      <View style={[styles.circle, { backgroundColor: palette[foreground] }]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={palette.onAccent} />
        ) : (
          <Icon name={icon} color="onAccent" size={36} />
        )}
      </View>
    </Touchable>
  );
}

/** A smaller control beside a `RoundButton`, with its label below it. */
export function SideButton({ icon, label, onPress }: Action & { icon: IconName }): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.sideButton}>
      <View style={[styles.circle, styles.smallCircle, { backgroundColor: usePalette().accentSurface }]}>
        <Icon name={icon} color="accent" />
      </View>
      <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 8, borderRadius: 48 },
  circle: { width: 80, height: 80, borderRadius: 40, alignItems: "center", justifyContent: "center" },
  smallCircle: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  sideButton: { flex: 1, alignItems: "center", gap: 4, marginTop: 24, borderRadius: RADIUS.card },
});
