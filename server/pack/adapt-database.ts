import type { Database } from "better-sqlite3";
import memoize from "lodash/memoize";
import type { SqlDatabase, SqlValue } from "@/core/sql-database";

/** Adapts a better-sqlite3 connection to the interface that `core` queries take. */
export function adaptDatabase(database: Database): SqlDatabase {
  const prepareStatement = memoize((sql: string) => database.prepare(sql));
  return {
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => prepareStatement(sql).all(parameters) as Row[],
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      (prepareStatement(sql).get(parameters) ?? null) as Row | null,
    runAsync: async (sql, parameters) => prepareStatement(sql).run(parameters),
    execAsync: async (sql) => {
      database.exec(sql);
    },
    closeAsync: async () => {
      database.close();
    },
  };
}
