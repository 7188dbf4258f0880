export type SqlValue = string | number | null;

/** The subset of an expo-sqlite connection that the product uses. Node code adapts better-sqlite3 to it. */
export interface SqlDatabase {
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  execAsync(sql: string): Promise<void>;
  closeAsync(): Promise<void>;
}

export type SqlReader = Pick<SqlDatabase, "getAllAsync" | "getFirstAsync">;
