import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Game } from "@/core/games/game-result";
import { getTryCount } from "@/core/games/puzzle";
import { useIsCompact } from "@/src/features/games/components/use-is-compact";
import { formatScore } from "@/src/features/games/format-score";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";
import { GameIllustration } from "./game-illustration";

interface GameCardProps {
  game: Game;
  bestScore: number | null;
  badge?: ReactNode;
}

export function GameCard({ game, bestScore, badge }: GameCardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCompact = useIsCompact();
  return (
    <Touchable
      onPress={() => router.navigate(`/games/${game}`)}
      style={[styles.card, isCompact && styles.compactCard, { backgroundColor: palette.surface }]}
    >
      <GameIllustration game={game} size={isCompact ? 64 : 76} />
      <View style={styles.texts}>
        <AppText variant="heading" maxFontSizeMultiplier={1.6}>
          {t(`games.${game}.title`)}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {t(`games.${game}.subtitle`)}
        </AppText>
        <View style={styles.footer}>
          <View style={styles.bestScore}>
            <Icon name="trophy-outline" color={bestScore === null ? "textMuted" : "warning"} size={18} />
            <AppText variant="secondary" color={bestScore === null ? "textMuted" : "text"} style={styles.bestScoreText}>
              {formatBestScore(game, bestScore, t)}
            </AppText>
          </View>
          {badge}
        </View>
      </View>
    </Touchable>
  );
}

function formatBestScore(game: Game, bestScore: number | null, t: TFunction): string {
  if (bestScore === null) {
    return t("games.noBest");
  }
  const score =
    game === "daily" ? t("games.tryCount", { count: getTryCount(bestScore) }) : formatScore(game, bestScore);
  return t("games.best", { score });
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 16, padding: 16, borderRadius: RADIUS.card },
  compactCard: { gap: 12, padding: 12 },
  texts: { flex: 1 },
  footer: {
    minHeight: 28,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    gap: 4,
    marginTop: 2,
  },
  bestScore: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  bestScoreText: { flexShrink: 1 },
});
