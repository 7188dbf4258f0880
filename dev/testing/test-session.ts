import once from "lodash/once";
import { TEST_LOGIN } from "@/dev/test-login";
import type { Database } from "@/server/database/database";
import { hashPassword } from "@/server/editors/password";
import { createSession } from "@/server/editors/sessions";

// Hashing is slow by design, so the tests of a process share one hash.
const getPasswordHash = once(() => hashPassword(TEST_LOGIN.password));

/** Creates the `TEST_LOGIN` editor and resolves to the token of a session. */
export async function createTestSession(database: Database): Promise<string> {
  await database
    .insertInto("editor")
    .values({ name: TEST_LOGIN.name, passwordHash: await getPasswordHash() })
    .execute();
  return createSession(database, TEST_LOGIN.name, new Date());
}
