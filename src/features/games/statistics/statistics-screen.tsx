import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getTotals, getTryDistribution } from "@/core/games/statistics";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { EmptyState } from "@/src/lib/components/empty-state";
import { StackHeader } from "@/src/lib/components/header";
import { Screen, ScrollScreen } from "@/src/lib/components/screen";
import { SectionHeader } from "@/src/lib/components/section-header";
import { Separator } from "@/src/lib/components/separator";
import { MetricRow } from "./metric-row";
import { GameMetrics, OverallMetrics } from "./statistics-metrics";
import type { Statistics } from "./statistics-queries";
import { TryChart } from "./try-chart";
import { useStatistics } from "./use-statistics";

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const statistics = useStatistics();
  const header = <StackHeader title={t("games.statistics.title")} />;

  if (statistics === undefined) {
    return <Screen header={header} />;
  }
  if (statistics.scoreCounts.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="chart-bar"
          title={t("games.statistics.empty.title")}
          message={t("games.statistics.empty.message")}
        >
          <Button label={t("games.statistics.empty.action")} onPress={() => router.navigate("/games/daily")} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <Card>
        <OverallMetrics statistics={statistics} />
      </Card>
      <SectionHeader title={t("games.daily.title")} />
      <PuzzleStatistics {...statistics} />
      {(["guess", "match"] as const).map((game) => (
        <Fragment key={game}>
          <SectionHeader title={t(`games.${game}.title`)} />
          <Card>
            <GameMetrics statistics={statistics} game={game} />
          </Card>
        </Fragment>
      ))}
    </ScrollScreen>
  );
}

function PuzzleStatistics({ scoreCounts, streaks }: Statistics): ReactNode {
  const { t } = useTranslation();
  const { playedCount, wonCount } = getTotals(scoreCounts, "daily");
  return (
    <Card style={styles.puzzleCard}>
      <MetricRow
        metrics={[
          { value: playedCount, label: t("games.statistics.played", { count: playedCount }) },
          { value: wonCount, label: t("games.statistics.won") },
          { value: streaks.longest, label: t("games.statistics.longestStreak") },
        ]}
      />
      <Separator />
      <TryChart puzzleCounts={getTryDistribution(scoreCounts)} />
      <AppText variant="secondary" color="textMuted">
        {t("games.statistics.streakRule")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  puzzleCard: { gap: 12 },
});
