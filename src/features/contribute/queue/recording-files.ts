import type { QueueContext } from "./queue-context";

/** In persistent storage, because the OS may clear the cache directory that the recorder writes to. */
export const RECORDING_DIRECTORY = "recordings";

/** Deletes every recording that no draft or unsent submission refers to. A removal cannot be undone after it. */
export async function deleteUnusedRecordings(context: QueueContext): Promise<void> {
  const storedPaths = (await context.files.listFiles(RECORDING_DIRECTORY)).map(({ path }) => path);
  const rows = await context.database.getAllAsync<{ recordingPath: string | null }>(
    `SELECT recordingPath FROM contributionDraft
     UNION SELECT recordingPath FROM submission WHERE status IN ('queued', 'uploading', 'failed')`,
    [],
  );
  const usedPaths = new Set(rows.map(({ recordingPath }) => recordingPath));
  await Promise.all(storedPaths.filter((path) => !usedPaths.has(path)).map((path) => context.files.deleteFile(path)));
}
