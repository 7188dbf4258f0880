import Database from "better-sqlite3";
import { getPackInfo } from "@/core/pack/pack-info";
import type { SqlDatabase } from "@/core/sql-database";
import { OperatorError } from "@/server/operator-error";
import { adaptDatabase } from "./adapt-database";

/** Opens a pack read-only. Rejects when `filePath` is missing or is not a pack. */
export async function openPackFile(filePath: string): Promise<SqlDatabase> {
  let pack: SqlDatabase | undefined;
  try {
    pack = adaptDatabase(new Database(filePath, { readonly: true }));
    await getPackInfo(pack);
    return pack;
  } catch (error) {
    await pack?.closeAsync();
    throw new OperatorError(`Cannot open the pack: filePath=${filePath}, cause=${String(error)}`, { cause: error });
  }
}
