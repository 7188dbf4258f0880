import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { SearchResult } from "@/core/search/search-types";
import { openEntry } from "@/src/features/entry/open-entry";
import { RowGroup } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";

// The rows that a small phone shows above its keyboard.
const VISIBLE_ROW_COUNT = 4;

/** Offers the best derived match when nothing matches exactly and prefix matches push it off the screen. */
export function DerivedMatchOffer({ results }: { results: SearchResult[] }): ReactNode {
  const { t } = useTranslation();
  const index = results.findIndex((result) => result.matchKind !== "prefix");
  const match = results[index];
  if (index < VISIBLE_ROW_COUNT || match?.matchKind !== "derived" || match.derivation === null) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        hasChevron
        leading={<Icon name="lightbulb-on-outline" color="accent" />}
        title={t(`search.offer.${match.derivation}`, { headword: match.headword })}
        onPress={() => openEntry(match.id)}
      />
    </RowGroup>
  );
}
