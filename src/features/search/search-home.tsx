import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { DailyWordCard } from "@/src/features/daily-word/daily-word-card";
import { UpdateBanner } from "@/src/features/install/update-banner";
import { RecentLookups } from "@/src/features/saved/recent-lookups";
import { TabHeader } from "@/src/lib/components/header";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import { SearchTips } from "./search-tips";

/** What the Search tab shows without a query. */
export function SearchHome(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TabHeader title={t("common.appName")} variant="zazakiTitle" />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <UpdateBanner />
        <DailyWordCard />
        <RecentLookups emptyContent={<SearchTips />} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
