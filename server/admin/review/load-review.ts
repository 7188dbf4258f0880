import sum from "lodash/sum";
import type { ContributionKind } from "@/core/api/contribution";
import type { EntryFormState } from "@/server/admin/entries/entry-form-state";
import {
  countPendingGroups,
  listGroupMembers,
  listQueueItems,
  type PendingContribution,
  type QueueItem,
} from "@/server/contributions/review-queue";
import type { Database } from "@/server/database/database";
import type { StoredEntry } from "@/server/dictionary/dictionary-types";
import { findSimilarEntries, MAX_SIMILAR_ENTRIES, searchEntries } from "@/server/dictionary/entry-search";
import { findEntry } from "@/server/dictionary/entry-store";
import { draftEntry } from "./draft-entry";
import type { ReviewQuery } from "./review-urls";

const QUEUE_PAGE_SIZE = 10;

export interface Queue {
  groupCounts: Partial<Record<ContributionKind, number>>;
  items: QueueItem[];
  pageNumber: number;
  pageCount: number;
}

/** The contribution that is open for review. */
export interface Selection {
  contribution: PendingContribution;
  /** `contribution` and the other reports of the same missing word. */
  members: PendingContribution[];
  /** The entry that accepting changes. When null, accepting creates one. */
  target: StoredEntry | null;
  similarEntries: StoredEntry[];
  form: EntryFormState;
  omitRecording: boolean;
}

export async function loadQueue(database: Database, { kind, page }: ReviewQuery): Promise<Queue> {
  const groupCounts = await countPendingGroups(database);
  const itemCount = kind === undefined ? sum(Object.values(groupCounts)) : (groupCounts[kind] ?? 0);
  const pageCount = Math.max(1, Math.ceil(itemCount / QUEUE_PAGE_SIZE));
  // Reviewing the only item of the last page removes that page.
  const pageNumber = Math.min(page, pageCount);
  const offset = (pageNumber - 1) * QUEUE_PAGE_SIZE;
  const items = await listQueueItems(database, { kind, offset, limit: QUEUE_PAGE_SIZE });
  return { groupCounts, items, pageNumber, pageCount };
}

/** Resolves to null when the contribution is not pending. */
export async function loadSelection(
  database: Database,
  contributionId: string,
  query: ReviewQuery,
): Promise<Selection | null> {
  const members = await listGroupMembers(database, contributionId);
  const [contribution] = members;
  if (contribution === undefined) {
    return null;
  }
  const targetId = query.entry ?? contribution.entryId;
  const entry = targetId === null ? null : await findEntry(database, targetId);
  const target = entry?.isDeleted ? null : entry;
  return {
    contribution,
    members,
    target,
    similarEntries: target === null ? await findCandidates(database, contribution) : [],
    form: { values: draftEntry(contribution, target), revision: target?.revision },
    omitRecording: false,
  };
}

async function findCandidates(
  database: Database,
  { headword, headwordLanguage }: PendingContribution,
): Promise<StoredEntry[]> {
  if (headword === null) {
    return [];
  }
  if (headwordLanguage === "zza") {
    return findSimilarEntries(database, headword);
  }
  const { entries } = await searchEntries(database, { query: headword, filter: "all", pageNumber: 1 });
  return entries.slice(0, MAX_SIMILAR_ENTRIES);
}
