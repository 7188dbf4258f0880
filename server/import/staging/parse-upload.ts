import { randomUUID } from "node:crypto";
import { open, unlink, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import type { Database } from "@/server/database/database";
import { findClipIdsBySource, storeClips } from "@/server/dictionary/clip-store";
import { attachClips } from "@/server/import/attach-clips";
import { readLexiconArchive } from "@/server/import/lexicon-archive";
import { type ParsedTables, parseTables } from "@/server/import/parse-tables";
import { getExtension, readTables } from "@/server/import/read-tables";
import type { ProgressReporter } from "@/server/jobs/job-state";
import type { LexiconImport } from "./import-store";
import { addNumberedHeader, createTableSample } from "./table-sample";
import { readUpload } from "./upload-store";

/** Parses the uploaded table or zip. It stores the table's sample, also when parsing fails, and a zip's clips. */
export async function parseUpload(
  database: Database,
  upload: LexiconImport,
  onProgress: ProgressReporter,
): Promise<ParsedTables> {
  return getExtension(upload.fileName) === ".zip"
    ? parseArchive(database, upload, onProgress)
    : parseTableFile(database, upload, upload.fileName, await buffer(readUpload(database, upload.id)));
}

async function parseTableFile(
  database: Database,
  upload: LexiconImport,
  fileName: string,
  bytes: Buffer,
): Promise<ParsedTables> {
  const { encoding, mapping, hasHeader } = upload.settings;
  const rawTables = await readTables(fileName, bytes, encoding);
  const tables = hasHeader ? rawTables : rawTables.map(addNumberedHeader);
  const sample = JSON.stringify(createTableSample(tables, mapping));
  await database.updateTable("lexiconImport").set({ sample }).where("id", "=", upload.id).execute();
  return parseTables(fileName, tables, mapping);
}

async function parseArchive(
  database: Database,
  upload: LexiconImport,
  onProgress: ProgressReporter,
): Promise<ParsedTables> {
  const temporaryPath = path.join(os.tmpdir(), `cekuye-import-${randomUUID()}.zip`);
  const file = await open(temporaryPath, "wx+");
  try {
    // An unlinked file stays readable while it is open, and its space is freed even if the process is killed.
    await unlink(temporaryPath);
    await writeFile(file, readUpload(database, upload.id));
    const { tableName, tableBytes, findAudioFile } = await readLexiconArchive(upload.fileName, file.fd);
    const parsed = await parseTableFile(database, upload, tableName, tableBytes);
    const rowsWithClips = await attachClips(parsed, {
      findAudioFile,
      cache: {
        findAudioIds: (sourceHashes) => findClipIdsBySource(database, sourceHashes),
        saveClips: (clips) => storeClips(database, clips),
      },
      onProgress: (completedCount, totalCount) => onProgress({ step: "audio", completedCount, totalCount }),
    });
    return { ...parsed, ...rowsWithClips };
  } finally {
    await file.close();
  }
}
