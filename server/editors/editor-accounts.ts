import { CodedError } from "@/core/coded-error";
import { toLowerCaseText } from "@/core/text/alphabet";
import type { Database } from "@/server/database/database";
import { hashPassword, verifyPassword } from "./password";
import { clearSignInAttempts } from "./sign-in-throttle";

const EDITOR_NAME = /^[\p{L}\p{N}._@-]{2,60}$/u;

class EditorAccountError extends CodedError<"invalid_name" | "name_taken" | "unknown_editor"> {}

/** Editor names are case-insensitive. The other functions of this module take the normalized name. */
export function normalizeEditorName(name: string): string {
  return toLowerCaseText(name.trim());
}

export async function createEditor(database: Database, name: string, password: string): Promise<void> {
  if (!EDITOR_NAME.test(name)) {
    throw new EditorAccountError("invalid_name", `Editor name "${name}" must be 2 to 60 letters, digits or . _ @ -`);
  }
  const createdEditor = await database
    .insertInto("editor")
    .values({ name, passwordHash: await hashPassword(password) })
    .onConflict((conflict) => conflict.doNothing())
    .returning("name")
    .executeTakeFirst();
  if (createdEditor === undefined) {
    throw new EditorAccountError("name_taken", `Editor "${name}" already exists.`);
  }
}

/** Also ends the editor's sessions and lifts the sign-in throttle. */
export async function resetPassword(database: Database, name: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable("editor")
      .set({ passwordHash })
      .where("name", "=", name)
      .returning("name")
      .executeTakeFirstOrThrow(() => createUnknownEditorError(name));
    await transaction.deleteFrom("editorSession").where("editorName", "=", name).execute();
    await clearSignInAttempts(transaction, name);
  });
}

/** Also ends the editor's sessions. The change history keeps the name. */
export async function removeEditor(database: Database, name: string): Promise<void> {
  await database
    .deleteFrom("editor")
    .where("name", "=", name)
    .returning("name")
    .executeTakeFirstOrThrow(() => createUnknownEditorError(name));
}

export async function listEditorNames(database: Database): Promise<string[]> {
  const editors = await database.selectFrom("editor").select("name").orderBy("name").execute();
  return editors.map(({ name }) => name);
}

export async function verifyCredentials(database: Database, name: string, password: string): Promise<boolean> {
  if (!EDITOR_NAME.test(name)) {
    return false;
  }
  const editor = await database.selectFrom("editor").select("passwordHash").where("name", "=", name).executeTakeFirst();
  return verifyPassword(password, editor?.passwordHash);
}

function createUnknownEditorError(name: string): EditorAccountError {
  return new EditorAccountError("unknown_editor", `Editor "${name}" does not exist.`);
}
