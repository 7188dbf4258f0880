import { mdiFileAlertOutline } from "@mdi/js";
import omit from "lodash/omit";
import type { PropsWithChildren, ReactNode } from "react";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { Button } from "@/server/admin/components/button";
import { Card } from "@/server/admin/components/containers";
import { EmptyState } from "@/server/admin/components/empty-state";
import { Form } from "@/server/admin/components/form";
import { JobProgressCard } from "@/server/admin/components/job-progress-card";
import { Notice } from "@/server/admin/components/notice";
import { Page } from "@/server/admin/components/page";
import { useMessages } from "@/server/admin/localization";
import type { LexiconFileErrorCode } from "@/server/import/lexicon-file-error";
import { getExtension } from "@/server/import/read-tables";
import type { LexiconImport } from "@/server/import/staging/import-store";
import { type JobFailure, type JobProgress, selectFailureMessage } from "@/server/jobs/job-state";
import { DISCARD_FORM_ID, DiscardButton } from "./import-buttons";
import { IMPORT_ERROR_MESSAGES } from "./import-error-messages";
import { IMPORT_MESSAGES } from "./import-messages";
import { ImportSettingsForm } from "./import-settings-form";
import { getImportPath } from "./transfer-paths";

/** No choice of columns or encoding resolves these. */
const CODES_NEEDING_ANOTHER_FILE: LexiconFileErrorCode[] = [
  "file_too_large",
  "too_many_rows",
  "unclosed_quote",
  "invalid_workbook",
  "no_rows",
  "invalid_archive",
  "archive_table_count",
];

interface ImportPageProps {
  upload: LexiconImport;
  /** The editor confirmed a preview that the dictionary had outdated. */
  wasOutdated?: boolean;
}

export function ImportPage({ upload, wasOutdated = false, children }: PropsWithChildren<ImportPageProps>): ReactNode {
  const messages = useMessages(IMPORT_MESSAGES);
  return (
    <Page title={upload.fileName} backPath={ADMIN_PATHS.transfer}>
      {wasOutdated && <Notice tone="warning">{messages.applyResults.outdated}</Notice>}
      {children}
      <Form id={DISCARD_FORM_ID} action={getImportPath(upload.id, "discard")} />
    </Page>
  );
}

export function ImportProgress({
  upload,
  progress,
}: {
  upload: LexiconImport;
  progress: JobProgress | null;
}): ReactNode {
  const messages = useMessages(IMPORT_MESSAGES);
  const steps = getExtension(upload.fileName) === ".zip" ? messages.steps : omit(messages.steps, "audio");
  return (
    <JobProgressCard title={messages.progressTitle} steps={steps} progress={progress}>
      <DiscardButton />
    </JobProgressCard>
  );
}

export function ImportFailure({ upload, failure }: { upload: LexiconImport; failure: JobFailure }): ReactNode {
  const messages = useMessages(IMPORT_MESSAGES);
  const formatFailure = selectFailureMessage(useMessages(IMPORT_ERROR_MESSAGES).failures, failure);
  const cause = formatFailure({ line: 0, value: "", ...failure });
  if (CODES_NEEDING_ANOTHER_FILE.some((code) => code === failure.code)) {
    return (
      <EmptyState icon={mdiFileAlertOutline} title={messages.unreadableTitle} description={cause}>
        <Button form={DISCARD_FORM_ID}>{messages.chooseAnotherFile}</Button>
      </EmptyState>
    );
  }
  return (
    <ImportSettingsCard upload={upload}>
      <Notice tone={failure.code === "missing_column" ? "info" : "error"}>{cause}</Notice>
    </ImportSettingsCard>
  );
}

/** `children` say why the file has no preview yet. */
export function ImportSettingsCard({ upload, children }: PropsWithChildren<{ upload: LexiconImport }>): ReactNode {
  const messages = useMessages(IMPORT_MESSAGES);
  return (
    <Card title={upload.sample === null ? messages.unreadableTitle : messages.settingsTitle}>
      {children}
      <ImportSettingsForm upload={upload}>
        <DiscardButton />
      </ImportSettingsForm>
    </Card>
  );
}
