import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { EntrySummary } from "@/core/lexicon/entry";
import { EntryRow } from "@/src/features/entry/entry-row";
import { RowGroup } from "@/src/lib/components/card";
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
      <View style={[styles.frame, { borderColor: palette.border }]}>
        <RowGroup>
          {entries.slice(0, MAX_CANDIDATE_COUNT).map((entry) => (
            <EntryRow key={entry.id} entry={entry} onPress={() => onSelect(entry)} />
          ))}
        </RowGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.card },
});
