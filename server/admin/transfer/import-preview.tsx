import type { ReactNode } from "react";
import { buildUrl } from "@/server/admin/admin-paths";
import { Button } from "@/server/admin/components/button";
import { Form } from "@/server/admin/components/form";
import { Notice } from "@/server/admin/components/notice";
import { Pagination } from "@/server/admin/components/pagination";
import { useMessages } from "@/server/admin/localization";
import type { LexiconImport } from "@/server/import/staging/import-store";
import type { ImportSummary } from "@/server/import/staging/import-types";
import { DiscardButton, InvalidRowsLink } from "./import-buttons";
import { IMPORT_MESSAGES } from "./import-messages";
import { ImportSettingsForm } from "./import-settings-form";
import type { PreviewList } from "./load-preview-list";
import { OutcomeTiles } from "./outcome-tiles";
import { InvalidRowTable, PreviewItemTable } from "./preview-tables";
import { getImportPath } from "./transfer-paths";

interface PreviewProps {
  upload: LexiconImport;
  summary: ImportSummary;
}

export function ImportPreview({ upload, summary, list }: PreviewProps & { list: PreviewList }): ReactNode {
  const messages = useMessages(IMPORT_MESSAGES);
  const importPath = getImportPath(upload.id);
  return (
    <>
      <section className="card stack">
        <ConfirmationBar upload={upload} summary={summary} />
        <OmissionNotice upload={upload} summary={summary} />
        <details>
          <summary>{messages.changeSettings}</summary>
          <ImportSettingsForm upload={upload} />
        </details>
      </section>
      <OutcomeTiles
        counts={summary.counts}
        selectedOutcome={list.outcome}
        getOutcomeUrl={(outcome) => buildUrl(importPath, { outcome })}
      />
      {summary.counts[list.outcome] === 0 ? (
        <p className="card muted">{messages.emptyOutcome}</p>
      ) : (
        <PreviewTable fileName={upload.fileName} list={list} />
      )}
      <Pagination {...list} getPageUrl={(page) => buildUrl(importPath, { outcome: list.outcome, page })} />
    </>
  );
}

function PreviewTable({ fileName, list }: { fileName: string; list: PreviewList }): ReactNode {
  return list.outcome === "invalid" ? (
    <InvalidRowTable fileName={fileName} rows={list.invalidRows} />
  ) : (
    <PreviewItemTable outcome={list.outcome} items={list.items} />
  );
}

function ConfirmationBar({ upload, summary: { counts } }: PreviewProps): ReactNode {
  const messages = useMessages(IMPORT_MESSAGES);
  const entryCount = counts.new + counts.changed;
  return (
    <div className="action-bar">
      <div>
        <h2>{messages.previewTitle}</h2>
        <p className="muted">{entryCount === 0 ? messages.nothingToImport : messages.confirmHint}</p>
      </div>
      {counts.invalid > 0 && <InvalidRowsLink importId={upload.id} />}
      <DiscardButton />
      {entryCount > 0 && (
        <Form action={getImportPath(upload.id, "confirm")}>
          <input type="hidden" name="previewedAt" value={upload.previewedAt?.toISOString()} />
          <Button>{messages.confirm(entryCount)}</Button>
        </Form>
      )}
    </div>
  );
}

/** Lists the parts of the file that are valid but will not reach the dictionary. */
function OmissionNotice({ upload, summary }: PreviewProps): ReactNode {
  const messages = useMessages(IMPORT_MESSAGES);
  const { skippedTableNames, unusedClipCount, ignoredAudioCount } = summary;
  const ignoredHeaders = (upload.sample?.columns ?? []).flatMap(({ header, field, values }, index) =>
    field === null && values.length > 0 ? [header || messages.unnamedColumn(index + 1)] : [],
  );
  const sentences = [
    ignoredHeaders.length > 0 && messages.ignoredColumns(ignoredHeaders.join(", ")),
    skippedTableNames.length > 0 && messages.skippedSheets(skippedTableNames.join(", ")),
    unusedClipCount > 0 && messages.unusedClips(unusedClipCount),
    ignoredAudioCount > 0 && messages.ignoredAudio(ignoredAudioCount),
  ].filter((sentence) => sentence !== false);
  return (
    sentences.length > 0 && (
      <Notice tone="warning">
        {sentences.map((sentence) => (
          <p key={sentence}>{sentence}</p>
        ))}
      </Notice>
    )
  );
}
