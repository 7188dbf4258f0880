import Database from "better-sqlite3";
import { toLocalDate } from "@/core/dates/local-date";
import type { LexiconEntry } from "@/core/lexicon/entry";
import type { SqlDatabase } from "@/core/sql-database";
import { adaptDatabase } from "@/server/pack/adapt-database";
import { type PackContent, writePackDatabase } from "@/server/pack/write-pack-database";

/** Returns a noun entry whose id is its `headword`, unless `fields` overrides them. */
export function createEntry(headword: string, sense: string, fields: Partial<LexiconEntry> = {}): LexiconEntry {
  return {
    id: headword,
    headword,
    type: "noun",
    gender: "none",
    variants: [],
    tags: [],
    senses: [sense],
    examples: [],
    sources: [],
    audioId: null,
    excludeFromGames: false,
    ...fields,
  };
}

/** Returns the bytes of a pack file. Omitted parts of `content` are empty. */
export function buildTestPack(content: Partial<PackContent>): Buffer {
  const database = new Database(":memory:");
  writePackDatabase(database, {
    version: 1,
    publishedAt: toLocalDate(new Date()),
    entries: [],
    previousSchedule: [],
    guide: [],
    calendar: null,
    verbStems: [],
    blockedWords: [],
    ...content,
  });
  const bytes = database.serialize();
  database.close();
  return bytes;
}

export function openTestPack(content: Partial<PackContent>): SqlDatabase {
  return adaptDatabase(new Database(buildTestPack(content)));
}
