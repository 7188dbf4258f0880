import { mdiUndo } from "@mdi/js";
import type { ReactNode } from "react";
import { Button } from "@/server/admin/components/button";
import { Form } from "@/server/admin/components/form";
import { RelativeTime } from "@/server/admin/components/relative-time";
import { useMessages } from "@/server/admin/localization";
import type { LexiconImport } from "@/server/import/staging/import-store";
import type { ImportSummary } from "@/server/import/staging/import-types";
import { InvalidRowsLink } from "./import-buttons";
import { ImportStatusBadge } from "./import-history";
import { IMPORT_MESSAGES } from "./import-messages";
import { OutcomeTiles } from "./outcome-tiles";
import { getImportPath } from "./transfer-paths";

interface ImportResultProps {
  upload: LexiconImport;
  summary: ImportSummary;
  canUndo: boolean;
}

export function ImportResult({ upload, summary, canUndo }: ImportResultProps): ReactNode {
  const messages = useMessages(IMPORT_MESSAGES);
  return (
    <>
      <OutcomeTiles counts={summary.counts} />
      <section className="card stack">
        <div className="action-bar">
          <p className="status-line muted">
            <ImportStatusBadge status={upload.status} />
            <span>
              {upload.updatedBy}, <RelativeTime time={upload.updatedAt} />
            </span>
          </p>
          {summary.counts.invalid > 0 && <InvalidRowsLink importId={upload.id} />}
        </div>
        {canUndo && (
          <details>
            <summary>{messages.undoTitle}</summary>
            <div className="action-bar">
              <p className="muted">{messages.undoDescription}</p>
              <Form action={getImportPath(upload.id, "undo")}>
                <Button variant="danger" icon={mdiUndo}>
                  {messages.undo}
                </Button>
              </Form>
            </div>
          </details>
        )}
        {!canUndo && upload.status === "applied" && <p className="hint">{messages.notUndoable}</p>}
      </section>
    </>
  );
}
