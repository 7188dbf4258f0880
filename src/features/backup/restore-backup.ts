import { updateSettings } from "@/src/lib/data/settings";
import { logError } from "@/src/lib/log";
import type { Runtime } from "@/src/lib/runtime";
import { type Backup, BackupError, readBackupFile } from "./backup-file";
import { type AddedCounts, mergePersonalData } from "./personal-data";

export type RestoreOutcome =
  | { status: "cancelled" }
  | { status: "refused"; code: BackupError["code"] }
  | { status: "restored"; addedCounts: AddedCounts; isReminderSkipped: boolean };

/** Opens the document picker and merges the chosen backup into the user's data. */
export async function restorePickedBackup(runtime: Runtime): Promise<RestoreOutcome> {
  const file = await runtime.services.sharing.pickFile();
  if (file === null) {
    return { status: "cancelled" };
  }
  try {
    return await restoreBackup(runtime, await readBackupFile(file));
  } catch (error) {
    if (error instanceof BackupError) {
      logError(error);
      return { status: "refused", code: error.code };
    }
    throw error;
  } finally {
    file.deleteCopy();
  }
}

async function restoreBackup(runtime: Runtime, { settings, data }: Backup): Promise<RestoreOutcome> {
  const { services, userDatabase, settingsStore, queryClient } = runtime;
  const reminderOn = settings.reminderOn && (await services.notifications.checkPermission());
  const addedCounts = await mergePersonalData(userDatabase, data);
  await queryClient.invalidateQueries();
  await updateSettings(settingsStore, { ...settings, reminderOn });
  return { status: "restored", addedCounts, isReminderSkipped: settings.reminderOn && !reminderOn };
}
