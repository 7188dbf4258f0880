import { randomUUID } from "node:crypto";
import { rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

/** Writes under a temporary name and renames, so that `filePath` is never partial, even after a power failure. */
export async function writeFileAtomically(
  filePath: string,
  data: string | Buffer | AsyncIterable<Buffer>,
): Promise<void> {
  const temporaryPath = path.join(path.dirname(filePath), `.${randomUUID()}.tmp`);
  try {
    await writeFile(temporaryPath, data, { flush: true });
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
}
