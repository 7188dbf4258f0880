import { randomBytes } from "node:crypto";
import { connectDatabase, type Database } from "@/server/database/database";
import { migrateDatabase, runWithSchemaLock } from "@/server/database/migrate-database";

export interface TestDatabase {
  database: Database;
  /** Selects the test schema, so that another pool or process sees the same tables. */
  databaseUrl: string;
  /** Drops the schema and closes the pool. */
  close: () => Promise<void>;
}

/** Creates a migrated schema of its own in the database at `TEST_DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const baseUrl: unknown = process.env.TEST_DATABASE_URL;
  if (typeof baseUrl !== "string") {
    throw new Error("TEST_DATABASE_URL must be set to the address of a PostgreSQL database.");
  }
  const schemaName = `test_${randomBytes(8).toString("hex")}`;
  const url = new URL(baseUrl);
  url.searchParams.set("options", `--search_path=${schemaName}`);

  const database = connectDatabase(url.href);
  await database.schema.createSchema(schemaName).execute();
  await migrateDatabase(database);
  return {
    database,
    databaseUrl: url.href,
    async close() {
      await runWithSchemaLock(database, () => database.schema.dropSchema(schemaName).cascade().execute());
      await database.destroy();
    },
  };
}
