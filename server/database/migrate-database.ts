import { type Migration, Migrator, sql } from "kysely";
import type { Database } from "./database";
import * as contributionsAndEditors from "./migrations/001-contributions-and-editors";
import * as dictionary from "./migrations/002-dictionary";

const MIGRATIONS: Record<string, Migration> = {
  "001-contributions-and-editors": contributionsAndEditors,
  "002-dictionary": dictionary,
};

/** Applies the pending migrations in one transaction. Concurrent processes wait for each other. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{ schemaName: string }>`SELECT current_schema() AS schema_name`.execute(database);
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
    // Without a schema, Kysely takes the migration table of any other schema for its own.
    migrationTableSchema: rows[0]?.schemaName,
  });
  const { error } = await runWithSchemaLock(database, () => migrator.migrateToLatest());
  if (error !== undefined) {
    throw new Error("Database migration failed", { cause: error });
  }
}

/**
 * Serializes schema changes in the whole database. Kysely lists the tables of every schema before it takes its own
 * lock, and fails when one is dropped meanwhile.
 */
export function runWithSchemaLock<Result>(database: Database, operation: () => Promise<Result>): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended('schema change', 0))`.execute(transaction);
    return operation();
  });
}
