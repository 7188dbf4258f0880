import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { formatCountdown } from "@/core/games/format-countdown";
import type { Game } from "@/core/games/game-result";
import { MetricRow } from "@/src/features/games/statistics/metric-row";
import { GameMetrics } from "@/src/features/games/statistics/statistics-metrics";
import { useStatistics } from "@/src/features/games/statistics/use-statistics";
import { Card } from "@/src/lib/components/card";

/** The totals of `game`, or the streak and the time until the next puzzle when it cannot be played again. */
export function ResultMetrics({ game, canPlayAgain }: { game: Game; canPlayAgain: boolean }): ReactNode {
  const statistics = useStatistics();
  if (statistics === undefined) {
    return null;
  }
  return (
    <Card>
      {canPlayAgain ? (
        <GameMetrics statistics={statistics} game={game} />
      ) : (
        <CountdownMetrics streak={statistics.streaks.current} />
      )}
    </Card>
  );
}

function CountdownMetrics({ streak }: { streak: number }): ReactNode {
  const { t } = useTranslation();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <MetricRow
      metrics={[
        { value: streak, label: t("games.statistics.streak") },
        { value: formatCountdown(now), label: t("games.result.untilNextPuzzle") },
      ]}
    />
  );
}
