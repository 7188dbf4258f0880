import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { EntrySummary } from "@/core/lexicon/entry";
import { ListRow } from "@/src/lib/components/list-row";
import { SectionHeader } from "@/src/lib/components/section-header";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";

const MAX_CANDIDATE_COUNT = 4;

interface CandidateListProps {
  title: string;
  entries: EntrySummary[];
  onSelect: (entry: EntrySummary) => void;
}

/** The further entries that a word in the sheet may be. */
export function CandidateList({ title, entries, onSelect }: CandidateListProps): ReactNode {
  const palette = usePalette();
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <View style={[styles.list, { backgroundColor: palette.background }]}>
        {entries.slice(0, MAX_CANDIDATE_COUNT).map((entry) => (
          <ListRow
            key={entry.id}
            title={entry.headword}
            titleVariant="listHeadword"
            value={entry.firstSense}
            onPress={() => onSelect(entry)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: RADIUS.card, overflow: "hidden" },
});
