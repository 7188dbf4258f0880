import type { Database } from "better-sqlite3";
import differenceBy from "lodash/differenceBy";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import type { Entry } from "@/core/lexicon/entry";
import { PRIMARY_TERM_KINDS, SEARCH_SCHEMA, TERM_KINDS, type TermKind } from "@/core/search/search-schema";
import { getLetterMask, listSegmentRanges } from "@/core/search/segments";
import type { VerbStem } from "@/core/search/verb-stem";
import { splitWords } from "@/core/text/find-words";
import { splitEquivalents } from "@/core/text/split-equivalents";
import { listTerms, rankTerms, type Term } from "./list-entry-terms";

/** Writes the tables of `SEARCH_SCHEMA`. The index of each entry in `sortedEntries` is its `entry.number`. */
export function writeSearchIndex(database: Database, sortedEntries: Entry[], verbStems: VerbStem[]): void {
  database.exec(SEARCH_SCHEMA);
  writeTerms(database, sortedEntries);
  database.exec("INSERT INTO term_length SELECT DISTINCT kind, length FROM term");
  for (const kind of Object.values(PRIMARY_TERM_KINDS)) {
    writeSegments(database, kind);
  }
}

function writeTerms(database: Database, sortedEntries: Entry[]): void {
  const insertTerm = database.prepare("INSERT INTO term VALUES (?, ?, ?, ?, ?, ?, ?)");
  const insertWord = database.prepare("INSERT INTO sense_word VALUES (?, ?, ?, ?, ?)");
  for (const [entryNumber, entry] of sortedEntries.entries()) {
    const equivalents = listTerms(entry.senses, splitEquivalents);
    const termsByKind: [TermKind, Term[]][] = [
      [TERM_KINDS.zazaki, listTerms([entry.headword, ...entry.variants])],
      [TERM_KINDS.equivalent, equivalents],
      [TERM_KINDS.wholeSense, differenceBy(listTerms(entry.senses), equivalents, "sortKey")],
    ];
    for (const [kind, terms] of termsByKind) {
      for (const [{ key, sortKey, position }, minPrefixLength] of rankTerms(terms)) {
        insertTerm.run(kind, key.length, key, entryNumber, sortKey, position, minPrefixLength);
      }
    }
    const words = differenceBy(listTerms(entry.senses, splitWords), equivalents, "key");
    const getSenseLength = (word: Term): number | undefined => entry.senses[word.position]?.length;
    for (const word of uniqBy(sortBy(words, getSenseLength), "key")) {
      insertWord.run(word.key, getSenseLength(word), entryNumber, word.sortKey, word.position);
    }
  }
}

function writeSegments(database: Database, kind: TermKind): void {
  const insertSegment = database.prepare("INSERT INTO term_segment VALUES (?, ?, ?, ?, ?, ?)");
  for (const key of listDistinctKeys(database, kind)) {
    const letterMask = getLetterMask(key);
    for (const [segmentIndex, { start, end }] of listSegmentRanges(key.length).entries()) {
      insertSegment.run(kind, key.length, segmentIndex, key.slice(start, end), letterMask, key);
    }
  }
}

function listDistinctKeys(database: Database, kind: TermKind): string[] {
  return database
    .prepare<[TermKind], string>("SELECT key FROM term WHERE kind = ? GROUP BY length, key")
    .pluck()
    .all(kind);
}
