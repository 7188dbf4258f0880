import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, type Tone, TONES, TOUCH_TARGET_SIZE, usePalette } from "@/src/lib/theme/theme";
import { AppText } from "./app-text";
import { type Action, TextButton } from "./button";
import { Icon, type IconName } from "./icon";

interface BannerProps extends PropsWithChildren {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: Action;
}

/** A tinted notice. `children` appear below the message. */
export function Banner({ icon, message, tone = "accent", action, children }: BannerProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: palette[background] }]}>
      <View style={styles.notice}>
        <Icon name={icon} color={foreground} />
        <View style={styles.body}>
          <AppText aria-live="polite" variant="secondary" color={tone === "accent" ? "text" : foreground}>
            {message}
          </AppText>
          {children}
        </View>
      </View>
      {action !== undefined && <TextButton {...action} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADIUS.card,
  },
  notice: {
    flexGrow: 1,
    flexBasis: 170,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  body: { flex: 1, gap: 8, paddingVertical: 12, paddingRight: 8 },
});
