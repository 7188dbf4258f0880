import { sql } from "kysely";
import { computeAudioId } from "@/server/audio/convert-audio";
import type { Database } from "@/server/database/database";
import { saveRevisions } from "./save-revisions";

/** Returns the clip's audio id. `sourceHash` lets a later import of the same file skip its conversion. */
export async function storeClip(
  database: Database,
  mp3Bytes: Buffer,
  sourceHash: string | null = null,
): Promise<string> {
  const id = computeAudioId(mp3Bytes);
  await database
    .insertInto("clip")
    .values({ id, bytes: mp3Bytes, sourceHash })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return id;
}

export async function findClip(database: Database, audioId: string): Promise<Buffer | null> {
  const row = await database.selectFrom("clip").select("bytes").where("id", "=", audioId).executeTakeFirst();
  return row?.bytes ?? null;
}

/** Returns the id of the clip converted from a file, and protects it from `deleteUnusedClips` for another day. */
export async function reuseClip(database: Database, sourceHash: string): Promise<string | null> {
  const row = await database
    .updateTable("clip")
    .set({ storedAt: sql`now()` })
    .where("sourceHash", "=", sourceHash)
    .returning("id")
    .executeTakeFirst();
  return row?.id ?? null;
}

/** Returns the ids without a clip. The row lock makes it wait for a withdrawal that has not committed yet. */
export async function listMissingClipIds(database: Database, audioIds: string[]): Promise<string[]> {
  const rows = await database
    .selectFrom("clip")
    .select("id")
    .where(sql<boolean>`id = ANY(${audioIds})`)
    .forKeyShare()
    .execute();
  const storedIds = new Set(rows.map((row) => row.id));
  return audioIds.filter((audioId) => !storedIds.has(audioId));
}

/** Deletes a clip and removes it from every entry and revision, so that no restore or undo brings it back. */
export async function withdrawClip(transaction: Database, audioId: string): Promise<void> {
  const states = sql`(
    SELECT id, revision + 1 AS revision, fields, NULL AS audio_id, is_deleted, sort_key, spelling_keys, sense_keys
    FROM entry WHERE audio_id = ${audioId}
  )`;
  await saveRevisions(transaction, states, "withdraw_audio", null);
  await transaction.deleteFrom("clip").where("id", "=", audioId).execute();
}

/** Deletes the clips that discarded imports left behind. Recent ones may belong to an import that is converting. */
export async function deleteUnusedClips(database: Database): Promise<void> {
  await sql`
    DELETE FROM clip
    WHERE stored_at < now() - interval '1 day'
      AND NOT EXISTS (SELECT FROM entry_revision WHERE audio_id = clip.id)
      AND NOT EXISTS (SELECT FROM import_item WHERE audio_id = clip.id)
  `.execute(database);
}
