import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import type { ColorName } from "@/core/design/palette";
import { getCurrentRound, getRoundStatus, type MatchGame, type RoundStatus } from "@/core/games/match";
import { AudioButton } from "@/src/features/audio/audio-button";
import { useIsCompact } from "@/src/features/games/components/use-is-compact";
import { AppText } from "@/src/lib/components/app-text";
import { Headword } from "@/src/lib/components/headword";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import { MatchOption, type OptionState } from "./match-option";

const STATUS_COLORS: Record<RoundStatus, ColorName> = {
  open: "textMuted",
  correct: "success",
  incorrect: "error",
  timedOut: "error",
};

/** The word of the current round with its options. */
export function MatchQuestion({ game, onSelect }: { game: MatchGame; onSelect: (entryId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { answer, options } = getCurrentRound(game);
  const status = getRoundStatus(game, game.roundIndex);
  const isOpen = status === "open";

  function getOptionState(entryId: string): OptionState {
    if (!isOpen && entryId === answer.id) {
      return "correct";
    }
    return entryId === game.selectedIds[game.roundIndex] ? "incorrect" : "unmarked";
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.prompt}>
        <AppText variant={isOpen ? "secondary" : "label"} color={STATUS_COLORS[status]}>
          {t(`games.match.status.${status}`)}
        </AppText>
        <View style={[styles.word, isCompact && styles.compactWord]}>
          <Headword role="heading" text={answer.headword} style={!isCompact && styles.largeHeadword} />
          <AudioButton entry={answer} variant="tonal" />
        </View>
      </View>
      {options.map(({ id, firstSense }) => (
        <MatchOption
          key={id}
          sense={firstSense}
          state={getOptionState(id)}
          isDisabled={!isOpen}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN },
  prompt: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingTop: 8 },
  word: { alignItems: "center", gap: 8 },
  largeHeadword: { fontSize: 52, lineHeight: 68 },
  compactWord: { flexDirection: "row" },
});
