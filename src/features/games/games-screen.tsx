import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GAMES } from "@/core/games/game-result";
import { getTotals } from "@/core/games/statistics";
import { Card, RowGroup } from "@/src/lib/components/card";
import { Chip } from "@/src/lib/components/chip";
import { TabHeader } from "@/src/lib/components/header";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { ScrollScreen } from "@/src/lib/components/screen";
import type { Tone } from "@/src/lib/theme/theme";
import { GameCard } from "./hub/game-card";
import { getPuzzleStatus, type PuzzleStatus } from "./puzzle/puzzle-storage";
import { OverallMetrics } from "./statistics/statistics-metrics";
import { useStatistics } from "./statistics/use-statistics";
import { useGameQuery } from "./use-game-data";

const STATUS_TONES: Record<PuzzleStatus, Tone> = { new: "accent", inProgress: "warning", finished: "success" };

export function GamesScreen(): ReactNode {
  const { t } = useTranslation();
  const statistics = useStatistics();
  const puzzleStatus = useGameQuery("puzzleStatus", getPuzzleStatus);
  const header = <TabHeader title={t("tabs.games")} />;

  if (statistics === undefined || puzzleStatus === undefined) {
    return <ScrollScreen header={header} />;
  }
  const puzzleBadge = <Chip label={t(`games.daily.status.${puzzleStatus}`)} tone={STATUS_TONES[puzzleStatus]} />;
  return (
    <ScrollScreen header={header}>
      <Card>
        <OverallMetrics statistics={statistics} />
      </Card>
      {GAMES.map((game) => (
        <GameCard
          key={game}
          game={game}
          bestScore={getTotals(statistics.scoreCounts, game).bestScore}
          badge={game === "daily" && puzzleBadge}
        />
      ))}
      <RowGroup>
        <ListRow
          hasChevron
          leading={<Icon name="chart-bar" />}
          title={t("games.statistics.title")}
          onPress={() => router.navigate("/games/statistics")}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
