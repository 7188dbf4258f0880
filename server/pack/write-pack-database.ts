import type { Database } from "better-sqlite3";
import sortBy from "lodash/sortBy";
import type { LocalDate } from "@/core/dates/local-date";
import type { LexiconEntry } from "@/core/lexicon/entry";
import { PACK_INFO_SCHEMA } from "@/core/pack/pack-info";
import type { ScheduleDay } from "@/core/schedule/schedule-day";
import { getSortKey } from "@/core/text/alphabet";
import type { ReferenceContent } from "@/server/content/read-reference-content";
import { writeCalendarTables } from "./write-calendar-tables";
import { writeEntryTables } from "./write-entry-tables";
import { writeGameTables } from "./write-game-tables";
import { writeGuideTables } from "./write-guide-tables";
import { writeSearchIndex } from "./write-search-index";

export interface PackContent extends ReferenceContent {
  version: number;
  publishedAt: LocalDate;
  entries: LexiconEntry[];
  previousSchedule: ScheduleDay[];
}

/** Writes every table of a content pack into the empty `database`. */
export function writePackDatabase(database: Database, content: PackContent): void {
  const sortedEntries = sortBy(content.entries, [(entry): string => getSortKey(entry.headword), "id"]);
  const audioCount = sortedEntries.filter((entry) => entry.audioId !== null).length;

  database.transaction(() => {
    database.exec(PACK_INFO_SCHEMA);
    database
      .prepare("INSERT INTO pack_info VALUES (?, ?, ?, ?)")
      .run(content.version, content.publishedAt, sortedEntries.length, audioCount);
    writeEntryTables(database, sortedEntries);
    writeSearchIndex(database, sortedEntries, content.verbStems);
    writeGameTables(database, sortedEntries, content);
    writeGuideTables(database, content.guide);
    writeCalendarTables(database, content.calendar, content.publishedAt);
  })();
  database.exec("VACUUM");
}
