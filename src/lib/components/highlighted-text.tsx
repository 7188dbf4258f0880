import type { ReactNode } from "react";
import { Text } from "react-native";
import { findMatchRange } from "@/core/text/find-match-range";
import { breakLigatures } from "@/src/lib/theme/break-ligatures";
import { usePalette } from "@/src/lib/theme/theme";

/** Renders `text` inside an `AppText`, with the part that matches `query` in the accent colour. */
export function HighlightedText({ text, query }: { text: string; query: string }): ReactNode {
  const palette = usePalette();
  const range = findMatchRange(text, query);
  if (range === null) {
    return breakLigatures(text);
  }
  return (
    <>
      {breakLigatures(text.slice(0, range.start))}
      <Text style={{ color: palette.accent }}>{breakLigatures(text.slice(range.start, range.end))}</Text>
      {breakLigatures(text.slice(range.end))}
    </>
  );
}
