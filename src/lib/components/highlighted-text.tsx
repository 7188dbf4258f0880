import type { ReactNode } from "react";
import { Text } from "react-native";
import { findMatchRange } from "@/core/text/find-match-range";
import { usePalette } from "@/src/lib/theme/theme";

/** Renders `text` inside an `AppText`, with the part that matches `query` in the accent colour. */
export function HighlightedText({ text, query }: { text: string; query: string }): ReactNode {
  const palette = usePalette();
  const range = findMatchRange(text, query);
  if (range === null) {
    return text;
  }
  return (
    <>
      {text.slice(0, range.start)}
      <Text style={{ color: palette.accent }}>{text.slice(range.start, range.end)}</Text>
      {text.slice(range.end)}
    </>
  );
}
