import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Game } from "@/core/games/game-result";
import { getTotals } from "@/core/games/statistics";
import { formatScore } from "@/src/features/games/format-score";
import { MetricRow } from "./metric-row";
import type { Statistics } from "./statistics-queries";

const NO_VALUE = "–";

export function OverallMetrics({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useTranslation();
  const { playedCount, winPercent } = getTotals(statistics.scoreCounts);
  const winRate = playedCount === 0 ? NO_VALUE : t("games.statistics.percent", { value: winPercent });
  return (
    <MetricRow
      metrics={[
        { value: statistics.streaks.current, label: t("games.statistics.streak") },
        { value: playedCount, label: t("games.statistics.played", { count: playedCount }) },
        { value: winRate, label: t("games.statistics.winRate") },
      ]}
    />
  );
}

export function GameMetrics({ statistics, game }: { statistics: Statistics; game: Game }): ReactNode {
  const { t } = useTranslation();
  const { playedCount, wonCount, bestScore } = getTotals(statistics.scoreCounts, game);
  return (
    <MetricRow
      metrics={[
        { value: playedCount, label: t("games.statistics.played", { count: playedCount }) },
        { value: wonCount, label: t("games.statistics.won") },
        { value: bestScore === null ? NO_VALUE : formatScore(game, bestScore), label: t("games.statistics.best") },
      ]}
    />
  );
}
