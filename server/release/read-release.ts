import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { type Manifest, MANIFEST_PATH, manifestSchema } from "@/core/api/manifest";
import type { SqlReader } from "@/core/sql-database";
import { OperatorError } from "@/server/operator-error";
import { openPackFile } from "@/server/pack/open-pack-file";

export function getPackPath(version: number): string {
  return `/content/${version}.db`;
}

/** Returns null when `releaseDirectory` has no release. */
export async function readManifest(releaseDirectory: string): Promise<Manifest | null> {
  const manifestPath = path.join(releaseDirectory, MANIFEST_PATH);
  if (!existsSync(manifestPath)) {
    return null;
  }
  const json = await readFile(manifestPath, "utf8");
  try {
    return manifestSchema.parse(JSON.parse(json));
  } catch (error) {
    throw new OperatorError(`${manifestPath} is not a valid release manifest.`, { cause: error });
  }
}

/** Runs `query` on the pack file of `manifest`. */
export async function queryPack<Result>(
  releaseDirectory: string,
  manifest: Pick<Manifest, "url">,
  query: (pack: SqlReader) => Promise<Result>,
): Promise<Result> {
  const pack = await openPackFile(path.join(releaseDirectory, manifest.url));
  try {
    return await query(pack);
  } finally {
    await pack.closeAsync();
  }
}
