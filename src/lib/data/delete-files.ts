import type { FileService } from "@/src/lib/services/file-service";

/** Deletes every file in `directory` except the one at `keptPath`. */
export async function deleteFiles(files: FileService, directory: string, keptPath?: string): Promise<void> {
  for (const { path } of await files.listFiles(directory)) {
    if (path !== keptPath) {
      await files.deleteFile(path);
    }
  }
}
