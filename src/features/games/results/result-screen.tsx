import clamp from "lodash/clamp";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { type GameResult, isWinningScore } from "@/core/games/game-result";
import { EntryRow } from "@/src/features/entry/entry-row";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { RowGroup } from "@/src/lib/components/card";
import { StackHeader } from "@/src/lib/components/header";
import { FooterBar, ScrollScreen } from "@/src/lib/components/screen";
import { SectionHeader } from "@/src/lib/components/section-header";
import { RADIUS } from "@/src/lib/theme/theme";
import { Confetti } from "./confetti";
import { CARD_SIZE, ResultCard } from "./result-card";
import { ResultMetrics } from "./result-metrics";
import { ShareResultButton } from "./share-result-button";
import type { FinishedGame } from "./use-game-result";

const MIN_CARD_WIDTH = 216;
const MAX_CARD_WIDTH = 400;
const CARD_ASPECT_RATIO = CARD_SIZE.width / CARD_SIZE.height;
// The status bar, header, one word, the metrics and the footer. A short screen shrinks the card to keep them in view.
const OTHER_CONTENT_HEIGHT = 324;

interface ResultScreenProps extends FinishedGame {
  /** True when the player returns to a result that they have already seen. */
  isRevisit?: boolean;
  /** Absent while the game cannot be played again. */
  onPlayAgain?: () => void;
}

export function ResultScreen({ result, isRevisit, onPlayAgain, onRetrySave }: ResultScreenProps): ReactNode {
  const { t } = useTranslation();
  const availableHeight = useWindowDimensions().height - OTHER_CONTENT_HEIGHT;
  const maxCardWidth = clamp(availableHeight * CARD_ASPECT_RATIO, MIN_CARD_WIDTH, MAX_CARD_WIDTH);
  const [cardWidth, setCardWidth] = useState(maxCardWidth);
  const canPlayAgain = onPlayAgain !== undefined;

  const footer = (
    <FooterBar>
      <View style={styles.actions}>
        {canPlayAgain && (
          <Button
            isCompact
            variant="tonal"
            icon={result.game === "daily" ? undefined : "refresh"}
            label={t(result.game === "daily" ? "games.result.playToday" : "games.result.playAgain")}
            onPress={onPlayAgain}
            style={styles.action}
          />
        )}
        <ShareResultButton result={result} isCompact={canPlayAgain} />
      </View>
    </FooterBar>
  );
  return (
    <ScrollScreen header={<StackHeader title={t("games.result.title")} />} footer={footer}>
      {onRetrySave !== undefined && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t("games.result.saveFailed")}
          action={{ label: t("common.retry"), onPress: onRetrySave }}
        />
      )}
      <Animated.View
        entering={FadeIn}
        style={[styles.card, { maxWidth: maxCardWidth }]}
        onLayout={(event) => setCardWidth(event.nativeEvent.layout.width)}
      >
        <ResultCard result={result} width={cardWidth} />
        {!isRevisit && isWinningScore(result) && <Confetti />}
      </Animated.View>
      <ResultWords result={result} />
      <ResultMetrics game={result.game} canPlayAgain={canPlayAgain} />
    </ScrollScreen>
  );
}

function ResultWords({ result: { game, entries } }: { result: GameResult }): ReactNode {
  const { t } = useTranslation();
  if (entries.length === 0) {
    return <Banner tone="success" icon="party-popper" message={t("games.result.allCorrect")} />;
  }
  return (
    <>
      {game === "match" && <SectionHeader title={t("games.result.missedWords")} />}
      <RowGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    width: "100%",
    aspectRatio: CARD_ASPECT_RATIO,
    alignSelf: "center",
    borderRadius: RADIUS.brand,
    overflow: "hidden",
  },
  actions: { flexDirection: "row", gap: 8 },
  action: { flex: 1 },
});
