import { stringify } from "csv-stringify/sync";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { toLocalDate } from "@/core/dates/local-date";
import type { AdminOptions } from "@/server/admin/admin-options";
import { ADMIN_PATHS, buildUrl } from "@/server/admin/admin-paths";
import { redirectWithNotice } from "@/server/admin/notice-cookie";
import { sendPage } from "@/server/admin/send-page";
import { countEntries } from "@/server/dictionary/entry-search";
import { hasLoadedGuideAndCalendar, loadGuideAndCalendar } from "@/server/dictionary/reference-documents";
import { formatLexiconTable } from "@/server/import/export/format-lexicon-table";
import { readStarterLexicon } from "@/server/import/read-lexicon-files";
import { createImport, getImportJobKey, listRecentImports } from "@/server/import/staging/import-store";
import { createJobStarter } from "@/server/jobs/job-starter";
import { getExportLabels } from "./field-messages";
import { registerImportRoutes } from "./import-routes";
import { receiveUpload } from "./receive-upload";
import { sendWorkbook } from "./send-workbook";
import { TRANSFER_MESSAGES } from "./transfer-messages";
import { TransferPage } from "./transfer-page";
import { getImportPath, TRANSFER_PATHS } from "./transfer-paths";
import { UPLOAD_ERRORS } from "./upload-limits";

const transferQuerySchema = z.object({ error: z.enum(UPLOAD_ERRORS).optional() });

export function registerTransferRoutes(admin: FastifyInstance, options: AdminOptions): void {
  const { database, databaseUrl } = options;
  const startJob = createJobStarter(admin, options);

  async function startPreview(importId: number): Promise<void> {
    await startJob(getImportJobKey(importId), { type: "preview_import", importId });
  }

  admin.get(ADMIN_PATHS.transfer, async (request, reply) => {
    const pageProps = {
      uploadError: transferQuerySchema.parse(request.query).error,
      entryCount: await countEntries(database),
      hasGuideAndCalendar: await hasLoadedGuideAndCalendar(database),
      imports: await listRecentImports(database),
    };
    return sendPage(reply, <TransferPage {...pageProps} />);
  });

  admin.post(TRANSFER_PATHS.imports, async (request, reply) => {
    const result = await receiveUpload(database, request);
    if ("error" in result) {
      return reply.redirect(buildUrl(ADMIN_PATHS.transfer, result), 303);
    }
    await startPreview(result.importId);
    return reply.redirect(getImportPath(result.importId), 303);
  });

  admin.post(TRANSFER_PATHS.guideAndCalendar, async (request, reply) => {
    await database.transaction().execute((transaction) => loadGuideAndCalendar(transaction, request.editorName));
    return redirectWithNotice(reply, ADMIN_PATHS.transfer, TRANSFER_MESSAGES[request.language].guideLoaded);
  });

  // The starter lexicon is an ordinary import, so that it has a preview and can be undone.
  admin.post(TRANSFER_PATHS.starterLexicon, async ({ language, editorName }, reply) => {
    const entries = (await readStarterLexicon()).map((entry) => ({ entry, revision: null }));
    const csv = Buffer.from(stringify(formatLexiconTable(entries, getExportLabels(language))));
    const importId = await createImport(database, TRANSFER_MESSAGES[language].starterFileName, [csv], editorName);
    await startPreview(importId);
    return reply.redirect(getImportPath(importId), 303);
  });

  admin.get(TRANSFER_PATHS.export, async ({ language }, reply) =>
    sendWorkbook(reply, `cekuye-${toLocalDate(new Date())}.xlsx`, {
      databaseUrl,
      request: { type: "export_lexicon", labels: getExportLabels(language) },
    }),
  );

  registerImportRoutes(admin, options, startPreview);
}
