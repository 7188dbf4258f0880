import { z } from "zod";
import { gameResultSchema } from "@/core/games/game-result";
import { addDailyWords, dailyWordSchema, listDailyWords } from "@/src/features/daily-word/daily-word-queries";
import { insertGameResults, listGameResults } from "@/src/features/games/results/result-queries";
import { addBookmarks, bookmarkSchema, listBookmarks } from "@/src/features/guide/bookmark-queries";
import { listNotes, mergeNotes, noteSchema } from "@/src/features/notes/note-queries";
import { addFavorites, favoriteSchema, listFavorites } from "@/src/features/saved/favorite-queries";
import { historyItemSchema, listHistoryItems, mergeHistoryItems } from "@/src/features/saved/history-queries";
import type { Page } from "@/src/lib/data/page";
import type { UserDatabase } from "@/src/lib/data/user-database";

// SQLite reads a negative limit as no limit.
const ALL_ROWS: Page = { limit: -1, offset: 0 };

/** The user tables that move to another phone. Contributions do not, because they belong to the `deviceId`. */
export const personalDataSchema = z.object({
  favorites: z.array(favoriteSchema),
  notes: z.array(noteSchema),
  history: z.array(historyItemSchema),
  bookmarks: z.array(bookmarkSchema),
  gameResults: z.array(gameResultSchema),
  dailyWords: z.array(dailyWordSchema),
});

export type PersonalData = z.infer<typeof personalDataSchema>;
export type AddedCounts = Record<keyof PersonalData, number>;

export function readPersonalData(database: UserDatabase): Promise<PersonalData> {
  return database.runTransaction(async (transaction) => ({
    favorites: await listFavorites(transaction, ALL_ROWS),
    notes: await listNotes(transaction, ALL_ROWS),
    history: await listHistoryItems(transaction, ALL_ROWS),
    bookmarks: await listBookmarks(transaction),
    gameResults: await listGameResults(transaction),
    dailyWords: await listDailyWords(transaction, ALL_ROWS),
  }));
}

/** Adds all of `data` or, on failure, none of it. Nothing is deleted, and a second call with `data` adds nothing. */
export function mergePersonalData(database: UserDatabase, data: PersonalData): Promise<AddedCounts> {
  return database.runTransaction(async (transaction) => ({
    favorites: await addFavorites(transaction, data.favorites),
    notes: await mergeNotes(transaction, data.notes),
    history: await mergeHistoryItems(transaction, data.history),
    bookmarks: await addBookmarks(transaction, data.bookmarks),
    gameResults: await insertGameResults(transaction, data.gameResults),
    dailyWords: await addDailyWords(transaction, data.dailyWords),
  }));
}
