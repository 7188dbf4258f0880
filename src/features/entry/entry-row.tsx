import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { EntrySummary } from "@/core/lexicon/entry";
import { AudioButton } from "@/src/features/audio/audio-button";
import { AppText } from "@/src/lib/components/app-text";
import { Touchable, type TouchableProps } from "@/src/lib/components/touchable";
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE, usePalette } from "@/src/lib/theme/theme";
import { formatGrammar } from "./format-grammar";
import { openEntry } from "./open-entry";

// It grows with the font size, so that large text moves the badge to its own line.
const TEXT_BASIS_WIDTH = 110;

interface EntryRowProps extends Pick<TouchableProps, "accessibilityActions" | "onAccessibilityAction"> {
  entry: EntrySummary;
  /** Replaces the plain headword, for example with a highlighted one. */
  headword?: ReactNode;
  /** Replaces the first sense. */
  sense?: ReactNode;
  badge?: ReactNode;
  /** Replaces opening the entry. */
  onPress?: () => void;
}

/** A list row that opens its entry and plays its recording. */
export function EntryRow({ entry, headword, sense, badge, ...touchableProps }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const flexBasis = TEXT_BASIS_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.row, { backgroundColor: palette.surface }]}>
      <Touchable
        onPress={() => openEntry(entry.id)}
        style={[styles.link, entry.audioId !== null && styles.linkWithAudio]}
        {...touchableProps}
      >
        <View style={[styles.texts, { flexBasis }]}>
          <View style={styles.titleLine}>
            <AppText variant="listHeadword" style={styles.headword}>
              {headword ?? entry.headword}
            </AppText>
            <AppText variant="italic" color="textMuted">
              {formatGrammar(entry, t)}
            </AppText>
          </View>
          <AppText color="textMuted" numberOfLines={2}>
            {sense ?? entry.firstSense}
          </AppText>
        </View>
        {badge !== undefined && <View style={styles.badge}>{badge}</View>}
      </Touchable>
      <View style={styles.audio}>
        <AudioButton entry={entry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center" },
  link: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  linkWithAudio: { paddingRight: TOUCH_TARGET_SIZE + 8 },
  texts: { flexGrow: 1, flexShrink: 1 },
  titleLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  headword: { flexShrink: 1 },
  badge: { maxWidth: "45%", alignItems: "flex-end", gap: 4 },
  audio: { position: "absolute", right: 4 },
});
