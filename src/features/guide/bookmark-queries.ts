import { z } from "zod";
import type { SqlExecutor } from "@/src/lib/data/user-database";

export const bookmarkSchema = z.object({
  sectionId: z.string().min(1),
  title: z.string().min(1),
  addedAt: z.iso.datetime(),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;

/** Returns the bookmarks, the most recently added first. */
export function listBookmarks(database: SqlExecutor): Promise<Bookmark[]> {
  return database.getAllAsync(
    "SELECT section_id AS sectionId, title, added_at AS addedAt FROM bookmark ORDER BY added_at DESC, rowid DESC",
    [],
  );
}

/** Inserts the `bookmarks` that are not stored yet and returns their number. */
export async function addBookmarks(database: SqlExecutor, bookmarks: Bookmark[]): Promise<number> {
  const { changes } = await database.runAsync(
    `INSERT OR IGNORE INTO bookmark (section_id, title, added_at)
     SELECT value ->> 'sectionId', value ->> 'title', value ->> 'addedAt' FROM json_each(?)`,
    [JSON.stringify(bookmarks)],
  );
  return changes;
}

export async function deleteBookmark(database: SqlExecutor, sectionId: string): Promise<void> {
  await database.runAsync("DELETE FROM bookmark WHERE section_id = ?", [sectionId]);
}
