import { toLocalDate } from "@/core/dates/local-date";
import type { GameResult } from "@/core/games/game-result";
import { mergePersonalData, type PersonalData } from "@/src/features/backup/personal-data";
import type { Note, NoteTarget } from "@/src/features/notes/note-queries";
import type { Favorite } from "@/src/features/saved/favorite-queries";
import type { HistoryItem, Lookup } from "@/src/features/saved/history-queries";
import { prepareUserDatabase, type UserDatabase } from "@/src/lib/data/user-database";
import { USER_MIGRATIONS } from "@/src/lib/data/user-migrations";
import type { Services } from "@/src/lib/services/services";
import type { PickedFile } from "@/src/lib/services/sharing-service";

// As in `createEntry`, the id of an entry is its headword.

export function createFavorite(headword: string, time = new Date()): Favorite {
  return { entryId: headword, headword, addedAt: time.toISOString() };
}

export function createNote(title: string, text: string, target: Partial<NoteTarget> = {}): Note {
  return { target: { type: "entry", id: title, title, ...target }, text, updatedAt: new Date().toISOString() };
}

export function createHistoryItem(query: string, time = new Date(), lookup: Partial<Lookup> = {}): HistoryItem {
  return {
    query,
    direction: "zza_tr",
    entryId: query,
    date: toLocalDate(time),
    lookedUpAt: time.toISOString(),
    ...lookup,
  };
}

export function createPuzzleResult(id: string, score: number, time = new Date()): GameResult {
  const times = { playedAt: time.toISOString(), puzzleDate: toLocalDate(time) };
  return { id, game: "daily", score, maxScore: 6, grid: [["correct"]], entries: [], ...times };
}

/** Omitted collections of `data` are empty. */
export function createPersonalData(data: Partial<PersonalData> = {}): PersonalData {
  return { favorites: [], notes: [], history: [], bookmarks: [], gameResults: [], dailyWords: [], ...data };
}

/** Returns the text of a version 1 backup file. */
export function createBackupText(data: Partial<PersonalData>, settings: object = {}): string {
  const defaults = {
    direction: "zza_tr",
    theme: "system",
    language: "system",
    reminderOn: false,
    reminderTime: "09:00",
  };
  return JSON.stringify({
    format: "cekuye-backup",
    version: 1,
    settings: { ...defaults, ...settings },
    data: createPersonalData(data),
  });
}

export function createPickedFile(text: string): PickedFile {
  return { sizeBytes: Buffer.byteLength(text), readText: jest.fn().mockResolvedValue(text), deleteCopy: jest.fn() };
}

/** Stores `data` on `device` before the app is launched. */
export async function seedUserDatabase(device: Services, data: Partial<PersonalData>): Promise<UserDatabase> {
  const database = await prepareUserDatabase(await device.databases.openUserDatabase(), USER_MIGRATIONS);
  await mergePersonalData(database, createPersonalData(data));
  return database;
}
