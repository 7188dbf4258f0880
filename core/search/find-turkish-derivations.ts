import { stemmer } from "@orama/stemmers/turkish";
import sortBy from "lodash/sortBy";
import type { SqlReader } from "@/core/sql-database";
import { getSortKey, toSpelling } from "@/core/text/alphabet";
import { normalizeText } from "@/core/text/normalize-text";
import { findEntriesByKeys } from "./find-entries-by-keys";
import { RESULT_COLUMNS } from "./result-columns";
import { MAX_RESULT_COUNT, type SearchResult } from "./search-types";
import type { WordForm } from "./word-form";

/** A sense names a noun by its stem, and a verb by its infinitive. */
const DICTIONARY_FORM_ENDINGS = ["", "mak", "mek"];

export async function findTurkishDerivations(
  pack: SqlReader,
  query: WordForm,
  exactMatches: SearchResult[],
): Promise<SearchResult[]> {
  const [stemMatches, wordMatches] = await Promise.all([
    exactMatches.length > 0 ? [] : findStemMatches(pack, query),
    findWordInSenses(pack, query),
  ]);
  return [...stemMatches, ...wordMatches];
}

/** Returns the entries whose equivalent is the stem of `query` (evler → ev, geldi → gelmek), as spelled first. */
async function findStemMatches(pack: SqlReader, query: WordForm): Promise<SearchResult[]> {
  const stem = findStem(query.spelling);
  if (stem === null) {
    return [];
  }
  const keys = DICTIONARY_FORM_ENDINGS.map((ending) => normalizeText(stem) + ending);
  const matches = await findEntriesByKeys(pack, keys, "tr_zza", { matchKind: "derived", derivation: "turkish_stem" });
  return sortBy(matches, (match) => !toSpelling(match.matchedText).includes(stem));
}

/** The stemmer requires vowel harmony, which is lost in capitals (KIZLAR) and without diacritics (gozler). */
function findStem(spelling: string): string | null {
  const harmonizedSpelling = spelling.includes("e")
    ? spelling.replaceAll("o", "ö").replaceAll("u", "ü")
    : spelling.replaceAll("i", "ı");
  for (const candidate of new Set([spelling, harmonizedSpelling])) {
    const stem = stemmer(candidate);
    if (stem !== candidate) {
      return stem;
    }
  }
  return null;
}

/** Returns the entries with `query` as a whole word inside a sense: the spelling as typed first, then the shortest. */
function findWordInSenses(pack: SqlReader, query: WordForm): Promise<SearchResult[]> {
  return pack.getAllAsync(
    `SELECT ${RESULT_COLUMNS.tr_zza}, 'derived' AS matchKind, 'word_in_sense' AS derivation
     FROM (
       SELECT sort_key <> ? AS is_folded, sense_length, entry_number, position FROM sense_word WHERE key = ?
       ORDER BY is_folded, sense_length, entry_number LIMIT ${MAX_RESULT_COUNT}
     ) AS hit
     CROSS JOIN entry ON entry.number = hit.entry_number
     ORDER BY hit.is_folded, hit.sense_length, hit.entry_number`,
    [getSortKey(query.spelling), query.key],
  );
}
