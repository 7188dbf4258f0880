import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { ReactElement } from "react";
import { z } from "zod";
import { PageNotFoundError } from "@/server/admin/admin-error";
import type { AdminOptions } from "@/server/admin/admin-options";
import { ADMIN_PATHS, buildUrl } from "@/server/admin/admin-paths";
import { Notice } from "@/server/admin/components/notice";
import { redirectWithNotice } from "@/server/admin/notice-cookie";
import { sendPage } from "@/server/admin/send-page";
import type { Database } from "@/server/database/database";
import { applyImport } from "@/server/import/staging/apply-import";
import {
  discardImport,
  findImport,
  getImportJobKey,
  type LexiconImport,
  updateImportSettings,
} from "@/server/import/staging/import-store";
import { countUndoableItems, undoImport } from "@/server/import/staging/undo-import";
import { cancelJob, findJobState } from "@/server/jobs/job-store";
import { FIELD_MESSAGES } from "./field-messages";
import { IMPORT_ERROR_MESSAGES } from "./import-error-messages";
import { IMPORT_MESSAGES } from "./import-messages";
import { ImportFailure, ImportPage, ImportProgress, ImportSettingsCard } from "./import-page";
import { ImportPreview } from "./import-preview";
import { ImportResult } from "./import-result";
import { loadPreviewList } from "./load-preview-list";
import { parseSettingsForm } from "./parse-settings-form";
import { sendWorkbook } from "./send-workbook";
import { getImportPath } from "./transfer-paths";

const parametersSchema = z.object({ importId: z.coerce.number().pipe(z.int32()) });
const pageQuerySchema = z.object({ outdated: z.stringbool().optional() });
const confirmationSchema = z.object({ previewedAt: z.iso.datetime().pipe(z.coerce.date()) });

/** Registers the page of one import and its actions. */
export function registerImportRoutes(
  admin: FastifyInstance,
  { database, databaseUrl }: AdminOptions,
  startPreview: (importId: number) => Promise<void>,
): void {
  admin.get(getImportPath(":importId"), async (request, reply) => {
    const upload = await requireImport(database, request);
    return sendPage(
      reply,
      <ImportPage upload={upload} wasOutdated={pageQuerySchema.parse(request.query).outdated}>
        {await loadPageContent(database, upload, reply)}
      </ImportPage>,
    );
  });

  admin.post(getImportPath(":importId", "settings"), async (request, reply) => {
    const upload = await requireImport(database, request);
    const { settings, columns, repeatedField } = parseSettingsForm(request.body, upload);
    if (repeatedField !== undefined) {
      const fieldLabel = FIELD_MESSAGES[request.language].fields[repeatedField];
      return sendPage(
        reply.code(400),
        <ImportPage upload={upload}>
          <ImportSettingsCard upload={{ ...upload, settings, sample: { columns } }}>
            <Notice tone="error">{IMPORT_MESSAGES[request.language].repeatedField(fieldLabel)}</Notice>
          </ImportSettingsCard>
        </ImportPage>,
      );
    }
    if (await updateImportSettings(database, upload.id, settings)) {
      await startPreview(upload.id);
    }
    return reply.redirect(getImportPath(upload.id), 303);
  });

  admin.post(getImportPath(":importId", "confirm"), async (request, reply) => {
    const { id, settings } = await requireImport(database, request);
    const { previewedAt } = confirmationSchema.parse(request.body);
    const result = await applyImport(database, id, previewedAt, request.editorName);
    if (result === "outdated") {
      await updateImportSettings(database, id, settings);
      await startPreview(id);
      // In the URL, because a notice cookie would not outlast the refreshes of the progress page.
      return reply.redirect(buildUrl(getImportPath(id), { outdated: "true" }), 303);
    }
    const notice = IMPORT_MESSAGES[request.language].applyResults[result];
    return redirectWithNotice(reply, getImportPath(id), notice, result === "applied" ? "success" : "warning");
  });

  admin.post(getImportPath(":importId", "discard"), async (request, reply) => {
    const { id } = await requireImport(database, request);
    const messages = IMPORT_MESSAGES[request.language];
    await cancelJob(database, getImportJobKey(id));
    return (await discardImport(database, id))
      ? redirectWithNotice(reply, ADMIN_PATHS.transfer, messages.discarded, "info")
      : redirectWithNotice(reply, getImportPath(id), messages.applyResults.replaced, "warning");
  });

  admin.post(getImportPath(":importId", "undo"), async (request, reply) => {
    const { id } = await requireImport(database, request);
    const messages = IMPORT_MESSAGES[request.language];
    const result = await undoImport(database, id, request.editorName);
    if (result === null) {
      return redirectWithNotice(reply, getImportPath(id), messages.notUndoable, "warning");
    }
    const keptSentence = result.keptCount === 0 ? "" : ` ${messages.keptEdits(result.keptCount)}`;
    return redirectWithNotice(reply, getImportPath(id), messages.undone(result.revertedCount) + keptSentence);
  });

  admin.get(getImportPath(":importId", "invalid-rows"), async (request, reply) => {
    const { id: importId, summary } = await requireImport(database, request);
    if (summary === null || summary.counts.invalid === 0) {
      throw new PageNotFoundError();
    }
    const { line, cause, invalidRowsFileName } = IMPORT_MESSAGES[request.language];
    const labels = { lineHeader: line, causeHeader: cause, causes: IMPORT_ERROR_MESSAGES[request.language].causes };
    return sendWorkbook(reply, invalidRowsFileName, {
      databaseUrl,
      request: { type: "export_invalid_rows", importId, labels },
    });
  });
}

async function requireImport(database: Database, request: FastifyRequest): Promise<LexiconImport> {
  const importId = parametersSchema.safeParse(request.params).data?.importId;
  const upload = importId === undefined ? null : await findImport(database, importId);
  if (upload === null) {
    throw new PageNotFoundError();
  }
  return upload;
}

async function loadPageContent(database: Database, upload: LexiconImport, reply: FastifyReply): Promise<ReactElement> {
  const { id, status, summary } = upload;
  if (summary !== null && status === "previewed") {
    const list = await loadPreviewList(database, id, summary.counts, reply.request.query);
    return <ImportPreview upload={upload} summary={summary} list={list} />;
  }
  if (summary !== null) {
    return <ImportResult upload={upload} summary={summary} canUndo={(await countUndoableItems(database, id)) > 0} />;
  }
  const job = await findJobState(database, getImportJobKey(id));
  if (job === null || job.status === "failed") {
    return <ImportFailure upload={upload} failure={job?.failure ?? { code: "interrupted" }} />;
  }
  reply.header("refresh", 1);
  return <ImportProgress upload={upload} progress={job.status === "running" ? job.progress : { step: "save" }} />;
}
