import { mdiTrayArrowDown, mdiTrayArrowUp } from "@mdi/js";
import type { ReactNode } from "react";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { Button, ButtonLink } from "@/server/admin/components/button";
import { Actions, Card, Columns } from "@/server/admin/components/containers";
import { TextField } from "@/server/admin/components/fields";
import { Form } from "@/server/admin/components/form";
import { Page } from "@/server/admin/components/page";
import { useMessages } from "@/server/admin/localization";
import type { LexiconImport } from "@/server/import/staging/import-store";
import { FormatHelp } from "./format-help";
import { ImportHistory } from "./import-history";
import { TRANSFER_MESSAGES } from "./transfer-messages";
import { TRANSFER_PATHS } from "./transfer-paths";
import { MAX_UPLOAD_BYTES, type UploadError } from "./upload-limits";

interface TransferPageProps {
  entryCount: number;
  hasGuideAndCalendar: boolean;
  imports: LexiconImport[];
  uploadError?: UploadError;
}

export function TransferPage({ entryCount, hasGuideAndCalendar, imports, uploadError }: TransferPageProps): ReactNode {
  const messages = useMessages(TRANSFER_MESSAGES);
  return (
    <Page title={useMessages(COMMON_MESSAGES).sections.transfer}>
      {!hasGuideAndCalendar && (
        <ContentOffer
          title={messages.guideTitle}
          description={messages.guideDescription}
          action={TRANSFER_PATHS.guideAndCalendar}
          label={messages.loadGuide}
        />
      )}
      {entryCount === 0 && (
        <ContentOffer
          title={messages.starterTitle}
          description={messages.starterDescription}
          action={TRANSFER_PATHS.starterLexicon}
          label={messages.previewStarter}
        />
      )}
      <div className="equal-cards">
        <Columns>
          <UploadCard uploadError={uploadError} />
          <ExportCard entryCount={entryCount} />
        </Columns>
      </div>
      {imports.length > 0 && <ImportHistory imports={imports} />}
      <FormatHelp />
    </Page>
  );
}

function ContentOffer({
  title,
  description,
  action,
  label,
}: Record<"title" | "description" | "action" | "label", string>): ReactNode {
  return (
    <section className="card action-bar">
      <div>
        <h2>{title}</h2>
        <p className="muted">{description}</p>
      </div>
      <Form action={action}>
        <Button variant="tonal">{label}</Button>
      </Form>
    </section>
  );
}

function UploadCard({ uploadError }: Pick<TransferPageProps, "uploadError">): ReactNode {
  const messages = useMessages(TRANSFER_MESSAGES);
  return (
    <Card title={messages.importTitle}>
      <p className="muted">{messages.importDescription}</p>
      <script type="module" src={`${ADMIN_PATHS.assets}/upload-progress.js`} />
      <Form id="upload-form" action={TRANSFER_PATHS.imports} multipart>
        <TextField
          type="file"
          name="file"
          required
          accept={Object.keys(MAX_UPLOAD_BYTES).join()}
          data-max-bytes={JSON.stringify(MAX_UPLOAD_BYTES)}
          label={messages.file}
          hint={messages.limits}
          error={uploadError && messages.uploadErrors[uploadError]}
        />
        <progress hidden value={0} aria-label={messages.uploading} />
        <Actions>
          <Button icon={mdiTrayArrowUp}>{messages.upload}</Button>
        </Actions>
      </Form>
    </Card>
  );
}

function ExportCard({ entryCount }: Pick<TransferPageProps, "entryCount">): ReactNode {
  const messages = useMessages(TRANSFER_MESSAGES);
  return (
    <Card title={messages.exportTitle}>
      <p className="muted">{messages.exportDescription}</p>
      <div>
        <p className="figure">{messages.entryCount(entryCount)}</p>
        <p className="hint">{entryCount === 0 ? messages.nothingToExport : messages.exportHint}</p>
      </div>
      <Actions>
        <ButtonLink href={TRANSFER_PATHS.export} icon={mdiTrayArrowDown}>
          {entryCount === 0 ? messages.downloadTemplate : messages.download}
        </ButtonLink>
      </Actions>
    </Card>
  );
}
