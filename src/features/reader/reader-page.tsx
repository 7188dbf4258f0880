import countBy from "lodash/countBy";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextStyle, View } from "react-native";
import type { Palette } from "@/core/design/palette";
import { markText } from "@/core/reader/mark-text";
import type { TextSegment, WordSegment, WordStatus } from "@/core/reader/text-segment";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { StackHeader } from "@/src/lib/components/header";
import { IconButton } from "@/src/lib/components/icon-button";
import { ScrollScreen } from "@/src/lib/components/screen";
import { useCopyText } from "@/src/lib/hooks/use-copy-text";
import { usePackQuery } from "@/src/lib/hooks/use-pack";
import { usePalette } from "@/src/lib/theme/theme";
import { TEXT_VARIANTS } from "@/src/lib/theme/typography";
import { MarkedText } from "./marked-text";
import { WordSheet } from "./word-sheet";

const MARKS = ["found", "otherSpelling", "unknown"] as const;
type Mark = (typeof MARKS)[number];

const MARKS_BY_STATUS: Record<WordStatus, Mark> = {
  exact: "found",
  inflected: "found",
  other_spelling: "otherSpelling",
  unknown: "unknown",
};

export function ReaderPage({ text, onEdit }: { text: string; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const segments = usePackQuery(["markedText", text], (pack) => markText(pack, text));
  const [selectedWord, setSelectedWord] = useState<WordSegment | null>(null);
  const copyText = useCopyText();
  const markStyles = getMarkStyles(palette);

  function getWordStyle(word: WordSegment): TextStyle {
    const markStyle = markStyles[MARKS_BY_STATUS[word.status]];
    return word === selectedWord
      ? { ...markStyle, color: palette.accent, backgroundColor: palette.accentSurface }
      : markStyle;
  }

  const header = (
    <StackHeader title={t("learn.reader.title")}>
      <IconButton icon="content-copy" label={t("reader.copy")} onPress={() => copyText(text)} />
      <IconButton icon="pencil-outline" label={t("reader.edit")} onPress={onEdit} />
    </StackHeader>
  );
  return (
    <ScrollScreen header={header}>
      <Card>
        <AppText variant="zazaki" style={styles.text}>
          {segments === undefined ? (
            text
          ) : (
            <MarkedText segments={segments} getWordStyle={getWordStyle} onPressWord={setSelectedWord} />
          )}
        </AppText>
      </Card>
      {segments !== undefined && <Legend segments={segments} />}
      {selectedWord !== null && <WordSheet word={selectedWord} onClose={() => setSelectedWord(null)} />}
    </ScrollScreen>
  );
}

/** Explains each mark that the text uses, with its word count. */
function Legend({ segments }: { segments: TextSegment[] }): ReactNode {
  const { t } = useTranslation();
  const markStyles = getMarkStyles(usePalette());
  const words = segments.filter((segment) => segment.kind === "word");
  const wordCounts = countBy(words, (word) => MARKS_BY_STATUS[word.status]);
  return (
    <View style={styles.legend}>
      {MARKS.filter((mark) => mark in wordCounts).map((mark) => (
        <View key={mark} style={styles.legendRow}>
          <AppText aria-hidden variant="zazaki" style={markStyles[mark]}>
            abc
          </AppText>
          <AppText variant="secondary" color="textMuted" style={styles.legendText}>
            {t(`reader.legend.${mark}`, { count: wordCounts[mark] })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** The marks differ in underline and weight as well as colour. Android draws no dotted underline. */
function getMarkStyles(palette: Palette): Record<Mark, TextStyle> {
  return {
    found: { textDecorationLine: "underline", textDecorationColor: palette.underline },
    otherSpelling: {
      fontFamily: TEXT_VARIANTS.zazakiStrong.fontFamily,
      color: palette.warning,
      backgroundColor: palette.warningSurface,
    },
    unknown: { color: palette.textMuted },
  };
}

const styles = StyleSheet.create({
  text: { fontSize: 20, lineHeight: 40 },
  legend: { gap: 4 },
  legendRow: { flexDirection: "row", alignItems: "baseline", gap: 12 },
  legendText: { flex: 1 },
});
