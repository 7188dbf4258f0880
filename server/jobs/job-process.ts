// The entry point of the child process that `runJobProcess` starts.
import { inspect } from "node:util";
import { CodedError } from "@/core/coded-error";
import { connectDatabase, type Database } from "@/server/database/database";
import { exportInvalidRows, exportLexicon } from "@/server/import/export/export-workbooks";
import { LexiconFileError } from "@/server/import/lexicon-file-error";
import { previewImport } from "@/server/import/staging/preview-import";
import { publishRelease } from "@/server/release/publish-release";
import type { JobMessage, JobRequest, StartMessage } from "./job-messages";
import type { JobFailure, JobProgress } from "./job-state";

function sendMessage(message: JobMessage): void {
  process.send?.(message);
}

function sendProgress(progress: JobProgress): void {
  sendMessage({ type: "progress", progress });
}

async function executeRequest(database: Database, request: JobRequest): Promise<Buffer | null> {
  switch (request.type) {
    case "preview_import":
      await previewImport(database, request.importId, sendProgress);
      return null;
    case "publish":
      await publishRelease(database, { ...request, onProgress: sendProgress });
      return null;
    case "export_lexicon":
      return exportLexicon(database, request.labels);
    case "export_invalid_rows":
      return exportInvalidRows(database, request.importId, request.labels);
  }
}

function toFailure(error: unknown): JobFailure {
  const code = error instanceof CodedError ? String(error.code) : "unexpected";
  return error instanceof LexiconFileError ? { code, ...error.details } : { code };
}

process.once("message", ({ databaseUrl, request }: StartMessage) => {
  executeRequest(connectDatabase(databaseUrl), request).then(
    (file) => sendMessage({ type: "success", file }),
    (error: unknown) => sendMessage({ type: "failure", failure: toFailure(error), description: inspect(error) }),
  );
});

// The server has ended. PostgreSQL rolls back an open transaction.
process.once("disconnect", () => process.exit());
