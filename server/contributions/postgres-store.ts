import { hash } from "node:crypto";
import { sql } from "kysely";
import type { Contribution, ReviewStatus } from "@/core/api/contribution";
import { getLimitExpiry, getLimitWindowStart } from "@/core/api/daily-limit";
import { toLowerCaseText } from "@/core/text/alphabet";
import type { Database } from "@/server/database/database";
import { checkConnection } from "@/server/database/open-database";
import type { ContributionStore, Submission, SubmissionResult } from "./contribution-store";
import { withdrawRecordings } from "./withdraw-recordings";

interface SubmissionState {
  isDeviceDeleted: boolean;
  /** Null unless the submission is a repeat. */
  storedStatus: ReviewStatus | null;
  timesInWindow: Date[];
}

export function createPostgresStore(database: Database, releaseDirectory: string): ContributionStore {
  return {
    addSubmission: (submission) =>
      runWithDeviceLock(database, submission.contribution.deviceId, (transaction) =>
        addSubmission(transaction, submission),
      ),
    findStatus: (contributionId) => findStatus(database, contributionId),
    deleteDeviceData: (deviceId) =>
      runWithDeviceLock(database, deviceId, (transaction) => deleteDeviceData(transaction, deviceId, releaseDirectory)),
    checkHealth: () => checkConnection(database),
  };
}

/** Serializes a device's transactions across server processes, which makes its daily limit and deletion exact. */
function runWithDeviceLock<Result>(
  database: Database,
  deviceId: string,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(current_schema() || ${deviceId}, 0))`.execute(transaction);
    return operation(transaction);
  });
}

async function addSubmission(transaction: Database, submission: Submission): Promise<SubmissionResult> {
  const { isDeviceDeleted, storedStatus, timesInWindow } = await readSubmissionState(transaction, submission);
  if (isDeviceDeleted) {
    return { outcome: "device_deleted" };
  }
  if (storedStatus !== null) {
    return { outcome: "stored", status: storedStatus };
  }
  const retryAt = getLimitExpiry(timesInWindow);
  if (retryAt !== null) {
    return { outcome: "limit_reached", retryAt };
  }
  await insertSubmission(transaction, submission);
  return { outcome: "stored", status: "sent" };
}

/** Uses one statement, because round trips to the database are the largest cost of a submission. */
function readSubmissionState(
  transaction: Database,
  { contribution, receivedAt }: Submission,
): Promise<SubmissionState> {
  const { id, deviceId } = contribution;
  const isDeviceDeleted = sql<boolean>`EXISTS (
    SELECT FROM deleted_device WHERE device_id_hash = ${hash("sha256", deviceId)}
  )`;
  const storedStatus = sql<ReviewStatus | null>`(SELECT status FROM contribution WHERE id = ${id})`;
  const timesInWindow = sql<Date[]>`ARRAY(
    SELECT received_at FROM contribution
    WHERE device_id = ${deviceId} AND received_at > ${getLimitWindowStart(receivedAt)}
  )`;
  return transaction
    .selectNoFrom([
      isDeviceDeleted.as("isDeviceDeleted"),
      storedStatus.as("storedStatus"),
      timesInWindow.as("timesInWindow"),
    ])
    .executeTakeFirstOrThrow();
}

async function insertSubmission(
  transaction: Database,
  { contribution, recording, receivedAt }: Submission,
): Promise<void> {
  const groupKey = recording === null ? getGroupKey(contribution) : contribution.id;
  await transaction
    .insertInto("contribution")
    .values({ ...contribution, groupKey, receivedAt })
    .execute();
  if (recording !== null) {
    await transaction
      .insertInto("pendingRecording")
      .values({ ...recording, contributionId: contribution.id })
      .execute();
  }
}

/** Reports of one missing word share a key. Diacritics are kept, because `des` and `dês` are different words. */
function getGroupKey({ id, kind, headword, headwordLanguage }: Contribution): string {
  return kind === "missing" ? `${headwordLanguage}:${toLowerCaseText(headword)}` : id;
}

async function findStatus(database: Database, contributionId: string): Promise<ReviewStatus | null> {
  const row = await database
    .selectFrom("contribution")
    .select("status")
    .where("id", "=", contributionId)
    .executeTakeFirst();
  return row?.status ?? null;
}

async function deleteDeviceData(transaction: Database, deviceId: string, releaseDirectory: string): Promise<number> {
  await transaction
    .insertInto("deletedDevice")
    .values({ deviceIdHash: hash("sha256", deviceId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const deletedRows = await transaction
    .deleteFrom("contribution")
    .where("deviceId", "=", deviceId)
    .returning("acceptedAudioId")
    .execute();
  const audioIds = deletedRows.flatMap(({ acceptedAudioId }) => acceptedAudioId ?? []);
  await withdrawRecordings(transaction, audioIds, releaseDirectory);
  return deletedRows.length;
}
