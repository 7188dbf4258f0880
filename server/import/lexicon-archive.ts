import path from "node:path/posix";
import { buffer } from "node:stream/consumers";
import { crc32 } from "node:zlib";
import { type Entry, fromFdPromise, type ZipFile } from "yauzl";
import { toLowerCaseText } from "@/core/text/alphabet";
import type { AudioFile } from "./attach-clips";
import { LexiconFileError } from "./lexicon-file-error";
import { MAX_TABLE_BYTES } from "./table";

// Excludes notes (.txt), and the hidden and lock files that macOS and Excel put beside a table.
const TABLE_NAME = /^[^.~].*\.(csv|tsv|xlsx)$/i;

interface LexiconArchive {
  tableName: string;
  tableBytes: Buffer;
  /** Resolves `audioPath` relative to the table. */
  findAudioFile: (audioPath: string) => Promise<AudioFile | null>;
}

/** Reads a zip of one table and its audio files through `fileDescriptor`, which stays open. Nothing is extracted. */
export async function readLexiconArchive(archiveName: string, fileDescriptor: number): Promise<LexiconArchive> {
  function rejectArchive(): never {
    throw new LexiconFileError("invalid_archive", archiveName);
  }

  const zip = await fromFdPromise(fileDescriptor, { autoClose: false }).catch(rejectArchive);
  const entries = await listFileEntries(zip).catch(rejectArchive);
  const tableEntry = selectTableEntry(archiveName, entries);
  const findEntry = createEntryLookup(entries);
  const tableDirectories = listEntryNames(tableEntry).map((name) => path.dirname(name));

  return {
    tableName: path.basename(tableEntry.fileName),
    tableBytes: await readEntry(zip, tableEntry).catch(rejectArchive),
    async findAudioFile(audioPath) {
      const [entry] = tableDirectories.flatMap((directory) => findEntry(path.join(directory, audioPath)) ?? []);
      return entry === undefined
        ? null
        : { sizeBytes: entry.uncompressedSize, readBytes: () => readEntry(zip, entry).catch(rejectArchive) };
    },
  };
}

async function listFileEntries(zip: ZipFile): Promise<Entry[]> {
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) {
    entries.push(entry);
  }
  return entries.filter((entry) => !entry.fileName.endsWith("/"));
}

function selectTableEntry(archiveName: string, entries: Entry[]): Entry {
  const tableEntries = entries.filter((entry) => TABLE_NAME.test(path.basename(entry.fileName)));
  const [tableEntry] = tableEntries;
  if (tableEntry === undefined || tableEntries.length > 1) {
    throw new LexiconFileError("archive_table_count", archiveName, { value: String(tableEntries.length) });
  }
  if (tableEntry.uncompressedSize > MAX_TABLE_BYTES) {
    throw new LexiconFileError("file_too_large", tableEntry.fileName, {
      value: `${tableEntry.uncompressedSize} bytes`,
    });
  }
  return tableEntry;
}

/** macOS writes decomposed UTF-8 names without the flag that declares UTF-8. */
function listEntryNames(entry: Entry): string[] {
  return [entry.fileName, entry.fileNameRaw.toString()].map((name) => name.normalize("NFC"));
}

/** Like the file systems of Windows and macOS, the lookup also accepts a name in another letter case. */
function createEntryLookup(entries: Entry[]): (name: string) => Entry | undefined {
  const namedEntries = entries.flatMap((entry) => listEntryNames(entry).map((name) => [name, entry] as const));
  const entriesByName = new Map(namedEntries);
  const entriesByLowerCaseName = new Map(namedEntries.map(([name, entry]) => [toLowerCaseText(name), entry]));
  return (name) => entriesByName.get(name.normalize("NFC")) ?? entriesByLowerCaseName.get(toLowerCaseText(name));
}

async function readEntry(zip: ZipFile, entry: Entry): Promise<Buffer> {
  const bytes = await buffer(await zip.openReadStreamPromise(entry));
  if (crc32(bytes) !== entry.crc32) {
    throw new Error(`Zip entry checksum mismatch: fileName=${entry.fileName}`);
  }
  return bytes;
}
