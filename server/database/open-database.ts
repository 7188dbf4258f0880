import { sql } from "kysely";
import { OperatorError } from "@/server/operator-error";
import { connectDatabase, type Database } from "./database";
import { migrateDatabase } from "./migrate-database";

/** Connects to `databaseUrl` and migrates the schema. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const database = connectDatabase(databaseUrl);
  try {
    await checkConnection(database);
  } catch (error) {
    throw new OperatorError(`PostgreSQL is not reachable at DATABASE_URL (${String(error)}).`);
  }
  await migrateDatabase(database);
  return database;
}

export async function checkConnection(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}
