import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Entry } from "@/core/lexicon/entry";
import { AudioButton } from "@/src/features/audio/audio-button";
import { AppText } from "@/src/lib/components/app-text";
import { Chip, ChipRow } from "@/src/lib/components/chip";
import { Headword } from "@/src/lib/components/headword";
import { Separator } from "@/src/lib/components/separator";
import { useCopyText } from "@/src/lib/hooks/use-copy-text";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import { listGrammarLabels } from "./format-grammar";

export function EntryHeading({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <View style={styles.heading}>
      <View style={styles.titleLine}>
        <Headword
          role="heading"
          text={entry.headword}
          onLongPress={() => copyText(entry.headword)}
          style={styles.headword}
        />
        <AudioButton entry={entry} variant="filled" />
      </View>
      <ChipRow>
        {listGrammarLabels(entry, t).map((label) => (
          <Chip key={label} label={label} />
        ))}
        {entry.tags.map((tag) => (
          <Chip key={tag} tone="neutral" label={tag} />
        ))}
      </ChipRow>
      {entry.variants.length > 0 && (
        <View style={styles.variants}>
          <AppText variant="secondary" color="textMuted">
            {t("entry.variants")}
          </AppText>
          <AppText selectable variant="zazaki" style={styles.variantList}>
            {entry.variants.join(", ")}
          </AppText>
        </View>
      )}
      <View style={styles.separator}>
        <Separator />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8 },
  titleLine: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: 12 },
  headword: { flex: 1 },
  variants: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8, marginTop: 4 },
  variantList: { flexShrink: 1 },
  separator: { marginHorizontal: -SCREEN_MARGIN, marginTop: 8 },
});
