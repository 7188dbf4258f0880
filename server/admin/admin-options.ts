import type { Database } from "@/server/database/database";

export interface AdminOptions {
  database: Database;
  /** For work that runs in another process and opens its own connection. */
  databaseUrl: string;
  releaseDirectory: string;
}
