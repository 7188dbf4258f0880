import type { ColumnType, Generated, GeneratedAlways, JSONColumnType } from "kysely";
import type { Manifest } from "@/core/api/manifest";
import type { ScheduleDay } from "@/core/schedule/schedule-day";
import type { ChangeCounts, DocumentKind, EntryAction, EntryState } from "@/server/dictionary/dictionary-types";
import type {
  ImportSettings,
  ImportStatus,
  ImportSummary,
  InvalidRow,
  ItemOutcome,
  TableSample,
} from "@/server/import/staging/import-types";
import type { JobState } from "@/server/jobs/job-state";

/** A row has an unpublished change when the two hashes differ. */
interface PublicationColumns {
  /** Null while the row is deleted. */
  contentHash: GeneratedAlways<string | null>;
  /** Null when the latest release does not contain the row. */
  publishedHash: string | null;
}

interface EntryRevisionColumns extends EntryState {
  /** Null when a deletion request, not an editor, made the change. */
  updatedBy: string | null;
  updatedAt: Generated<Date>;
}

interface DocumentTable extends PublicationColumns {
  kind: DocumentKind;
  id: string;
  position: GeneratedAlways<number>;
  revision: Generated<number>;
  content: ColumnType<unknown, string, string>;
  isDeleted: Generated<boolean>;
  updatedBy: string;
  updatedAt: Generated<Date>;
}

interface ReleaseTable {
  version: number;
  manifest: JSONColumnType<Manifest>;
  changeCounts: JSONColumnType<ChangeCounts>;
  schedule: JSONColumnType<ScheduleDay[]>;
  publishedBy: string;
  publishedAt: Generated<Date>;
}

interface LexiconImportTable {
  id: GeneratedAlways<number>;
  fileName: string;
  status: Generated<ImportStatus>;
  settings: JSONColumnType<ImportSettings>;
  sample: JSONColumnType<TableSample | null, string | null, string | null>;
  summary: JSONColumnType<ImportSummary | null, string | null, string | null>;
  /** When the preview read the dictionary. */
  previewedAt: Date | null;
  updatedBy: string;
  updatedAt: Generated<Date>;
}

export interface DictionaryTables {
  /** `sourceHash` is the SHA-256 of the imported file that the clip was converted from. */
  clip: { id: string; bytes: Buffer; sourceHash: string | null; storedAt: Generated<Date> };
  /** Rows are never removed, so an id is never reused. */
  entry: EntryRevisionColumns & PublicationColumns;
  entryRevision: EntryRevisionColumns & { action: EntryAction };
  document: DocumentTable;
  release: ReleaseTable;
  lexiconImport: LexiconImportTable;
  /** The uploaded file, kept until the import is applied so that any server process can read it. */
  importChunk: { importId: number; position: number; bytes: Buffer };
  /** An entry as the import would leave it. */
  importItem: EntryState & { importId: number; outcome: ItemOutcome; position: number; line: number };
  importError: { importId: number; position: number; invalidRow: JSONColumnType<InvalidRow> };
  /** The latest run of each job key. */
  job: { key: string; runId: string; state: JSONColumnType<JobState>; heartbeatAt: Generated<Date> };
}
