import type { Entry, EntrySummary, WordType } from "@/core/lexicon/entry";
import { ENTRY_SUMMARY_COLUMNS } from "@/core/pack/entry-queries";
import type { SqlReader } from "@/core/sql-database";
import { getSortKey } from "@/core/text/alphabet";
import { normalizeText } from "@/core/text/normalize-text";
import { splitEquivalents } from "@/core/text/split-equivalents";
import { TERM_KINDS } from "./search-schema";

const MAX_CANDIDATE_COUNT = 60;
const MAX_SYNONYM_COUNT = 12;
/** Turkish spells some nouns like verbs: ekmek is "bread" and "to sow". */
const CONFLICTING_TYPES: Partial<Record<WordType, WordType>> = { noun: "verb", verb: "noun" };

/** Returns other entries that have one of the Turkish equivalents of `entry`, those that share the most first. */
export async function listSynonyms(
  pack: SqlReader,
  entry: Pick<Entry, "id" | "type" | "senses">,
): Promise<EntrySummary[]> {
  const candidates = await findEntriesByMeaning(pack, entry.senses);
  return candidates
    .filter(({ id, type }) => id !== entry.id && type !== CONFLICTING_TYPES[entry.type])
    .slice(0, MAX_SYNONYM_COUNT);
}

/** Returns the entries that have an equivalent of `senses` in the same spelling: su does not match şu. */
export function findEntriesByMeaning(pack: SqlReader, senses: string[]): Promise<EntrySummary[]> {
  const equivalents = senses.flatMap(splitEquivalents).map((text) => [normalizeText(text), getSortKey(text)]);
  return pack.getAllAsync(
    `SELECT ${ENTRY_SUMMARY_COLUMNS}
     FROM (
       SELECT count(*) AS shared_count, min(equivalent.key) AS first_index, entry_number
       FROM json_each(?) AS equivalent
       CROSS JOIN term ON kind = ${TERM_KINDS.equivalent} AND length = length(equivalent.value ->> 0)
         AND term.key = equivalent.value ->> 0 AND sort_key = equivalent.value ->> 1
       GROUP BY entry_number ORDER BY shared_count DESC, first_index, entry_number LIMIT ${MAX_CANDIDATE_COUNT}
     ) AS hit
     CROSS JOIN entry ON entry.number = hit.entry_number
     ORDER BY hit.shared_count DESC, hit.first_index, hit.entry_number`,
    [JSON.stringify(equivalents)],
  );
}
