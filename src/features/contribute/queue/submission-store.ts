import { type ContributionFields, DAILY_CONTRIBUTION_LIMIT } from "@/core/api/contribution";
import { getLimitExpiry, getLimitWindowStart } from "@/core/api/daily-limit";
import type { SqlExecutor } from "@/src/lib/data/user-database";
import type { DeliveryState, Submission } from "./submission";

export const SUBMISSION_PAGE_SIZE = 50;

const COLUMNS = "id, fieldsJson, recordingPath, createdAt, status, attemptCount, nextAttemptAt, failureCode";

type SubmissionRow = Omit<Submission, "fields"> & { fieldsJson: string };

/** Does nothing when the id is already stored. */
export async function insertSubmission(database: SqlExecutor, submission: Submission): Promise<void> {
  const { id, fields, recordingPath, createdAt, status, attemptCount, nextAttemptAt, failureCode } = submission;
  const values = [
    id,
    JSON.stringify(fields),
    recordingPath,
    createdAt,
    status,
    attemptCount,
    nextAttemptAt,
    failureCode,
  ];
  await database.runAsync(`INSERT OR IGNORE INTO submission (${COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`, values);
}

/** Returns the newest `pageCount` pages. The list is read again after every upload, so it is never read whole. */
export async function listSubmissions(database: SqlExecutor, pageCount = 1): Promise<Submission[]> {
  const rows = await database.getAllAsync<SubmissionRow>(
    `SELECT ${COLUMNS} FROM submission ORDER BY createdAt DESC, rowid DESC LIMIT ?`,
    [pageCount * SUBMISSION_PAGE_SIZE],
  );
  return rows.map(parseRow);
}

/** Marks the oldest submission that is due at `now` as uploading, and returns it. */
export async function claimDueSubmission(database: SqlExecutor, now: Date): Promise<Submission | null> {
  const [row] = await database.getAllAsync<SubmissionRow>(
    `UPDATE submission SET status = 'uploading'
     WHERE id = (
       SELECT id FROM submission
       WHERE status = 'queued' AND (nextAttemptAt IS NULL OR nextAttemptAt <= ?)
       ORDER BY createdAt, rowid LIMIT 1
     )
     RETURNING ${COLUMNS}`,
    [now.toISOString()],
  );
  return row === undefined ? null : parseRow(row);
}

export async function saveDeliveryState(database: SqlExecutor, id: string, state: DeliveryState): Promise<void> {
  await database.runAsync(
    "UPDATE submission SET status = ?, attemptCount = ?, nextAttemptAt = ?, failureCode = ? WHERE id = ?",
    [state.status, state.attemptCount, state.nextAttemptAt, state.failureCode, id],
  );
}

/** Returns when the user may submit again, or null while the daily limit is not reached. */
export async function findLimitExpiry(database: SqlExecutor, now: Date): Promise<Date | null> {
  const rows = await database.getAllAsync<{ createdAt: string }>(
    "SELECT createdAt FROM submission WHERE status <> 'failed' AND createdAt > ? ORDER BY createdAt DESC LIMIT ?",
    [getLimitWindowStart(now).toISOString(), DAILY_CONTRIBUTION_LIMIT],
  );
  return getLimitExpiry(rows.map(({ createdAt }) => new Date(createdAt)));
}

function parseRow({ fieldsJson, ...columns }: SubmissionRow): Submission {
  return { ...columns, fields: JSON.parse(fieldsJson) as ContributionFields };
}
