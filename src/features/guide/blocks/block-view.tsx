import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { GuideBlock, TranslatedText } from "@/core/guide/guide-blocks";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { Separator } from "@/src/lib/components/separator";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";
import { ContrastPair } from "./contrast-pair";
import { GuideTable } from "./guide-table";
import { SpanText } from "./span-text";

export function BlockView({ block }: { block: GuideBlock }): ReactNode {
  const palette = usePalette();
  switch (block.type) {
    case "heading":
      return <SpanText role="heading" spans={block.spans} variant="bodyStrong" color="accent" style={styles.heading} />;
    case "paragraph":
      return <SpanText spans={block.spans} style={styles.prose} />;
    case "listItem":
      return (
        <View style={styles.listItem}>
          <AppText variant="bodyStrong" color="accent" style={styles.prose}>
            {block.marker}
          </AppText>
          <SpanText spans={block.spans} style={[styles.prose, styles.fill]} />
        </View>
      );
    case "note":
      return (
        <View style={[styles.note, { backgroundColor: palette.warningSurface }]}>
          <Icon name="information-outline" color="warning" size={20} />
          <SpanText spans={block.spans} variant="secondary" style={styles.fill} />
        </View>
      );
    case "examples":
      return <ExampleList examples={block.examples} />;
    case "contrast":
      return <ContrastPair recommended={block.recommended} discouraged={block.discouraged} />;
    case "table":
      return <GuideTable table={block} />;
  }
}

function ExampleList({ examples }: { examples: TranslatedText[] }): ReactNode {
  return (
    <View style={[styles.examples, { backgroundColor: usePalette().background }]}>
      {examples.map(({ text, translation }, index) => (
        <Fragment key={index}>
          {index > 0 && <Separator />}
          <View style={styles.example}>
            <SpanText spans={text} variant="bodyLarge" zazakiVariant="zazaki" />
            <SpanText spans={translation} color="textMuted" />
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 12, marginBottom: -4 },
  prose: { lineHeight: 24 },
  fill: { flex: 1 },
  listItem: { flexDirection: "row", gap: 10, marginVertical: -3, paddingLeft: 4 },
  note: { flexDirection: "row", gap: 10, padding: 12, borderRadius: RADIUS.card },
  examples: { paddingHorizontal: 14, borderRadius: RADIUS.card },
  example: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 12, paddingVertical: 10 },
});
