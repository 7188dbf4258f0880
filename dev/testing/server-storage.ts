import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createTestDatabase, type TestDatabase } from "./test-database";

export interface ServerStorage extends TestDatabase {
  releaseDirectory: string;
}

/** Creates everything that a server stores data in: a schema and an empty release directory. */
export async function createServerStorage(): Promise<ServerStorage> {
  const testDatabase = await createTestDatabase();
  const releaseDirectory = await mkdtemp(path.join(tmpdir(), "cekuye-release-"));
  return {
    ...testDatabase,
    releaseDirectory,
    async close() {
      await testDatabase.close();
      await rm(releaseDirectory, { recursive: true, force: true });
    },
  };
}
