import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { ChipButton, ChipRow } from "@/src/lib/components/chip";
import { SectionHeader } from "@/src/lib/components/section-header";
import { useOpenSearch } from "./use-open-search";

const SUGGESTED_TURKISH_QUERIES = ["su", "anne", "ekmek", "merhaba"];

/** Stands in for the recent lookups until there are any. */
export function SearchTips(): ReactNode {
  const { t } = useTranslation();
  const openSearch = useOpenSearch();
  return (
    <>
      <SectionHeader title={t("search.tips.title")} />
      <Card style={styles.card}>
        <AppText color="textMuted">{t("search.tips.message")}</AppText>
        <ChipRow>
          {SUGGESTED_TURKISH_QUERIES.map((query) => (
            <ChipButton key={query} label={query} onPress={() => openSearch(query, "tr_zza")} />
          ))}
        </ChipRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
