import type { CalendarNames, SpecialDay } from "@/core/calendar/calendar-content";
import type { GuideSection } from "@/core/guide/guide-section";
import type { LexiconEntry } from "@/core/lexicon/entry";
import type { EntryFields } from "@/core/lexicon/entry-fields";

export interface StoredEntry extends LexiconEntry {
  revision: number;
  isDeleted: boolean;
  /** Null when a deletion request withdrew the entry's clip. */
  updatedBy: string | null;
  updatedAt: Date;
}

export type EntryAction = "create" | "update" | "delete" | "restore" | "import" | "undo_import" | "withdraw_audio";

/** The columns that describe an entry at one revision. */
export interface EntryState {
  id: string;
  revision: number;
  fields: EntryFields;
  audioId: string | null;
  isDeleted: boolean;
  sortKey: string;
  /** The normalized headword and variants, each between `|` characters. */
  spellingKeys: string;
  /** The normalized Turkish equivalents, each between `|` characters. */
  senseKeys: string;
}

export interface DocumentContents {
  guide_section: GuideSection;
  special_day: SpecialDay;
  calendar_names: CalendarNames;
}

export type DocumentKind = keyof DocumentContents;

export const CHANGE_TYPES = ["added", "changed", "deleted"] as const;
export type ChangeType = (typeof CHANGE_TYPES)[number];
export type ChangeCounts = Record<ChangeType, number>;
