import { distance } from "fastest-levenshtein";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import type { EntrySummary, WordType } from "@/core/lexicon/entry";
import { RESULT_COLUMNS } from "@/core/search/result-columns";
import type { TermKind } from "@/core/search/search-schema";
import type { WordForm } from "@/core/search/word-form";
import type { SqlReader } from "@/core/sql-database";
import { getSpellingSortKey } from "@/core/text/alphabet";

const UNINFLECTED_TYPES = new Set<WordType>(["conjunction", "interjection", "particle", "affix", "abbreviation"]);
/** Of two equally likely matches, a headword ranks before a variant. */
const VARIANT_COST = 0.5;

/** A term that a word may be a form of. `key` selects the term, and `spelling` is what the word implies for it. */
export interface TermLookup extends WordForm {
  kind: TermKind;
  isInflected: boolean;
  /** Higher is less likely, on the scale of `CORRESPONDENCE_COSTS`. */
  cost: number;
}

export interface TermMatch {
  entry: EntrySummary;
  /** The headword or variant, as written. */
  matchedText: string;
  isInflected: boolean;
  /** False when the match needed folding or a sound correspondence. */
  isSpelledAsListed: boolean;
  cost: number;
}

interface TermRow extends EntrySummary {
  matchedText: string;
  kind: TermKind;
  key: string;
  sortKey: string;
}

/** Returns the matches of each word's lookups, the most likely first, in one statement. */
export async function findTerms(pack: SqlReader, lookupsByWord: TermLookup[][]): Promise<TermMatch[][]> {
  const rows = await selectTermRows(pack, lookupsByWord.flat());
  const rowsByKey = new Map(Object.entries(groupBy(rows, (row) => row.key)));
  return lookupsByWord.map((lookups) => {
    const matches: TermMatch[] = [];
    for (const lookup of lookups) {
      const termRows = rowsByKey.get(lookup.key)?.filter((row) => row.kind === lookup.kind);
      if (termRows?.length) {
        matches.push(...listMatches(lookup, termRows));
      }
    }
    return matches.sort((first, second) => first.cost - second.cost);
  });
}

async function selectTermRows(pack: SqlReader, lookups: TermLookup[]): Promise<TermRow[]> {
  if (lookups.length === 0) {
    return [];
  }
  const keysByKind: Partial<Record<TermKind, string[]>> = {};
  for (const { kind, key } of lookups) {
    (keysByKind[kind] ??= []).push(key);
  }
  return pack.getAllAsync(
    `SELECT ${RESULT_COLUMNS.zza_tr}, hit.kind, hit.key, hit.sort_key AS sortKey
     FROM json_each(?) AS keys_of_kind
     CROSS JOIN json_each(keys_of_kind.value) AS probe
     CROSS JOIN term AS hit ON hit.kind = CAST(keys_of_kind.key AS INTEGER)
       AND hit.length = length(probe.value) AND hit.key = probe.value
     CROSS JOIN entry ON entry.number = hit.entry_number`,
    [JSON.stringify(mapValues(keysByKind, (keys) => [...new Set(keys)]))],
  );
}

function listMatches({ spelling, isInflected, cost }: TermLookup, rows: TermRow[]): TermMatch[] {
  const expectedSortKey = getSpellingSortKey(spelling);
  return rows
    .filter((row) => !isInflected || !UNINFLECTED_TYPES.has(row.type))
    .map(({ id, headword, type, gender, audioId, firstSense, matchedText, sortKey }) => {
      const isSpelledAsListed = sortKey === expectedSortKey;
      const spellingCost = isSpelledAsListed ? 0 : distance(sortKey, expectedSortKey);
      return {
        entry: { id, headword, type, gender, audioId, firstSense },
        matchedText,
        isInflected,
        isSpelledAsListed,
        cost: cost + spellingCost + (matchedText === headword ? 0 : VARIANT_COST),
      };
    });
}
