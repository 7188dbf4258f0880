import { nativeApplicationVersion } from "expo-application";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card, RowGroup } from "@/src/lib/components/card";
import { StackHeader } from "@/src/lib/components/header";
import { LinkRow } from "@/src/lib/components/link-row";
import { Logo } from "@/src/lib/components/logo";
import { ScrollScreen } from "@/src/lib/components/screen";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ScrollScreen header={<StackHeader title={t("about.title")} />}>
      <Card style={[styles.brandCard, { backgroundColor: palette.brand }]}>
        <Logo size={72} />
        <AppText variant="zazakiTitle" color="onBrand" style={styles.appName}>
          {t("common.appName")}
        </AppText>
        <AppText color="onBrand" align="center">
          {t("common.appSubtitle")}
        </AppText>
        {nativeApplicationVersion !== null && (
          <AppText selectable variant="secondary" color="onBrand">
            {t("about.version", { version: nativeApplicationVersion })}
          </AppText>
        )}
      </Card>
      <RowGroup>
        <LinkRow icon="shield-check-outline" title={t("about.privacy.title")} href="/about/privacy" />
        <LinkRow icon="bookshelf" title={t("about.sources.title")} href="/about/sources" />
        <LinkRow icon="scale-balance" title={t("about.licenses.title")} href="/about/licenses" />
        <LinkRow icon="text-box-outline" title={t("about.log.title")} href="/about/log" />
      </RowGroup>
      <AppText variant="secondary" color="textMuted" align="center" style={styles.summary}>
        {t("about.summary")}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brandCard: { alignItems: "center", gap: 4, paddingVertical: 28, borderRadius: RADIUS.brand },
  appName: { marginTop: 8 },
  summary: { paddingHorizontal: 24, paddingTop: 8 },
});
