import { hash } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import type { Database } from "@/server/database/database";

export const MAX_SIGN_IN_ATTEMPTS = 10;
export const THROTTLE_WINDOW_MINUTES = 15;

/**
 * Counts an attempt for `editorName` and resolves to whether it is within the limit.
 * Counting before the password is verified keeps the limit under concurrent attempts.
 */
export async function consumeSignInAttempt(database: Database, editorName: string, now: Date): Promise<boolean> {
  await database.deleteFrom("signInThrottle").where("expiresAt", "<=", now).execute();
  const { attemptCount } = await database
    .insertInto("signInThrottle")
    .values({ keyHash: hashName(editorName), attemptCount: 1, expiresAt: addMinutes(now, THROTTLE_WINDOW_MINUTES) })
    .onConflict((conflict) =>
      conflict
        .column("keyHash")
        .doUpdateSet((builder) => ({ attemptCount: builder("signInThrottle.attemptCount", "+", 1) })),
    )
    .returning("attemptCount")
    .executeTakeFirstOrThrow();
  return attemptCount <= MAX_SIGN_IN_ATTEMPTS;
}

export async function clearSignInAttempts(database: Database, editorName: string): Promise<void> {
  await database.deleteFrom("signInThrottle").where("keyHash", "=", hashName(editorName)).execute();
}

/** The name is not stored as typed, because people type their password into the name field. */
function hashName(editorName: string): string {
  return hash("sha256", editorName);
}
