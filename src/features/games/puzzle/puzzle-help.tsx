import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getLetterFeedback, type LetterFeedback } from "@/core/games/puzzle";
import { LetterTile } from "@/src/features/games/components/letter-tile";
import { AppText } from "@/src/lib/components/app-text";

const LEGEND: LetterFeedback[] = [
  { letter: "w", state: "correct" },
  { letter: "s", state: "present" },
  { letter: "e", state: "absent" },
];

export function PuzzleHelp(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {LEGEND.map((feedback) => (
        <View key={feedback.state} style={styles.row}>
          <ExampleTile {...feedback} />
          <AppText style={styles.legendText}>{t(`games.daily.legend.${feedback.state}`)}</AppText>
        </View>
      ))}
      <AppText>{t("games.daily.repeatedLetterRule")}</AppText>
      <View style={styles.row}>
        {getLetterFeedback("serre", "wisar").map((feedback, index) => (
          <ExampleTile key={index} {...feedback} />
        ))}
      </View>
      <AppText>{t("games.sharedKeysRule")}</AppText>
    </>
  );
}

function ExampleTile(feedback: LetterFeedback): ReactNode {
  return (
    <View style={styles.tile}>
      <LetterTile {...feedback} isSmall />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4 },
  tile: { width: 44, height: 44 },
  legendText: { flex: 1, marginLeft: 8 },
});
