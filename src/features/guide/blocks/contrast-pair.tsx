import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Span } from "@/core/guide/spans";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { RADIUS, TONES, usePalette } from "@/src/lib/theme/theme";
import { SpanText } from "./span-text";

const MIN_CARD_WIDTH = 130;
const APPEARANCES = {
  recommended: { icon: "check", ...TONES.success },
  discouraged: { icon: "close", ...TONES.error },
} as const;

export function ContrastPair({ recommended, discouraged }: { recommended: Span[]; discouraged: Span[] }): ReactNode {
  return (
    <View style={styles.pair}>
      <SpellingCard kind="recommended" spans={recommended} />
      <SpellingCard kind="discouraged" spans={discouraged} />
    </View>
  );
}

function SpellingCard({ kind, spans }: { kind: keyof typeof APPEARANCES; spans: Span[] }): ReactNode {
  const { t } = useTranslation();
  const { icon, foreground, background } = APPEARANCES[kind];
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View accessible style={[styles.card, { flexBasis, backgroundColor: usePalette()[background] }]}>
      <View style={styles.label}>
        <Icon name={icon} color={foreground} size={18} />
        <AppText variant="label" color={foreground}>
          {t(`guide.${kind}`)}
        </AppText>
      </View>
      <SpanText spans={spans} variant="bodyLarge" zazakiVariant="zazaki" />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  card: { flexGrow: 1, gap: 2, padding: 12, borderRadius: RADIUS.card },
  label: { flexDirection: "row", alignItems: "center", gap: 4 },
});
