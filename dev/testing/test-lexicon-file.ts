import type { LexiconEntry } from "@/core/lexicon/entry";
import type { ExistingEntry } from "@/server/import/merge-identified-rows";
import { mergeRows } from "@/server/import/merge-rows";
import { parseTables } from "@/server/import/parse-tables";
import { readTables } from "@/server/import/read-tables";
import { type RowError, sortRowErrors } from "@/server/import/row-error";
import type { TextEncoding } from "@/server/import/table";
import type { ColumnMapping } from "@/server/import/table-layout";

interface MergeOptions {
  fileName?: string;
  encoding?: TextEncoding;
  mapping?: ColumnMapping;
  /** Entries at revision 1 unless they say otherwise. */
  existing?: (LexiconEntry & Partial<Omit<ExistingEntry, "entry">>)[];
}

interface MergedFile {
  entries: LexiconEntry[];
  errors: (Omit<RowError, "row"> & { line: number })[];
}

/** Reads a lexicon file from memory and merges it into `existing`. Returns the entries that its rows refer to. */
export async function mergeFile(content: string | Buffer, options: MergeOptions = {}): Promise<MergedFile> {
  const { fileName = "words.csv", encoding = "utf-8", mapping = {}, existing = [] } = options;
  const existingEntries = new Map(
    existing.map(({ revision = 1, isDeleted = false, ...entry }) => [entry.id, { entry, revision, isDeleted }]),
  );
  const tables = await readTables(fileName, Buffer.from(content), encoding);
  const { mergedEntries, errors } = mergeRows(parseTables(fileName, tables, mapping), existingEntries);
  return {
    entries: Array.from(mergedEntries.values(), ({ entry }) => entry),
    errors: sortRowErrors(errors).map(({ row, ...error }) => ({ line: row.line, ...error })),
  };
}
