import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import Database from "better-sqlite3";
import { type Manifest, MANIFEST_PATH, manifestSchema } from "@/core/api/manifest";
import type { SqlReader } from "@/core/sql-database";
import { adaptDatabase } from "@/server/pack/adapt-database";

/** Returns null when `releaseDirectory` has no release. */
export async function readManifest(releaseDirectory: string): Promise<Manifest | null> {
  const manifestPath = path.join(releaseDirectory, MANIFEST_PATH);
  return existsSync(manifestPath) ? manifestSchema.parse(JSON.parse(await readFile(manifestPath, "utf8"))) : null;
}

/** Runs `query` on the pack file of `manifest`. */
export async function queryPack<Result>(
  releaseDirectory: string,
  manifest: Manifest,
  query: (pack: SqlReader) => Promise<Result>,
): Promise<Result> {
  const pack = adaptDatabase(new Database(path.join(releaseDirectory, manifest.url), { readonly: true }));
  try {
    return await query(pack);
  } finally {
    await pack.closeAsync();
  }
}
