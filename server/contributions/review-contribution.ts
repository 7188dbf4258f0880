import type { EntryFields } from "@/core/lexicon/entry-fields";
import type { Database } from "@/server/database/database";
import { storeClip } from "@/server/dictionary/clip-store";
import { createEntry, updateEntry } from "@/server/dictionary/entry-store";
import { selectPendingGroup } from "./review-queue";

interface DictionaryChange {
  /** The entry to update, with the revision that the editor saw. Null creates an entry. */
  target: { id: string; revision: number } | null;
  fields: EntryFields;
  /** The contribution's recording as mp3. Null keeps the entry's clip. */
  clipBytes: Buffer | null;
}

interface Review {
  contributionId: string;
  editorName: string;
  status: "accepted" | "rejected";
  change?: DictionaryChange;
}

/** Only `reviewed` writes anything. `not_pending`: another editor or a deletion request came first. */
export type ReviewResult = "reviewed" | "not_pending" | "entry_conflict";

/** Rolls the transaction back, so that no clip is kept for a contribution that was not accepted. */
class EntryConflictError extends Error {}

/** Sets the status of a contribution and the rest of its group, and applies `review.change`, in one transaction. */
export async function reviewContribution(database: Database, review: Review): Promise<ReviewResult> {
  try {
    return await database.transaction().execute((transaction) => saveReview(transaction, review));
  } catch (error) {
    if (error instanceof EntryConflictError) {
      return "entry_conflict";
    }
    throw error;
  }
}

async function saveReview(transaction: Database, review: Review): Promise<ReviewResult> {
  const { contributionId, editorName, status, change } = review;
  const members = await selectPendingGroup(transaction, contributionId)
    .select("id")
    .orderBy("id")
    .forUpdate()
    .execute();
  const memberIds = members.map(({ id }) => id);
  if (!memberIds.includes(contributionId)) {
    return "not_pending";
  }
  const acceptedAudioId = change === undefined ? null : await applyChange(transaction, change, editorName);
  await transaction
    .updateTable("contribution")
    .set({ status, acceptedAudioId, reviewedBy: editorName, reviewedAt: new Date() })
    .where("id", "in", memberIds)
    .execute();
  await transaction.deleteFrom("pendingRecording").where("contributionId", "=", contributionId).execute();
  return "reviewed";
}

/** Resolves to the id of the stored clip, or null when `change` has none. */
async function applyChange(
  transaction: Database,
  change: DictionaryChange,
  editorName: string,
): Promise<string | null> {
  const { target, fields, clipBytes } = change;
  const audioId = clipBytes === null ? null : await storeClip(transaction, clipBytes);
  if (target === null) {
    await createEntry(transaction, { ...fields, audioId }, editorName);
    return audioId;
  }
  const result = await updateEntry(transaction, target, audioId === null ? fields : { ...fields, audioId }, editorName);
  if (result === "conflict") {
    throw new EntryConflictError(`Entry has changed: id=${target.id}, expectedRevision=${target.revision}`);
  }
  return audioId;
}
