import type { SqlDatabase } from "@/core/sql-database";

export interface DatabaseService {
  openUserDatabase(): Promise<SqlDatabase>;
  /** Opens the existing pack file at `path`, a `FileService` path, for reading. */
  openPack(path: string): Promise<SqlDatabase>;
}
