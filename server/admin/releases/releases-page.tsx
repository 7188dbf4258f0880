import { mdiCheckAll, mdiPackageVariantClosed, mdiPublish } from "@mdi/js";
import type { ReactNode } from "react";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { Button, ButtonLink } from "@/server/admin/components/button";
import { EmptyState } from "@/server/admin/components/empty-state";
import { Form } from "@/server/admin/components/form";
import { JobProgressCard } from "@/server/admin/components/job-progress-card";
import { Notice } from "@/server/admin/components/notice";
import { Page } from "@/server/admin/components/page";
import { useMessages } from "@/server/admin/localization";
import { sumChanges } from "@/server/dictionary/unpublished-changes";
import { type JobState, selectFailureMessage } from "@/server/jobs/job-state";
import type { Release } from "@/server/release/release-store";
import { ChangeList, type ChangeListProps } from "./change-list";
import { ReleaseHistory } from "./release-history";
import { RELEASE_MESSAGES } from "./release-messages";

interface ReleasesPageProps {
  changeList: ChangeListProps;
  releases: Release[];
  /** The latest publish. */
  job: JobState | null;
  /** The editor came here by starting a publish. */
  isAwaitingJob: boolean;
}

export function ReleasesPage({ changeList, releases, job, isAwaitingJob }: ReleasesPageProps): ReactNode {
  const messages = useMessages(RELEASE_MESSAGES);
  const [latestRelease] = releases;
  return (
    <Page title={useMessages(COMMON_MESSAGES).sections.releases}>
      {job?.status === "succeeded" && isAwaitingJob && latestRelease !== undefined && (
        <Notice tone="success">{messages.published(latestRelease.manifest.version)}</Notice>
      )}
      {job?.status === "failed" && (
        <Notice tone="error">
          {selectFailureMessage(messages.failures, job.failure)} {messages.previousReleaseKept}
        </Notice>
      )}
      {job?.status === "running" ? (
        <JobProgressCard title={messages.progressTitle} steps={messages.steps} progress={job.progress} />
      ) : (
        <NextRelease changeList={changeList} hasRelease={latestRelease !== undefined} />
      )}
      {latestRelease !== undefined && <ReleaseHistory releases={releases} />}
    </Page>
  );
}

function NextRelease({ changeList, hasRelease }: { changeList: ChangeListProps; hasRelease: boolean }): ReactNode {
  const messages = useMessages(RELEASE_MESSAGES);
  const { unpublishedChanges } = useMessages(COMMON_MESSAGES);
  const changeCount = sumChanges(changeList.counts);
  if (changeCount > 0) {
    return (
      <section className="card stack">
        <div className="action-bar">
          <div>
            <h2>{unpublishedChanges(changeCount)}</h2>
            <p className="muted">{messages.publishHint}</p>
          </div>
          <Form action={ADMIN_PATHS.releases}>
            <Button icon={mdiPublish}>{messages.publish}</Button>
          </Form>
        </div>
        <ChangeList {...changeList} />
      </section>
    );
  }
  return hasRelease ? (
    <EmptyState icon={mdiCheckAll} title={messages.upToDateTitle} description={messages.upToDateDescription}>
      <Form action={ADMIN_PATHS.releases}>
        <Button variant="tonal">{messages.republish}</Button>
      </Form>
    </EmptyState>
  ) : (
    <EmptyState icon={mdiPackageVariantClosed} title={messages.emptyTitle} description={messages.emptyDescription}>
      <ButtonLink href={ADMIN_PATHS.transfer}>{messages.openImport}</ButtonLink>
    </EmptyState>
  );
}
