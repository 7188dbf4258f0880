import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { EntrySummary } from "@/core/lexicon/entry";
import { formatGrammar } from "@/src/features/entry/format-grammar";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";

const MAX_LARGE_CLUE_LENGTH = 14;

export function ClueCard({ answer }: { answer: EntrySummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.clue}>
      <AppText variant="secondary" color="textMuted" align="center">
        {t("games.guess.prompt")}
      </AppText>
      <AppText
        variant="title"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={answer.firstSense.length <= MAX_LARGE_CLUE_LENGTH && styles.largeSense}
      >
        {answer.firstSense}
      </AppText>
      <AppText variant="italic" color="textMuted" align="center">
        {formatGrammar(answer, t)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  clue: { gap: 4, paddingVertical: 24 },
  largeSense: { fontSize: 32, lineHeight: 42 },
});
