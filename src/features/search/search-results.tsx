import truncate from "lodash/truncate";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, FlatList, StyleSheet, View } from "react-native";
import type { MatchKind, SearchResult } from "@/core/search/search-types";
import { openContributionForm } from "@/src/features/contribute/open-contribution-form";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { SectionHeader } from "@/src/lib/components/section-header";
import { Separator } from "@/src/lib/components/separator";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import { DerivedMatchOffer } from "./derived-match-offer";
import { ResultRow } from "./result-row";
import { OPPOSITE_DIRECTIONS, type SearchOutcome } from "./run-search";

const SECTIONS = { exact: "direct", prefix: "direct", derived: "derived", near: "near" } as const satisfies Record<
  MatchKind,
  string
>;

interface SearchResultsProps {
  outcome: SearchOutcome;
  onSwitchDirection: () => void;
}

export function SearchResults({ outcome, onSwitchDirection }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { query, direction, results, hasExactMatch, oppositeResultCount } = outcome;
  const listRef = useRef<FlatList<SearchResult>>(null);
  const summary = results.length === 0 ? t("search.noMatch") : t("common.wordCount", { count: results.length });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(summary);
  }, [query, direction, summary]);

  const switchLabel = t(`search.switchTo.${OPPOSITE_DIRECTIONS[direction]}`, { count: oppositeResultCount });
  if (results.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={summary}
        message={t(`search.notFound.${direction}`, { query: truncate(query, { length: 60, omission: "…" }) })}
      >
        {oppositeResultCount > 0 && <Button icon="swap-horizontal" label={switchLabel} onPress={onSwitchDirection} />}
        <ReportButton outcome={outcome} />
      </EmptyState>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={results}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      ListHeaderComponent={
        <View style={styles.offers}>
          {oppositeResultCount > 0 && (
            <Button variant="tonal" icon="swap-horizontal" label={switchLabel} onPress={onSwitchDirection} />
          )}
          <DerivedMatchOffer results={results} />
        </View>
      }
      ListFooterComponent={
        hasExactMatch ? null : (
          <View style={styles.footer}>
            <AppText color="textMuted" align="center">
              {t("search.noExactMatch")}
            </AppText>
            <ReportButton outcome={outcome} />
          </View>
        )
      }
      renderItem={({ item, index }) => {
        const section = SECTIONS[item.matchKind];
        const previousResult = results[index - 1];
        const startsSection = previousResult === undefined || SECTIONS[previousResult.matchKind] !== section;
        return (
          <>
            {startsSection && (
              <SectionHeader
                isInList
                title={t(`search.section.${section}`)}
                detail={index === 0 ? summary : undefined}
              />
            )}
            <ResultRow result={item} query={query} direction={direction} />
            <Separator />
          </>
        );
      }}
    />
  );
}

function ReportButton({ outcome }: { outcome: SearchOutcome }): ReactNode {
  const { t } = useTranslation();
  const headwordLanguage = outcome.direction === "zza_tr" ? "zza" : "tr";
  return (
    <Button
      variant="tonal"
      label={t("search.reportMissing")}
      onPress={() => openContributionForm({ kind: "missing", headword: outcome.query, headwordLanguage })}
    />
  );
}

const styles = StyleSheet.create({
  offers: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  footer: { gap: 12, padding: 24 },
});
