import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, RefreshControl, StyleSheet, View } from "react-native";
import { DAILY_CONTRIBUTION_LIMIT } from "@/core/api/contribution";
import { Banner } from "@/src/lib/components/banner";
import { EmptyState } from "@/src/lib/components/empty-state";
import { TabHeader } from "@/src/lib/components/header";
import { Screen } from "@/src/lib/components/screen";
import { SectionHeader } from "@/src/lib/components/section-header";
import { Separator } from "@/src/lib/components/separator";
import { RADIUS, SCREEN_MARGIN, usePalette } from "@/src/lib/theme/theme";
import { DraftList } from "./draft-list";
import { type Draft, listDrafts } from "./form/draft-store";
import { formatUpcomingTime } from "./format-upcoming-time";
import { KindMenu } from "./kind-menu";
import { findLimitExpiry, listSubmissions, SUBMISSION_PAGE_SIZE } from "./queue/submission-store";
import { SubmissionRow } from "./submissions/submission-row";
import { SubmissionSheet } from "./submissions/submission-sheet";
import { useStatusRefresh } from "./submissions/use-status-refresh";
import { useContributionQuery } from "./use-contribution-query";

export function ContributeScreen(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [pageCount, setPageCount] = useState(1);
  const submissions = useContributionQuery(
    "submissions",
    (database) => listSubmissions(database, pageCount),
    pageCount,
  );
  const drafts = useContributionQuery("drafts", listDrafts);
  const refreshProps = useStatusRefresh();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedSubmission = submissions?.find(({ id }) => id === selectedId);
  const submissionCount = submissions?.length ?? 0;

  return (
    <Screen header={<TabHeader title={t("tabs.contribute")} />}>
      <FlatList
        data={submissions}
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} colors={[palette.brand]} tintColor={palette.accent} />}
        ListHeaderComponent={<ListHeader drafts={drafts ?? []} hasSubmissions={submissionCount > 0} />}
        ListEmptyComponent={
          submissions === undefined || drafts?.length !== 0 ? null : (
            <EmptyState icon="hand-heart" title={t("submissions.emptyTitle")} message={t("submissions.emptyMessage")} />
          )
        }
        onEndReached={() => setPageCount(Math.floor(submissionCount / SUBMISSION_PAGE_SIZE) + 1)}
        ItemSeparatorComponent={Separator}
        renderItem={({ item, index }) => (
          <SubmissionRow
            submission={item}
            style={[index === 0 && styles.firstRow, index === submissionCount - 1 && styles.lastRow]}
            onPress={() => setSelectedId(item.id)}
          />
        )}
      />
      {selectedSubmission !== undefined && (
        <SubmissionSheet submission={selectedSubmission} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}

function ListHeader({ drafts, hasSubmissions }: { drafts: Draft[]; hasSubmissions: boolean }): ReactNode {
  const { t } = useTranslation();
  const limitExpiry = useContributionQuery("limitExpiry", (database) => findLimitExpiry(database, new Date())) ?? null;
  return (
    <View style={styles.listHeader}>
      {limitExpiry !== null && (
        <Banner
          tone="warning"
          icon="timer-sand"
          message={t("contribute.limit.message", {
            limit: DAILY_CONTRIBUTION_LIMIT,
            time: formatUpcomingTime(limitExpiry),
          })}
        />
      )}
      <KindMenu />
      {drafts.length > 0 && <DraftList drafts={drafts} />}
      {hasSubmissions && <SectionHeader title={t("submissions.title")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  listHeader: { gap: 12, paddingBottom: 8 },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
