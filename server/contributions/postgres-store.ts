import { hash } from "node:crypto";
import { sql } from "kysely";
import type { Contribution, ReviewStatus } from "@/core/api/contribution";
import { getLimitExpiry, getLimitWindowStart } from "@/core/api/daily-limit";
import { toLowerCaseText } from "@/core/text/alphabet";
import type { Database } from "@/server/database/database";
import { checkConnection } from "@/server/database/open-database";
import type { ContributionStore, Submission, SubmissionResult } from "./contribution-store";
import { withdrawRecordings } from "./withdraw-recordings";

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
  const { id, deviceId } = submission.contribution;
  if (await isDeviceDeleted(transaction, deviceId)) {
    return { outcome: "device_deleted" };
  }
  const storedStatus = await findStatus(transaction, id);
  if (storedStatus !== null) {
    return { outcome: "stored", status: storedStatus };
  }
  const recentRows = await transaction
    .selectFrom("contribution")
    .select("receivedAt")
    .where("deviceId", "=", deviceId)
    .where("receivedAt", ">", getLimitWindowStart(submission.receivedAt))
    .execute();
  const retryAt = getLimitExpiry(recentRows.map(({ receivedAt }) => receivedAt));
  if (retryAt !== null) {
    return { outcome: "limit_reached", retryAt };
  }
  await insertSubmission(transaction, submission);
  return { outcome: "stored", status: "sent" };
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

async function isDeviceDeleted(transaction: Database, deviceId: string): Promise<boolean> {
  const row = await transaction
    .selectFrom("deletedDevice")
    .select("deviceIdHash")
    .where("deviceIdHash", "=", hash("sha256", deviceId))
    .executeTakeFirst();
  return row !== undefined;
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
