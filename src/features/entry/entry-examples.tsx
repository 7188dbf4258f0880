import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextStyle } from "react-native";
import type { Entry, Example } from "@/core/lexicon/entry";
import { markText } from "@/core/reader/mark-text";
import type { WordSegment } from "@/core/reader/text-segment";
import { MarkedText } from "@/src/features/reader/marked-text";
import { WordSheet } from "@/src/features/reader/word-sheet";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { SectionHeader } from "@/src/lib/components/section-header";
import { usePackQuery } from "@/src/lib/hooks/use-pack";
import { usePalette } from "@/src/lib/theme/theme";
import { TEXT_VARIANTS } from "@/src/lib/theme/typography";

export function EntryExamples({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const [selectedWord, setSelectedWord] = useState<WordSegment | null>(null);
  return (
    <>
      <SectionHeader title={t("entry.examples")} />
      {entry.examples.map((example, index) => (
        <ExampleCard key={index} example={example} entryId={entry.id} onPressWord={setSelectedWord} />
      ))}
      {selectedWord !== null && <WordSheet word={selectedWord} onClose={() => setSelectedWord(null)} />}
    </>
  );
}

interface ExampleCardProps {
  example: Example;
  entryId: string;
  onPressWord: (word: WordSegment) => void;
}

function ExampleCard({ example, entryId, onPressWord }: ExampleCardProps): ReactNode {
  const palette = usePalette();
  const segments = usePackQuery(["markedText", example.zazaki], (pack) => markText(pack, example.zazaki));

  function getWordStyle(word: WordSegment): TextStyle | null {
    const isFormOfEntry = word.entries.some((entry) => entry.id === entryId);
    return isFormOfEntry ? { color: palette.accent, fontFamily: TEXT_VARIANTS.zazakiStrong.fontFamily } : null;
  }

  return (
    <Card style={[styles.card, { backgroundColor: palette.background }]}>
      <AppText variant="zazaki">
        {segments === undefined ? (
          example.zazaki
        ) : (
          <MarkedText segments={segments} getWordStyle={getWordStyle} onPressWord={onPressWord} />
        )}
      </AppText>
      <AppText color="textMuted">{example.turkish}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 10 },
});
