import type { SqlDatabase } from "@/core/sql-database";
import { createSerialQueue } from "@/src/lib/serial-queue";

export type SqlExecutor = Pick<SqlDatabase, "getAllAsync" | "getFirstAsync" | "runAsync">;

export interface UserDatabase extends SqlExecutor {
  /** Commits when `task` resolves and rolls back when it rejects. `task` must query through its argument only. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** Applies the pending `migrations`, then serializes access so that no statement joins another caller's transaction. */
export async function prepareUserDatabase(connection: SqlDatabase, migrations: string[]): Promise<UserDatabase> {
  // A write-ahead log needs one disk sync per commit, where the default journal needs several.
  await connection.execAsync("PRAGMA journal_mode = WAL");
  await applyMigrations(connection, migrations);
  const enqueue = createSerialQueue();
  return {
    getAllAsync: (sql, parameters) => enqueue(() => connection.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) => enqueue(() => connection.getFirstAsync(sql, parameters)),
    runAsync: (sql, parameters) => enqueue(() => connection.runAsync(sql, parameters)),
    runTransaction: (task) => enqueue(() => runTransaction(connection, task)),
  };
}

async function applyMigrations(connection: SqlDatabase, migrations: string[]): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>("PRAGMA user_version", []);
  const appliedCount = row?.user_version ?? 0;
  for (const [index, sql] of migrations.entries()) {
    if (index >= appliedCount) {
      await runTransaction(connection, () => connection.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`));
    }
  }
}

async function runTransaction<Result>(
  connection: SqlDatabase,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync("BEGIN");
  try {
    const result = await task(connection);
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the ROLLBACK error would hide the cause.
    await Promise.allSettled([connection.execAsync("ROLLBACK")]);
    throw error;
  }
}
