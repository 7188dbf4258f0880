import type { ReactNode } from "react";
import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { usePalette } from "@/src/lib/theme/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A button with the platform's press feedback: a ripple on Android, reduced opacity elsewhere. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: palette.ripple, foreground: true }}
      style={({ pressed }) => [styles.touchable, style, pressed && Platform.OS !== "android" && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  touchable: { overflow: "hidden" },
  pressed: { opacity: 0.6 },
});
