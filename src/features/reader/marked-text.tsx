import type { ReactNode } from "react";
import { Text, type TextStyle } from "react-native";
import type { TextSegment, WordSegment } from "@/core/reader/text-segment";
import { breakLigatures } from "@/src/lib/theme/break-ligatures";

interface MarkedTextProps {
  segments: TextSegment[];
  getWordStyle: (word: WordSegment) => TextStyle | null;
  onPressWord: (word: WordSegment) => void;
}

/** Renders `segments` inside an `AppText`. Spans, unlike one view per word, stay cheap at a thousand words. */
export function MarkedText({ segments, getWordStyle, onPressWord }: MarkedTextProps): ReactNode {
  return segments.map((segment) =>
    segment.kind === "plain" ? (
      segment.text
    ) : (
      <Text key={segment.start} role="link" style={getWordStyle(segment)} onPress={() => onPressWord(segment)}>
        {breakLigatures(segment.text)}
      </Text>
    ),
  );
}
