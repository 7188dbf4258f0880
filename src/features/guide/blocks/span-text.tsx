import { createContext, type ReactNode, use } from "react";
import { StyleSheet, Text, type TextStyle } from "react-native";
import { joinSpanTexts, sliceSpans, type Span } from "@/core/guide/spans";
import { findMatchRange } from "@/core/text/find-match-range";
import { AppText, type AppTextProps } from "@/src/lib/components/app-text";
import { breakLigatures } from "@/src/lib/theme/break-ligatures";
import { usePalette } from "@/src/lib/theme/theme";
import { TEXT_VARIANTS } from "@/src/lib/theme/typography";

/** The search query whose match each `SpanText` below the provider highlights. */
export const HighlightContext = createContext("");

interface SpanTextProps extends AppTextProps {
  spans: Span[];
  zazakiVariant?: "zazaki" | "zazakiStrong";
}

/** Sets Zazaki spans in Literata, with their strong parts in the accent colour. */
export function SpanText({ spans, zazakiVariant = "zazakiStrong", ...textProps }: SpanTextProps): ReactNode {
  const palette = usePalette();
  const query = use(HighlightContext);
  const match = query === "" ? null : findMatchRange(joinSpanTexts(spans), query);

  function getSpanStyle({ isZazaki, isStrong }: Span): TextStyle | undefined {
    if (isZazaki) {
      return isStrong
        ? { fontFamily: TEXT_VARIANTS.zazakiStrong.fontFamily, color: palette.accent }
        : { fontFamily: TEXT_VARIANTS[zazakiVariant].fontFamily };
    }
    return isStrong ? { fontFamily: TEXT_VARIANTS.bodyStrong.fontFamily } : undefined;
  }

  function renderSpans(start: number, end?: number): ReactNode {
    return sliceSpans(spans, start, end).map((span, index) => (
      <Text key={index} style={getSpanStyle(span)}>
        {span.isZazaki ? widenSpaces(breakLigatures(span.text)) : breakLigatures(span.text)}
      </Text>
    ));
  }

  if (match === null) {
    return <AppText {...textProps}>{renderSpans(0)}</AppText>;
  }
  return (
    <AppText {...textProps}>
      {renderSpans(0, match.start)}
      <Text style={{ color: palette.accent, backgroundColor: palette.accentSurface }}>
        {renderSpans(match.start, match.end)}
      </Text>
      {renderSpans(match.end)}
    </AppText>
  );
}

/** Literata's space is too narrow to tell "dewe ra" from "dewera" at a glance. */
function widenSpaces(text: string): ReactNode {
  return text.split(/( )/).map((part, index) =>
    part === " " ? (
      <Text key={index} style={styles.space}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

const styles = StyleSheet.create({
  space: { letterSpacing: 2.5 },
});
