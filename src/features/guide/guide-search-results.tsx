import { router } from "expo-router";
import truncate from "lodash/truncate";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, FlatList, Keyboard, StyleSheet } from "react-native";
import type { GuideSearchResult } from "@/core/guide/search-guide";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { HighlightedText } from "@/src/lib/components/highlighted-text";
import { SectionHeader } from "@/src/lib/components/section-header";
import { Separator } from "@/src/lib/components/separator";
import { Touchable } from "@/src/lib/components/touchable";
import { SCREEN_MARGIN, usePalette } from "@/src/lib/theme/theme";
import { HighlightContext, SpanText } from "./blocks/span-text";
import { getSectionHref } from "./section-href";
import type { GuideSearchOutcome } from "./use-guide-search";

export function GuideSearchResults({ query, results }: GuideSearchOutcome): ReactNode {
  const { t } = useTranslation();
  const summary = results.length === 0 ? t("search.noMatch") : t("guide.search.resultCount", { count: results.length });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(summary);
  }, [query, summary]);

  if (results.length === 0) {
    const message = t("guide.search.notFound", { query: truncate(query, { length: 60, omission: "…" }) });
    return (
      <EmptyState icon="magnify" title={summary} message={message}>
        <Button
          variant="tonal"
          label={t("guide.search.searchDictionary")}
          onPress={() => router.dismissTo({ pathname: "/", params: { query } })}
        />
      </EmptyState>
    );
  }
  return (
    <FlatList
      // A new query starts at the top.
      key={query}
      data={results}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<SectionHeader isInList title={t("search.section.direct")} detail={summary} />}
      ItemSeparatorComponent={Separator}
      renderItem={({ item }) => <ResultRow result={item} query={query} />}
    />
  );
}

function ResultRow({ result, query }: { result: GuideSearchResult; query: string }): ReactNode {
  const { id, chapter, title, blockIndex, excerpt } = result;
  const match = blockIndex === null ? undefined : { blockIndex, query };
  // Only the match is emphasized in an excerpt.
  const plainExcerpt = excerpt.map((span) => ({ ...span, isStrong: false }));

  function openSection(): void {
    Keyboard.dismiss();
    router.push(getSectionHref(id, match));
  }

  return (
    <Touchable onPress={openSection} style={[styles.row, { backgroundColor: usePalette().surface }]}>
      <AppText variant="caption" color="textMuted">
        {chapter}
      </AppText>
      <AppText variant="bodyStrong">
        {match === undefined ? <HighlightedText text={title} query={query} /> : title}
      </AppText>
      <HighlightContext value={match?.query ?? ""}>
        <SpanText spans={plainExcerpt} variant="secondary" color="textMuted" numberOfLines={2} />
      </HighlightContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
