import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getCalendar } from "@/core/calendar/calendar-queries";
import { formatZazakiDate } from "@/core/calendar/zazaki-date";
import type { LocalDate } from "@/core/dates/local-date";
import { AudioButton } from "@/src/features/audio/audio-button";
import { formatGrammar } from "@/src/features/entry/format-grammar";
import type { WithEntry } from "@/src/features/saved/attach-entries";
import { AppText } from "@/src/lib/components/app-text";
import { Headword } from "@/src/lib/components/headword";
import { Ridge } from "@/src/lib/components/ridge";
import { Touchable } from "@/src/lib/components/touchable";
import { usePackQuery } from "@/src/lib/hooks/use-pack";
import { formatDate } from "@/src/lib/i18n/format";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";
import type { DailyWord } from "./daily-word-queries";

interface WordCardProps {
  /** Undefined while it loads; the card then holds its space. */
  dailyWord: WithEntry<DailyWord> | undefined;
  onPress: (dailyWord: DailyWord) => void;
}

export function WordCard({ dailyWord, onPress }: WordCardProps): ReactNode {
  const { t } = useTranslation();
  const entry = dailyWord?.entry ?? null;
  return (
    <View style={[styles.card, { backgroundColor: usePalette().brand }]}>
      <Ridge />
      {dailyWord !== undefined && (
        <Touchable onPress={() => onPress(dailyWord)} style={styles.content}>
          <View style={styles.topLine}>
            <AppText variant="label" color="onBrand">
              {t("dailyWord.title")}
            </AppText>
            <DateLabel date={dailyWord.date} />
          </View>
          <Headword text={entry?.headword ?? dailyWord.headword} color="onBrand" />
          <View style={styles.meaning}>
            <AppText variant="bodyLarge" color="onBrand" style={styles.sense}>
              {entry?.firstSense ?? t("notes.removed.entry")}
            </AppText>
            {entry !== null && (
              <AppText variant="italic" color="onBrand">
                {formatGrammar(entry, t)}
              </AppText>
            )}
          </View>
        </Touchable>
      )}
      <View style={styles.audio}>{entry !== null && <AudioButton entry={entry} variant="onBrand" />}</View>
    </View>
  );
}

function DateLabel({ date }: { date: LocalDate }): ReactNode {
  const calendar = usePackQuery(["calendar"], getCalendar);
  if (calendar === undefined) {
    return null;
  }
  return (
    <AppText variant="secondary" color="onBrand">
      {calendar === null ? formatDate(date, "d MMMM") : formatZazakiDate(date, calendar)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 200, borderRadius: RADIUS.brand, overflow: "hidden" },
  // The ridge grows with the width of the card, and so does a percentage padding.
  content: { flexGrow: 1, padding: 16, paddingBottom: "21%" },
  topLine: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12, marginBottom: 10 },
  // The width keeps the text clear of the sun.
  meaning: { maxWidth: "76%", flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  sense: { flexShrink: 1 },
  audio: { position: "absolute", left: 14, bottom: 12 },
});
