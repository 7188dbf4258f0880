import { mdiInboxOutline } from "@mdi/js";
import type { ReactNode } from "react";
import { CONTRIBUTION_KINDS } from "@/core/api/contribution";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { ButtonLink } from "@/server/admin/components/button";
import { EmptyState } from "@/server/admin/components/empty-state";
import { FilterChips } from "@/server/admin/components/filter-chips";
import { Page } from "@/server/admin/components/page";
import { Pagination } from "@/server/admin/components/pagination";
import { RelativeTime } from "@/server/admin/components/relative-time";
import { formatNumber, useMessages } from "@/server/admin/localization";
import { usePageState } from "@/server/admin/page-context";
import type { QueueItem } from "@/server/contributions/review-queue";
import { ContributionCard } from "./contribution-card";
import { ContributionTitle } from "./contribution-title";
import type { Queue, Selection } from "./load-review";
import { REVIEW_MESSAGES } from "./review-messages";
import { getReviewUrl, type ReviewQuery } from "./review-urls";

interface QueueProps {
  queue: Queue;
  query: ReviewQuery;
}

/** `selection` is null when the queue is empty. */
export function ReviewPage({ queue, query, selection }: QueueProps & { selection: Selection | null }): ReactNode {
  const { sections } = useMessages(COMMON_MESSAGES);
  const messages = useMessages(REVIEW_MESSAGES);
  const selectedIndex = queue.items.findIndex(({ id }) => id === selection?.contribution.id);
  return (
    <Page title={sections.review}>
      <KindFilter queue={queue} query={query} />
      {selection === null ? (
        <EmptyState icon={mdiInboxOutline} title={messages.emptyTitle} description={messages.emptyDescription}>
          <ButtonLink href={ADMIN_PATHS.entries}>{messages.openEntries}</ButtonLink>
        </EmptyState>
      ) : (
        <div className="review-layout">
          <ContributionCard selection={selection} query={{ ...query, next: queue.items[selectedIndex + 1]?.id }} />
          <QueueList queue={queue} query={query} selectedIndex={selectedIndex} />
        </div>
      )}
    </Page>
  );
}

function KindFilter({ queue, query }: QueueProps): ReactNode {
  const messages = useMessages(REVIEW_MESSAGES);
  const { counts, language } = usePageState();
  const filters = [
    { kind: undefined, name: messages.all, count: counts.pendingCount },
    ...CONTRIBUTION_KINDS.map((kind) => ({ kind, name: messages.kinds[kind], count: queue.groupCounts[kind] ?? 0 })),
  ];
  const chips = filters.map(({ kind, name, count }) => ({
    label: `${name} ${formatNumber(count, language)}`,
    href: getReviewUrl(undefined, { kind }),
    isSelected: kind === query.kind,
  }));
  return <FilterChips label={messages.filterLabel} chips={chips} />;
}

function QueueList({ queue, query: { kind }, selectedIndex }: QueueProps & { selectedIndex: number }): ReactNode {
  const messages = useMessages(REVIEW_MESSAGES);
  const { items, pageNumber, pageCount } = queue;
  return (
    <div className="queue stack">
      <ul aria-label={messages.queueLabel}>
        {items.map((item, index) => (
          <li key={item.id}>
            <a href={getReviewUrl(item.id, { kind, page: pageNumber })} aria-current={index === selectedIndex}>
              <strong>
                <ContributionTitle contribution={item} />
              </strong>
              <QueueItemDetails item={item} />
            </a>
          </li>
        ))}
      </ul>
      <Pagination
        pageNumber={pageNumber}
        pageCount={pageCount}
        getPageUrl={(page) => getReviewUrl(undefined, { kind, page })}
      />
    </div>
  );
}

function QueueItemDetails({ item }: { item: QueueItem }): ReactNode {
  const messages = useMessages(REVIEW_MESSAGES);
  return (
    <span className="hint">
      {messages.kinds[item.kind]}, {item.durationMs !== null && `${formatDuration(item.durationMs)}, `}
      {item.groupSize > 1 ? messages.reportCount(item.groupSize) : <RelativeTime time={item.receivedAt} />}
    </span>
  );
}

/** A recording is always shorter than a minute. */
function formatDuration(durationMs: number): string {
  return `0:${String(Math.round(durationMs / 1000)).padStart(2, "0")}`;
}
