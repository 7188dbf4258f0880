import type { Database } from "better-sqlite3";
import differenceBy from "lodash/differenceBy";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import type { Entry, WordType } from "@/core/lexicon/entry";
import { PRIMARY_TERM_KINDS, SEARCH_SCHEMA, TERM_KINDS, type TermKind } from "@/core/search/search-schema";
import { getLetterMask, listSegmentRanges } from "@/core/search/segments";
import type { VerbStem } from "@/core/search/verb-stem";
import { getDialectKey } from "@/core/search/zazaki/dialect-key";
import { createVerbStemmer, type VerbStemmer } from "@/core/search/zazaki/verb-stemmer";
import { splitWords } from "@/core/text/find-words";
import { normalizeText } from "@/core/text/normalize-text";
import { splitEquivalents } from "@/core/text/split-equivalents";
import { listTerms, rankTerms, type Term } from "./list-entry-terms";

/** A phrase or an untyped entry is conjugated when it ends in an infinitive. */
const CONJUGATED_TYPES = new Set<WordType>(["verb", "phrase", "unspecified"]);

/** Writes the tables of `SEARCH_SCHEMA`. The index of each entry in `sortedEntries` is its `entry.number`. */
export function writeSearchIndex(database: Database, sortedEntries: Entry[], verbStems: VerbStem[]): void {
  database.exec(SEARCH_SCHEMA);
  writeZazakiTerms(database, sortedEntries, createVerbStemmer(verbStems));
  writeTurkishTerms(database, sortedEntries);
  database.exec("INSERT INTO term_length SELECT DISTINCT kind, length FROM term");
  for (const kind of Object.values(PRIMARY_TERM_KINDS)) {
    writeSegments(database, kind);
  }
  writeDialectGroups(database);
}

function writeZazakiTerms(database: Database, sortedEntries: Entry[], listStems: VerbStemmer): void {
  const insertTerms = prepareTermInsert(database);
  const insertPhraseStart = database.prepare("INSERT OR IGNORE INTO phrase_start VALUES (?)");
  for (const [entryNumber, { headword, variants, type }] of sortedEntries.entries()) {
    const spellings = [headword, ...variants];
    insertTerms(TERM_KINDS.zazaki, entryNumber, listTerms(spellings));
    if (CONJUGATED_TYPES.has(type)) {
      const presentStems = listTerms(spellings, (spelling) => listStems(spelling, "present"));
      const pastStems = listTerms(spellings, (spelling) => listStems(spelling, "past"));
      insertTerms(TERM_KINDS.presentStem, entryNumber, presentStems);
      insertTerms(TERM_KINDS.pastStem, entryNumber, pastStems);
    }
    for (const words of spellings.map(splitWords).filter(({ length }) => length > 1)) {
      insertPhraseStart.run(normalizeText(words.slice(0, -1).join("")));
    }
  }
}

function writeTurkishTerms(database: Database, sortedEntries: Entry[]): void {
  const insertTerms = prepareTermInsert(database);
  const insertWord = database.prepare("INSERT INTO sense_word VALUES (?, ?, ?, ?, ?)");
  for (const [entryNumber, { senses }] of sortedEntries.entries()) {
    const equivalents = listTerms(senses, splitEquivalents);
    insertTerms(TERM_KINDS.equivalent, entryNumber, equivalents);
    // Most senses are one word, which is already indexed as an equivalent.
    if (senses.every((sense) => splitWords(sense)[0] === sense)) {
      continue;
    }
    insertTerms(TERM_KINDS.wholeSense, entryNumber, differenceBy(listTerms(senses), equivalents, "sortKey"));

    const words = differenceBy(listTerms(senses, splitWords), equivalents, "key");
    const getSenseLength = (word: Term): number | undefined => senses[word.position]?.length;
    for (const word of uniqBy(sortBy(words, getSenseLength), "key")) {
      insertWord.run(word.key, getSenseLength(word), entryNumber, word.sortKey, word.position);
    }
  }
}

function prepareTermInsert(database: Database): (kind: TermKind, entryNumber: number, terms: Term[]) => void {
  const insertTerm = database.prepare("INSERT INTO term VALUES (?, ?, ?, ?, ?, ?, ?)");
  return (kind, entryNumber, terms) => {
    for (const [{ key, sortKey, position }, minPrefixLength] of rankTerms(terms)) {
      insertTerm.run(kind, key.length, key, entryNumber, sortKey, position, minPrefixLength);
    }
  };
}

function writeSegments(database: Database, kind: TermKind): void {
  const selectKeys = database.prepare<[TermKind], string>("SELECT key FROM term WHERE kind = ? GROUP BY length, key");
  const insertSegment = database.prepare("INSERT INTO term_segment VALUES (?, ?, ?, ?, ?, ?)");
  for (const key of selectKeys.pluck().all(kind)) {
    const letterMask = getLetterMask(key);
    for (const [segmentIndex, { start, end }] of listSegmentRanges(key.length).entries()) {
      insertSegment.run(kind, key.length, segmentIndex, key.slice(start, end), letterMask, key);
    }
  }
}

function writeDialectGroups(database: Database): void {
  database.function("get_dialect_key", { deterministic: true }, getDialectKey);
  database.exec(`
    INSERT INTO dialect_group
    SELECT get_dialect_key(key) AS dialect_key, group_concat(key, ' ')
    FROM (SELECT key FROM term WHERE kind = ${TERM_KINDS.zazaki} GROUP BY length, key)
    GROUP BY dialect_key`);
}
