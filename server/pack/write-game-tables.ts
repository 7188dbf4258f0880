import { hash } from "node:crypto";
import type { Database } from "better-sqlite3";
import sortBy from "lodash/sortBy";
import type { LocalDate } from "@/core/dates/local-date";
import { GAME_SCHEMA } from "@/core/games/game-schema";
import type { LexiconEntry } from "@/core/lexicon/entry";
import { SCHEDULE_SCHEMA, type ScheduleDay } from "@/core/schedule/schedule-day";
import { extendSchedule } from "./games/extend-schedule";
import { type EligibleWord, listEligibleWords, listKeySequences } from "./games/list-eligible-words";

interface GameTableOptions {
  publishedAt: LocalDate;
  blockedWords: string[];
  previousSchedule: ScheduleDay[];
}

/** Writes the words that games may use and the schedule. Equal arguments give equal tables. */
export function writeGameTables(database: Database, sortedEntries: LexiconEntry[], options: GameTableOptions): void {
  const shuffledWords = sortBy(listEligibleWords(sortedEntries, options.blockedWords), getShuffleKey);

  database.exec(GAME_SCHEMA);
  const homographGroups = writeHomographGroups(database, sortedEntries, shuffledWords);
  const insertWord = database.prepare("INSERT INTO game_word VALUES (?, ?, ?, ?)");
  for (const [position, { entryNumber, entry, keySequence }] of shuffledWords.entries()) {
    insertWord.run(position, entryNumber, entry.type, homographGroups.get(keySequence) ?? null);
  }
  writeSchedule(database, extendSchedule(options.previousSchedule, shuffledWords, options.publishedAt));
}

function getShuffleKey({ entry }: EligibleWord): number {
  return Number.parseInt(hash("sha1", entry.id).slice(0, 7), 16);
}

/** Writes a group for each spelling of `words` that several entries have. Returns the group ids by key sequence. */
function writeHomographGroups(
  database: Database,
  sortedEntries: LexiconEntry[],
  words: EligibleWord[],
): Map<string, number> {
  const entryNumbersBySequence = new Map<string, number[]>(words.map((word) => [word.keySequence, []]));
  for (const [entryNumber, entry] of sortedEntries.entries()) {
    for (const keySequence of new Set(listKeySequences(entry))) {
      entryNumbersBySequence.get(keySequence)?.push(entryNumber);
    }
  }

  const groups = [...entryNumbersBySequence].filter(([, entryNumbers]) => entryNumbers.length > 1);
  const insertHomograph = database.prepare("INSERT INTO game_homograph VALUES (?, ?)");
  for (const [groupId, [, entryNumbers]] of groups.entries()) {
    for (const entryNumber of entryNumbers) {
      insertHomograph.run(groupId, entryNumber);
    }
  }
  return new Map(groups.map(([keySequence], groupId) => [keySequence, groupId]));
}

function writeSchedule(database: Database, schedule: ScheduleDay[]): void {
  database.exec(SCHEDULE_SCHEMA);
  const insertDay = database.prepare("INSERT INTO schedule VALUES (?, ?, ?, ?)");
  for (const [dayIndex, { date, dailyWordEntryId, puzzleEntryId }] of schedule.entries()) {
    insertDay.run(dayIndex, date, dailyWordEntryId, puzzleEntryId);
  }
}
