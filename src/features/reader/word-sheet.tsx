import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { EntrySummary } from "@/core/lexicon/entry";
import { getEntry } from "@/core/pack/entry-queries";
import type { WordSegment } from "@/core/reader/text-segment";
import { AudioButton } from "@/src/features/audio/audio-button";
import { formatGrammar } from "@/src/features/entry/format-grammar";
import { openEntry } from "@/src/features/entry/open-entry";
import { FavoriteButton } from "@/src/features/saved/favorite-button";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Sheet } from "@/src/lib/components/sheet";
import { usePackQuery } from "@/src/lib/hooks/use-pack";
import { CandidateList } from "./candidate-list";
import { UnknownWord } from "./unknown-word";

interface WordSheetProps {
  word: WordSegment;
  onClose: () => void;
}

/** Explains a pressed word of the reader or of an example sentence. */
export function WordSheet({ word, onClose }: WordSheetProps): ReactNode {
  const { t } = useTranslation();
  const [entry, setEntry] = useState(word.entries[0]);

  function showEntry(entryId: string): void {
    onClose();
    openEntry(entryId);
  }

  return (
    <Sheet onClose={onClose}>
      {entry === undefined ? (
        <UnknownWord text={word.text} onSelectEntry={setEntry} onClose={onClose} />
      ) : (
        <>
          <View>
            {word.status !== "exact" && (
              <AppText variant="secondary" color={word.status === "other_spelling" ? "warning" : "textMuted"}>
                {t(`reader.status.${word.status}`, { word: word.text, spelling: word.dictionarySpelling })}
              </AppText>
            )}
            <EntryMeaning entry={entry} />
          </View>
          <CandidateList
            title={t("reader.otherEntries")}
            entries={word.entries.filter(({ id }) => id !== entry.id)}
            onSelect={setEntry}
          />
          <Button variant="tonal" label={t("common.openEntry")} onPress={() => showEntry(entry.id)} />
        </>
      )}
    </Sheet>
  );
}

function EntryMeaning({ entry }: { entry: EntrySummary }): ReactNode {
  const { t } = useTranslation();
  const senses = usePackQuery(["entryMeaning", entry.id], (pack) => getEntry(pack, entry.id))?.senses;
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titleLine}>
          <AppText role="heading" variant="zazakiTitle" maxFontSizeMultiplier={1.3} style={styles.headword}>
            {entry.headword}
          </AppText>
          <AppText variant="italic" color="textMuted">
            {formatGrammar(entry, t)}
          </AppText>
        </View>
        <FavoriteButton entry={entry} />
        <AudioButton entry={entry} variant="filled" />
      </View>
      <AppText variant="bodyLarge">{senses?.join("; ") ?? entry.firstSense}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 4 },
  titleLine: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  headword: { flexShrink: 1, fontSize: 30, lineHeight: 40 },
});
