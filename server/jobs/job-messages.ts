import type { ExportLabels } from "@/server/import/export/format-lexicon-table";
import type { InvalidRowLabels } from "@/server/import/export/export-workbooks";
import type { JobFailure, JobProgress } from "./job-state";

export type JobRequest =
  | { type: "preview_import"; importId: number }
  | { type: "export_invalid_rows"; importId: number; labels: InvalidRowLabels }
  | { type: "export_lexicon"; labels: ExportLabels }
  | { type: "publish"; releaseDirectory: string; editorName: string };

/** The one message that the server sends to a job process. */
export interface StartMessage {
  databaseUrl: string;
  request: JobRequest;
}

export type JobMessage =
  | { type: "progress"; progress: JobProgress }
  /** `file` is the workbook of an export. */
  | { type: "success"; file: Buffer | null }
  | { type: "failure"; failure: JobFailure; description: string };
