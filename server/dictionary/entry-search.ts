import { type RawBuilder, sql } from "kysely";
import { normalizeText } from "@/core/text/normalize-text";
import type { Database } from "@/server/database/database";
import type { StoredEntry } from "./dictionary-types";
import { STORED_ENTRY_COLUMNS, toStoredEntry } from "./entry-state";

export const ENTRY_FILTERS = ["all", "no_audio", "no_example", "no_gender", "deleted"] as const;
export type EntryFilter = (typeof ENTRY_FILTERS)[number];

const FILTER_CONDITIONS: Record<EntryFilter, RawBuilder<boolean>> = {
  all: sql`NOT is_deleted`,
  no_audio: sql`NOT is_deleted AND audio_id IS NULL`,
  no_example: sql`NOT is_deleted AND fields -> 'examples' = '[]'`,
  // Only nouns are expected to have a gender.
  no_gender: sql`NOT is_deleted AND fields @> '{"type": "noun", "gender": "none"}'`,
  deleted: sql`is_deleted`,
};

const PAGE_SIZE = 50;
export const MAX_SIMILAR_ENTRIES = 5;
const MIN_NEAR_MATCH_LENGTH = 4;

export interface EntrySearch {
  query: string;
  filter: EntryFilter;
  /** Starts at 1. */
  pageNumber: number;
}

export interface EntrySearchResult {
  entries: StoredEntry[];
  totalCount: number;
  pageCount: number;
}

/** Finds `query` anywhere in headwords, variants and senses: whole matches first, then prefixes, then the rest. */
export async function searchEntries(database: Database, search: EntrySearch): Promise<EntrySearchResult> {
  // A key has only letters and digits, so it has no meaning of its own in a LIKE pattern or a regular expression.
  const key = normalizeText(search.query);
  const matches = database
    .selectFrom("entry")
    .where(FILTER_CONDITIONS[search.filter])
    .$if(key !== "", (query) => query.where(matchKeys(`%${key}%`)));
  const [rows, { totalCount }] = await Promise.all([
    matches
      .select(STORED_ENTRY_COLUMNS)
      .$if(key !== "", (query) =>
        query.orderBy(matchKeys(`%|${key}|%`), "desc").orderBy(matchKeys(`%|${key}%`), "desc"),
      )
      .orderBy("sortKey")
      .orderBy("id")
      .limit(PAGE_SIZE)
      .offset((search.pageNumber - 1) * PAGE_SIZE)
      .execute(),
    matches.select(sql<number>`count(*)::integer`.as("totalCount")).executeTakeFirstOrThrow(),
  ]);
  return { entries: rows.map(toStoredEntry), totalCount, pageCount: Math.ceil(totalCount / PAGE_SIZE) };
}

function matchKeys(pattern: string): RawBuilder<boolean> {
  return sql`(spelling_keys LIKE ${pattern} OR sense_keys LIKE ${pattern})`;
}

/** Returns entries whose headword or a variant equals `headword` after normalization, then those one edit away. */
export async function findSimilarEntries(database: Database, headword: string): Promise<StoredEntry[]> {
  const key = normalizeText(headword);
  const letters = Array.from(key);
  const middleIndex = Math.floor(letters.length / 2);
  const firstHalf = letters.slice(0, middleIndex).join("");
  const secondHalf = letters.slice(middleIndex).join("");
  const patterns = letters.length < MIN_NEAR_MATCH_LENGTH ? [key] : listOneEditPatterns(letters);
  const rows = await database
    .selectFrom("entry")
    .select(STORED_ENTRY_COLUMNS)
    .where(FILTER_CONDITIONS.all)
    // One edit leaves one half of the key intact, which is much cheaper to test than the regular expression.
    .where(
      sql<boolean>`CASE WHEN spelling_keys LIKE ${`%|${firstHalf}%`} OR spelling_keys LIKE ${`%${secondHalf}|%`}
        THEN spelling_keys ~ ${`\\|(?:${patterns.join("|")})\\|`} END`,
    )
    .orderBy(sql`spelling_keys LIKE ${`%|${key}|%`}`, "desc")
    .orderBy("sortKey")
    .limit(MAX_SIMILAR_ENTRIES)
    .execute();
  return rows.map(toStoredEntry);
}

function listOneEditPatterns(letters: string[]): string[] {
  const patterns = letters.map((letter, index) => letters.with(index, `(?:.?|.${letter})`).join(""));
  return [...patterns, `${letters.join("")}.`];
}

export async function countEntries(database: Database): Promise<number> {
  const { entryCount } = await database
    .selectFrom("entry")
    .select(sql<number>`count(*)::integer`.as("entryCount"))
    .where(FILTER_CONDITIONS.all)
    .executeTakeFirstOrThrow();
  return entryCount;
}
