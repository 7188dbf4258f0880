import { hash, randomBytes } from "node:crypto";
import { addHours } from "date-fns/addHours";
import type { Database } from "@/server/database/database";

const IDLE_TIMEOUT_HOURS = 12;
const TOKEN_SIZE_BYTES = 32;

/** Resolves to the session token. Only its hash is stored, so a database backup grants no access. */
export async function createSession(database: Database, editorName: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_SIZE_BYTES).toString("base64url");
  await database.deleteFrom("editorSession").where("expiresAt", "<=", now).execute();
  await database
    .insertInto("editorSession")
    .values({ tokenHash: hashToken(token), editorName, expiresAt: addHours(now, IDLE_TIMEOUT_HOURS) })
    .execute();
  return token;
}

/** Restarts the idle timeout and resolves to the editor's name, or null when `token` is unknown or expired. */
export async function renewSession(database: Database, token: string, now: Date): Promise<string | null> {
  const session = await database
    .updateTable("editorSession")
    .set({ expiresAt: addHours(now, IDLE_TIMEOUT_HOURS) })
    .where("tokenHash", "=", hashToken(token))
    .where("expiresAt", ">", now)
    .returning("editorName")
    .executeTakeFirst();
  return session?.editorName ?? null;
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom("editorSession").where("tokenHash", "=", hashToken(token)).execute();
}

function hashToken(token: string): string {
  return hash("sha256", token);
}
