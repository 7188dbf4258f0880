import { z } from "zod";
import type { Page } from "@/src/lib/data/page";
import type { SqlExecutor } from "@/src/lib/data/user-database";

export const favoriteSchema = z.object({
  entryId: z.string().min(1),
  headword: z.string().min(1),
  addedAt: z.iso.datetime(),
});

export type Favorite = z.infer<typeof favoriteSchema>;

export async function checkFavorite(database: SqlExecutor, entryId: string): Promise<boolean> {
  return (await database.getFirstAsync("SELECT 1 FROM favorite WHERE entry_id = ?", [entryId])) !== null;
}

/** Returns one page of favorites, the most recently added first. */
export function listFavorites(database: SqlExecutor, { limit, offset }: Page): Promise<Favorite[]> {
  return database.getAllAsync(
    `SELECT entry_id AS entryId, headword, added_at AS addedAt
     FROM favorite ORDER BY added_at DESC, rowid DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

/** Inserts the `favorites` that are not stored yet and returns their number. */
export async function addFavorites(database: SqlExecutor, favorites: Favorite[]): Promise<number> {
  const { changes } = await database.runAsync(
    `INSERT OR IGNORE INTO favorite (entry_id, headword, added_at)
     SELECT value ->> 'entryId', value ->> 'headword', value ->> 'addedAt' FROM json_each(?)`,
    [JSON.stringify(favorites)],
  );
  return changes;
}

export async function deleteFavorite(database: SqlExecutor, entryId: string): Promise<void> {
  await database.runAsync("DELETE FROM favorite WHERE entry_id = ?", [entryId]);
}
