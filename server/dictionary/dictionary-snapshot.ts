import { sql } from "kysely";
import type { Database } from "@/server/database/database";
import type { PackContent } from "@/server/pack/write-pack-database";
import type { ChangeCounts } from "./dictionary-types";
import { loadAllEntries } from "./entry-snapshot";
import { readGuideAndCalendar } from "./reference-documents";
import { lockEntries } from "./save-revisions";
import { countChangesByType } from "./unpublished-changes";

interface ChangedHash {
  kind: string;
  id: string;
  hash: string | null;
}

interface DictionarySnapshot {
  content: Pick<PackContent, "entries" | "guide" | "calendar">;
  changeCounts: ChangeCounts;
  changedHashes: ChangedHash[];
}

/** Reads the whole dictionary as of one moment, while editors keep working. */
export function loadDictionarySnapshot(database: Database): Promise<DictionarySnapshot> {
  return database.transaction().setIsolationLevel("repeatable read").execute(readSnapshot);
}

async function readSnapshot(transaction: Database): Promise<DictionarySnapshot> {
  const entries = (await loadAllEntries(transaction)).filter(({ isDeleted }) => !isDeleted).map(({ entry }) => entry);
  const { rows: changedHashes } = await sql<ChangedHash>`
    SELECT 'entry' AS kind, id, content_hash AS hash FROM entry WHERE content_hash IS DISTINCT FROM published_hash
    UNION ALL
    SELECT kind, id, content_hash FROM document WHERE content_hash IS DISTINCT FROM published_hash
  `.execute(transaction);
  return {
    content: { entries, ...(await readGuideAndCalendar(transaction)) },
    changeCounts: await countChangesByType(transaction),
    changedHashes,
  };
}

/** Records the snapshot's content as published. An edit made since the snapshot stays unpublished. */
export async function markPublished(transaction: Database, changedHashes: ChangedHash[]): Promise<void> {
  await lockEntries(transaction);
  await sql`
    WITH change AS (
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(changedHashes)}) AS change (kind text, id text, hash text)
    ), updated_documents AS (
      UPDATE document SET published_hash = hash FROM change WHERE change.kind = document.kind AND change.id = document.id
    )
    UPDATE entry SET published_hash = hash FROM change WHERE change.kind = 'entry' AND change.id = entry.id
  `.execute(transaction);
}
