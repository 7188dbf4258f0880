import type { EntrySummary } from "@/core/lexicon/entry";
import { getEntrySummaries } from "@/core/pack/entry-queries";
import { type PackStore, readPack } from "@/src/lib/data/pack-store";

/** `entry` is null when the row has no `entryId` or the installed pack lacks that entry. */
export type WithEntry<Row> = Row & { entry: EntrySummary | null };

export async function attachEntries<Row extends { entryId: string | null }>(
  packStore: PackStore,
  rows: Row[],
): Promise<WithEntry<Row>[]> {
  const entryIds = rows.flatMap((row) => row.entryId ?? []);
  const entries = await readPack(packStore, (pack) => getEntrySummaries(pack, entryIds));
  return rows.map((row) => ({ ...row, entry: row.entryId === null ? null : (entries.get(row.entryId) ?? null) }));
}
