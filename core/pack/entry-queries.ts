import type { Entry, EntrySummary } from "@/core/lexicon/entry";
import type { SqlReader } from "@/core/sql-database";

/** The select list that maps a row of table `entry` to an `EntrySummary`. */
export const ENTRY_SUMMARY_COLUMNS = `
  entry.id, entry.headword, entry.type, entry.gender, entry.audio_id AS audioId,
  (SELECT turkish FROM sense WHERE entry_number = entry.number AND position = 0) AS firstSense`;

interface SourceUsage {
  name: string;
  entryCount: number;
}

export async function getEntry(pack: SqlReader, entryId: string): Promise<Entry | null> {
  const row = await pack.getFirstAsync<{ json: string }>(
    `SELECT json_object(
       'id', id, 'headword', headword, 'type', type, 'gender', gender, 'audioId', audio_id,
       'variants', json(variants_json),
       'tags', json(tags_json),
       'senses', (SELECT json_group_array(turkish ORDER BY position) FROM sense WHERE entry_number = number),
       'examples', (
         SELECT json_group_array(json_object('zazaki', zazaki, 'turkish', turkish, 'source', source.name) ORDER BY position)
         FROM example LEFT JOIN source ON source.id = source_id WHERE entry_number = number),
       'sources', (
         SELECT json_group_array(source.name ORDER BY item.key)
         FROM json_each(source_ids_json) AS item JOIN source ON source.id = item.value)
     ) AS json FROM entry WHERE id = ?`,
    [entryId],
  );
  return row === null ? null : (JSON.parse(row.json) as Entry);
}

/** Returns the summaries by id. An id that the pack does not contain is absent from the map. */
export async function getEntrySummaries(pack: SqlReader, entryIds: string[]): Promise<Map<string, EntrySummary>> {
  const summaries = await pack.getAllAsync<EntrySummary>(
    `SELECT ${ENTRY_SUMMARY_COLUMNS} FROM entry WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entryIds)],
  );
  return new Map(summaries.map((summary) => [summary.id, summary]));
}

/** Returns the pack's sources, the most cited first. */
export function listSources(pack: SqlReader): Promise<SourceUsage[]> {
  return pack.getAllAsync("SELECT name, entry_count AS entryCount FROM source ORDER BY entry_count DESC, id", []);
}
