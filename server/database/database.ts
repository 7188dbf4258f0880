import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import noop from "lodash/noop";
import { Pool } from "pg";
import type { ContributionTables } from "./contribution-tables";
import type { DictionaryTables } from "./dictionary-tables";
import type { EditorTables } from "./editor-tables";

export type Tables = ContributionTables & DictionaryTables & EditorTables;

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

export function connectDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection rejects its queries, and the pool replaces it. It also emits `error`, on the pool when idle
  // and on the client when in use, which would end the process if it had no listener.
  pool.on("error", noop);
  pool.on("connect", (client) => client.on("error", noop));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
