import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { SearchDirection, SearchResult } from "@/core/search/search-types";
import { EntryRow } from "@/src/features/entry/entry-row";
import { Chip } from "@/src/lib/components/chip";
import { HighlightedText } from "@/src/lib/components/highlighted-text";

interface ResultRowProps {
  result: SearchResult;
  query: string;
  direction: SearchDirection;
}

/** An entry row that shows what matched and why. Memoized, because the list renders on every keystroke. */
export const ResultRow = memo(function ResultRow({ result, query, direction }: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  const { headword, matchedText, derivation } = result;
  const isZazakiQuery = direction === "zza_tr";
  return (
    <EntryRow
      entry={result}
      headword={isZazakiQuery ? <HighlightedText text={headword} query={query} /> : undefined}
      sense={isZazakiQuery ? undefined : <HighlightedText text={matchedText} query={query} />}
      badge={
        <>
          {isZazakiQuery && matchedText !== headword && <Chip tone="neutral" label={matchedText} />}
          {derivation !== null && <Chip label={t(`search.derivation.${derivation}`)} />}
        </>
      }
    />
  );
});
