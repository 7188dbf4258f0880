import { type RawBuilder, sql } from "kysely";
import type { Database } from "@/server/database/database";
import type { EntryAction } from "./dictionary-types";
import { STATE_COLUMNS } from "./entry-state";

/**
 * The only writer of entries and their history. `states` is a table expression with `STATE_COLUMNS`.
 * A state is saved if its id is new or it directly follows the stored revision. Returns the number saved.
 */
export async function saveRevisions(
  database: Database,
  states: RawBuilder<unknown>,
  action: EntryAction,
  editorName: string | null,
): Promise<number> {
  const { numAffectedRows } = await sql`
    WITH saved AS (
      INSERT INTO entry (${STATE_COLUMNS}, updated_by)
      SELECT ${STATE_COLUMNS}, ${editorName} FROM ${states} AS state
      ON CONFLICT (id) DO UPDATE SET
        revision = excluded.revision, fields = excluded.fields, audio_id = excluded.audio_id,
        is_deleted = excluded.is_deleted, sort_key = excluded.sort_key, spelling_keys = excluded.spelling_keys,
        sense_keys = excluded.sense_keys, updated_by = excluded.updated_by, updated_at = excluded.updated_at
      WHERE entry.revision + 1 = excluded.revision
      RETURNING *
    )
    INSERT INTO entry_revision (${STATE_COLUMNS}, updated_by, action)
    SELECT ${STATE_COLUMNS}, updated_by, ${action} FROM saved
  `.execute(database);
  return Number(numAffectedRows);
}

/** Makes other writers of entries wait until `transaction` ends. Two bulk updates could otherwise deadlock. */
export async function lockEntries(transaction: Database): Promise<void> {
  await sql`LOCK TABLE entry IN EXCLUSIVE MODE`.execute(transaction);
}
