import type { Database } from "better-sqlite3";
import countBy from "lodash/countBy";
import type { Entry } from "@/core/lexicon/entry";
import { ENTRY_SCHEMA } from "@/core/pack/entry-schema";
import { writeBrowseTables } from "./write-browse-tables";

/** Writes `sortedEntries`; the index of each becomes its `entry.number`. */
export function writeEntryTables(database: Database, sortedEntries: Entry[]): void {
  database.exec(ENTRY_SCHEMA);
  const sourceIds = writeSources(database, sortedEntries);
  const insertEntry = database.prepare("INSERT INTO entry VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)");
  const insertSense = database.prepare("INSERT INTO sense VALUES (?, ?, ?)");
  const insertExample = database.prepare("INSERT INTO example VALUES (?, ?, ?, ?, ?)");

  for (const [entryNumber, entry] of sortedEntries.entries()) {
    insertEntry.run(
      entryNumber,
      entry.id,
      entry.headword,
      entry.type,
      entry.gender,
      entry.audioId,
      JSON.stringify(entry.variants),
      JSON.stringify(entry.tags),
      JSON.stringify(entry.sources.map((source) => sourceIds.get(source))),
    );
    for (const [position, sense] of entry.senses.entries()) {
      insertSense.run(entryNumber, position, sense);
    }
    for (const [position, { zazaki, turkish, source }] of entry.examples.entries()) {
      insertExample.run(entryNumber, position, zazaki, turkish, source === null ? null : sourceIds.get(source));
    }
  }
  writeBrowseTables(database, sortedEntries);
}

/** Writes each distinct source once and returns the ids by name. */
function writeSources(database: Database, entries: Entry[]): Map<string, number> {
  const entryCounts = Object.entries(countBy(entries.flatMap(listCitedSources)));
  const insertSource = database.prepare("INSERT INTO source VALUES (?, ?, ?)");
  for (const [sourceId, [name, entryCount]] of entryCounts.entries()) {
    insertSource.run(sourceId, name, entryCount);
  }
  return new Map(entryCounts.map(([name], sourceId) => [name, sourceId]));
}

function listCitedSources(entry: Entry): string[] {
  return [...new Set([...entry.sources, ...entry.examples.flatMap((example) => example.source ?? [])])];
}
