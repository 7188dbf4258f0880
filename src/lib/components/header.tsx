import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

/** The title of a tab, with the gear that opens Settings. */
export function TabHeader({
  title,
  variant = "title",
}: {
  title: string;
  variant?: "title" | "zazakiTitle";
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <AppText role="heading" variant={variant} maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="cog" label={t("common.settings")} onPress={() => router.push("/settings")} />
    </View>
  );
}

/** The back button and title of a pushed screen. `children` are its icon buttons. */
export function StackHeader({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" color="text" label={t("common.back")} onPress={navigateBack} />
      <View style={[styles.title, styles.stackTitle]}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3} numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

/** Goes to the previous screen, or to Search when there is none. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: "row", alignItems: "center", paddingLeft: 4, paddingRight: 8 },
  tabHeader: { paddingLeft: SCREEN_MARGIN },
  title: { flex: 1 },
  stackTitle: { paddingHorizontal: 4 },
});
