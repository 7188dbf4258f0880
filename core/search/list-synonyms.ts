import type { Entry, EntrySummary } from "@/core/lexicon/entry";
import { ENTRY_SUMMARY_COLUMNS } from "@/core/pack/entry-queries";
import type { SqlReader } from "@/core/sql-database";
import { getSortKey } from "@/core/text/alphabet";
import { normalizeText } from "@/core/text/normalize-text";
import { splitEquivalents } from "@/core/text/split-equivalents";
import { TERM_KINDS } from "./search-schema";

const MAX_SYNONYM_COUNT = 12;

/**
 * Returns other entries that have one of the Turkish equivalents of `entry`, those that share the most first.
 * Spellings must agree (su is not şu), and a verb is no synonym of a noun (ekmek is "to sow" and "bread").
 */
export function listSynonyms(pack: SqlReader, entry: Pick<Entry, "id" | "type" | "senses">): Promise<EntrySummary[]> {
  const equivalents = entry.senses.flatMap(splitEquivalents).map((text) => [normalizeText(text), getSortKey(text)]);
  return pack.getAllAsync(
    `SELECT ${ENTRY_SUMMARY_COLUMNS}
     FROM json_each(?) AS equivalent
     CROSS JOIN term ON kind = ${TERM_KINDS.equivalent} AND length = length(equivalent.value ->> 0)
       AND term.key = equivalent.value ->> 0 AND sort_key = equivalent.value ->> 1
     CROSS JOIN entry ON entry.number = term.entry_number
     WHERE entry.id <> ? AND (entry.type, ?) NOT IN (VALUES ('noun', 'verb'), ('verb', 'noun'))
     GROUP BY entry.number
     ORDER BY count(*) DESC, min(equivalent.key), entry.number LIMIT ${MAX_SYNONYM_COUNT}`,
    [JSON.stringify(equivalents), entry.id, entry.type],
  );
}
