import { sql } from "kysely";
import sortBy from "lodash/sortBy";
import { computeAudioId } from "@/server/audio/convert-audio";
import type { Database } from "@/server/database/database";
import { saveRevisions } from "./save-revisions";

/** Returns the clip's audio id. */
export async function storeClip(database: Database, mp3Bytes: Buffer): Promise<string> {
  await storeClips(database, [{ bytes: mp3Bytes, sourceHash: null }]);
  return computeAudioId(mp3Bytes);
}

/** `sourceHash` lets a later import of the same file skip its conversion. */
export async function storeClips(
  database: Database,
  clips: { bytes: Buffer; sourceHash: string | null }[],
): Promise<void> {
  const rows = clips.map(({ bytes, sourceHash }) => ({ id: computeAudioId(bytes), bytes, sourceHash }));
  // Concurrent batches may share clips; inserting them in the same order prevents a deadlock.
  await database
    .insertInto("clip")
    .values(sortBy(rows, "id"))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function findClip(database: Database, audioId: string): Promise<Buffer | null> {
  return (await findClips(database, [audioId])).get(audioId) ?? null;
}

/** `audioIds` must not be empty. */
export async function findClips(database: Database, audioIds: string[]): Promise<Map<string, Buffer>> {
  const rows = await database.selectFrom("clip").select(["id", "bytes"]).where("id", "in", audioIds).execute();
  return new Map(rows.map(({ id, bytes }) => [id, bytes]));
}

/** Returns the ids of the clips that were imported from the files with `sourceHashes`, by source hash. */
export async function findClipIdsBySource(database: Database, sourceHashes: string[]): Promise<Map<string, string>> {
  const { rows } = await sql<{ id: string; sourceHash: string }>`
    SELECT id, source_hash FROM clip WHERE source_hash = ANY(${sourceHashes})
  `.execute(database);
  return new Map(rows.map(({ id, sourceHash }) => [sourceHash, id]));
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
