import { toLocalDate } from "@/core/dates/local-date";
import type { Runtime } from "@/src/lib/runtime";
import { formatBackupFile } from "./backup-file";
import { readPersonalData } from "./personal-data";

const BACKUP_DIRECTORY = "backups";

export async function shareBackup({ services, userDatabase, settingsStore }: Runtime, time: Date): Promise<void> {
  const { files, sharing } = services;
  // An Android app may read the file after the share sheet has closed, so it stays until the next backup.
  for (const previousFile of await files.listFiles(BACKUP_DIRECTORY)) {
    await files.deleteFile(previousFile.path);
  }
  const text = formatBackupFile(settingsStore.getState(), await readPersonalData(userDatabase), time);
  const path = `${BACKUP_DIRECTORY}/cekuye-${toLocalDate(time)}.json`;
  await files.writeBytes(path, new TextEncoder().encode(text));
  await sharing.shareFile(await files.getUri(path), "application/json");
}
