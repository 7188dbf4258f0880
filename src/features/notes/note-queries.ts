import { z } from "zod";
import type { Page } from "@/src/lib/data/page";
import type { SqlExecutor } from "@/src/lib/data/user-database";

export const noteTargetTypeSchema = z.enum(["entry", "guideSection"]);

// `text` has no maximum length here, because merging two notes can exceed the editor's limit.
export const noteSchema = z.object({
  target: z.object({ type: noteTargetTypeSchema, id: z.string().min(1), title: z.string().min(1) }),
  text: z.string().min(1),
  updatedAt: z.iso.datetime(),
});

export type Note = z.infer<typeof noteSchema>;
export type NoteTarget = Note["target"];
export type NoteKey = Pick<NoteTarget, "type" | "id">;

type NoteRow = NoteTarget & Omit<Note, "target">;

const SELECT_NOTES =
  "SELECT target_type AS type, target_id AS id, target_title AS title, text, updated_at AS updatedAt FROM note";

export function formatNoteKey({ type, id }: NoteKey): string {
  return `${type}:${id}`;
}

export async function getNote(database: SqlExecutor, { type, id }: NoteKey): Promise<Note | null> {
  const sql = `${SELECT_NOTES} WHERE target_type = ? AND target_id = ?`;
  const row = await database.getFirstAsync<NoteRow>(sql, [type, id]);
  return row === null ? null : toNote(row);
}

/** Returns one page of notes, the most recently edited first. */
export async function listNotes(database: SqlExecutor, { limit, offset }: Page): Promise<Note[]> {
  const sql = `${SELECT_NOTES} ORDER BY updated_at DESC, rowid DESC LIMIT ? OFFSET ?`;
  return (await database.getAllAsync<NoteRow>(sql, [limit, offset])).map(toNote);
}

/** Replaces the note of `target`. A blank `text` deletes it. */
export async function saveNote(database: SqlExecutor, { target, text, updatedAt }: Note): Promise<void> {
  if (text.trim() === "") {
    return deleteNote(database, target);
  }
  await database.runAsync(
    "REPLACE INTO note (target_type, target_id, target_title, text, updated_at) VALUES (?, ?, ?, ?, ?)",
    [target.type, target.id, target.title, text, updatedAt],
  );
}

/**
 * Adds `notes` without discarding any text, and returns the number of notes that changed. When a target already has a
 * note, the added text follows the stored one, unless one of them contains the other as whole lines.
 */
export async function mergeNotes(database: SqlExecutor, notes: Note[]): Promise<number> {
  const { changes } = await database.runAsync(
    `INSERT INTO note (target_type, target_id, target_title, text, updated_at)
     SELECT value ->> '$.target.type', value ->> '$.target.id', value ->> '$.target.title', value ->> 'text',
            value ->> 'updatedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       text = iif(${buildContainsLinesSql("excluded.text", "text")}, excluded.text, text || '\n\n' || excluded.text),
       updated_at = max(updated_at, excluded.updated_at)
     WHERE NOT ${buildContainsLinesSql("text", "excluded.text")}`,
    [JSON.stringify(notes)],
  );
  return changes;
}

export async function deleteNote(database: SqlExecutor, { type, id }: NoteKey): Promise<void> {
  await database.runAsync("DELETE FROM note WHERE target_type = ? AND target_id = ?", [type, id]);
}

function toNote({ type, id, title, text, updatedAt }: NoteRow): Note {
  return { target: { type, id, title }, text, updatedAt };
}

function buildContainsLinesSql(outerColumn: string, innerColumn: string): string {
  return `instr('\n' || ${outerColumn} || '\n', '\n' || ${innerColumn} || '\n')`;
}
