import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/src/lib/components/app-text";
import { Logo } from "@/src/lib/components/logo";
import { Ridge } from "@/src/lib/components/ridge";
import { SCREEN_MARGIN, usePalette } from "@/src/lib/theme/theme";

const SHORT_WINDOW_HEIGHT = 700;
// The height of the ridge's highest point, relative to its width.
const RIDGE_HEIGHT = "28%";

export function FirstRunHero(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const paddingTop = useSafeAreaInsets().top + 24;
  return (
    <View style={[styles.hero, { paddingTop, backgroundColor: usePalette().brand }]}>
      <Ridge />
      <Logo size={height < SHORT_WINDOW_HEIGHT ? 64 : 96} />
      <AppText role="heading" variant="headword" color="onBrand" maxFontSizeMultiplier={1.4} style={styles.name}>
        {t("common.appName")}
      </AppText>
      <AppText variant="bodyLarge" color="onBrand" align="center" maxFontSizeMultiplier={1.2}>
        {t("common.appSubtitle")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: RIDGE_HEIGHT,
  },
  name: { marginTop: 16 },
});
