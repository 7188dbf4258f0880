import sumBy from "lodash/sumBy";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import type { TableBlock, TranslatedText } from "@/core/guide/guide-blocks";
import { joinSpanTexts, type Span } from "@/core/guide/spans";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";
import { estimateColumns } from "./estimate-columns";
import { SpanText } from "./span-text";

const CELL_SPACING = 12;
const ROW_END_PADDING = 6;

/** Fills the available width, and scrolls sideways when its longest words do not fit. */
export function GuideTable({ table }: { table: TableBlock }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const columnStyles = estimateColumns(table).map(({ minWidth, maxWidth }) => ({
    width: minWidth * fontScale + CELL_SPACING,
    // Spare width goes mostly to the columns whose text wraps.
    flexGrow: maxWidth - minWidth + CELL_SPACING,
    paddingLeft: CELL_SPACING,
  }));
  const tableWidth = sumBy(columnStyles, "width") + ROW_END_PADDING;

  return (
    <View style={styles.container} onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      {tableWidth > availableWidth && (
        <View aria-hidden style={styles.scrollHint}>
          <AppText variant="caption" color="textMuted">
            {t("guide.scrollTable")}
          </AppText>
          <Icon name="arrow-right" size={14} />
        </View>
      )}
      <View style={[styles.frame, { borderColor: palette.border }]}>
        <ScrollView horizontal bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fill}>
          <View role="list" style={[styles.fill, { width: tableWidth }]}>
            <View aria-hidden style={[styles.row, { backgroundColor: palette.accentSurface }]}>
              {table.headers.map((header, columnIndex) => (
                <SpanText
                  key={columnIndex}
                  spans={header}
                  variant="label"
                  color="accent"
                  style={columnStyles[columnIndex]}
                />
              ))}
            </View>
            {table.rows.map((row, rowIndex) => (
              <View
                key={rowIndex}
                accessible
                role="listitem"
                aria-label={formatRowLabel(table.headers, row)}
                style={[styles.row, styles.bodyRow, { borderColor: palette.border }]}
              >
                {row.map(({ text, translation }, columnIndex) => (
                  <View key={columnIndex} style={columnStyles[columnIndex]}>
                    <SpanText spans={text} variant={text[0]?.isZazaki ? "body" : "secondary"} />
                    {translation.length > 0 && <SpanText spans={translation} variant="secondary" color="textMuted" />}
                  </View>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

/** Names each cell's column, since a native screen reader has no table navigation. */
function formatRowLabel(headers: Span[][], row: TranslatedText[]): string {
  const cellLabels = row.map(({ text, translation }, columnIndex) =>
    `${joinSpanTexts(headers[columnIndex] ?? [])}: ${joinSpanTexts(text)} ${joinSpanTexts(translation)}`.trim(),
  );
  return cellLabels.join("; ");
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  scrollHint: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: 4 },
  frame: { borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
  fill: { flexGrow: 1 },
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 9, paddingRight: ROW_END_PADDING },
  bodyRow: { borderTopWidth: StyleSheet.hairlineWidth },
});
