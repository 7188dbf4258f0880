import { readdir, readFile, stat } from "node:fs/promises";
import path from "node:path";
import { CodedError } from "@/core/coded-error";
import type { LexiconEntry } from "@/core/lexicon/entry";
import { CONTENT_DIRECTORY } from "@/server/content/read-reference-content";
import { attachClips, type AudioFile } from "./attach-clips";
import type { ClipCache } from "./clip-cache";
import { listUnusedClipRows, mergeRows } from "./merge-rows";
import { type ParsedRows, type ParsedTables, parseTables } from "./parse-tables";
import { readTables } from "./read-tables";
import { formatRowError, formatRowLocation, type RowError, sortRowErrors } from "./row-error";
import type { TextEncoding } from "./table";
import type { ColumnMapping } from "./table-layout";

interface ReadOptions {
  mapping?: ColumnMapping;
  encoding?: TextEncoding;
  /** Without it, the `audio` column is ignored. */
  audio?: { cache: ClipCache; onProgress: (completedCount: number, totalCount: number) => void };
}

interface Lexicon {
  entries: LexiconEntry[];
  /** One sentence for each part of the files that was not used. */
  warnings: string[];
}

/** Reads the files as one lexicon. Rejects with a `CodedError` that lists every invalid row. */
export async function readLexiconFiles(filePaths: string[], options: ReadOptions = {}): Promise<Lexicon> {
  const { mapping = {}, encoding = "utf-8", audio } = options;
  const files: ParsedRows[] = [];
  const tableWarnings: string[] = [];
  for (const filePath of filePaths) {
    const parsed = parseTables(filePath, await readTables(filePath, await readFile(filePath), encoding), mapping);
    const findAudioFile = (audioPath: string): Promise<AudioFile | null> =>
      findFile(path.resolve(path.dirname(filePath), audioPath));
    files.push(audio === undefined ? parsed : await attachClips(parsed, { ...audio, findAudioFile }));
    tableWarnings.push(...listTableWarnings(parsed));
  }

  const rows = files.flatMap((file) => file.rows);
  const result = mergeRows({ rows, errors: files.flatMap((file) => file.errors) }, new Map());
  if (result.errors.length > 0) {
    throw new CodedError("invalid_rows", formatRowErrors(result.errors));
  }
  const clipWarnings = listUnusedClipRows(result).map(
    (row) => `${formatRowLocation(row)}: clip not used; "${row.fields.headword}" keeps its first clip`,
  );
  const entries = [...result.mergedEntries.values()].map(({ entry }) => entry);
  return { entries, warnings: [...tableWarnings, ...clipWarnings] };
}

export async function readStarterLexicon(): Promise<LexiconEntry[]> {
  const directory = path.join(CONTENT_DIRECTORY, "lexicon");
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith(".csv")).sort();
  const { entries } = await readLexiconFiles(fileNames.map((fileName) => path.join(directory, fileName)));
  return entries;
}

async function findFile(filePath: string): Promise<AudioFile | null> {
  const stats = await stat(filePath).catch(() => null);
  return stats?.isFile() ? { sizeBytes: stats.size, readBytes: () => readFile(filePath) } : null;
}

function listTableWarnings({ rows, skippedTableNames }: ParsedTables): string[] {
  const layouts = [...new Set(rows.map((row) => row.layout))];
  const columnWarnings = layouts.flatMap(({ tableName, header, columnIndexes }) => {
    const usedIndexes = new Set(columnIndexes.values());
    const unusedHeaders = header.cells.filter((cell, index) => cell.trim() !== "" && !usedIndexes.has(index));
    return unusedHeaders.length === 0 ? [] : [`${tableName}: columns not used: ${unusedHeaders.join(", ")}`];
  });
  return [...skippedTableNames.map((name) => `${name}: skipped; it lacks the required columns`), ...columnWarnings];
}

function formatRowErrors(errors: RowError[]): string {
  const causes = errors.filter((error) => error.code !== "invalid_sibling");
  const lines = sortRowErrors(causes).map(formatRowError);
  return [...lines, `Invalid rows: ${causes.length}`].join("\n");
}
