import path from "node:path";
import type { CalendarContent } from "@/core/calendar/calendar-content";
import type { GuideSection } from "@/core/guide/guide-section";
import type { VerbStem } from "@/core/search/verb-stem";
import { readBlockedWords } from "./read-blocked-words";
import { readCalendar } from "./read-calendar";
import { readGuide } from "./read-guide";
import { readVerbStems } from "./read-verb-stems";

export const CONTENT_DIRECTORY = path.join(__dirname, "../../content");

/** Everything in a pack that is neither the lexicon nor derived from it. */
export interface ReferenceContent {
  guide: GuideSection[];
  /** Null when an installation has not loaded a calendar. */
  calendar: CalendarContent | null;
  verbStems: VerbStem[];
  blockedWords: string[];
}

export async function readReferenceContent(): Promise<ReferenceContent & { calendar: CalendarContent }> {
  return {
    guide: await readGuide(path.join(CONTENT_DIRECTORY, "guide")),
    calendar: await readCalendar(path.join(CONTENT_DIRECTORY, "calendar.json")),
    verbStems: await readVerbStems(path.join(CONTENT_DIRECTORY, "verb-stems.csv")),
    blockedWords: await readBlockedWords(path.join(CONTENT_DIRECTORY, "blocked-words.txt")),
  };
}
