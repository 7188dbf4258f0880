import { syncContributions } from "@/src/features/contribute/sync-contributions";
import { refreshReminders } from "@/src/features/daily-word/refresh-reminders";
import { checkForUpdateIfDue } from "@/src/features/install/check-for-update";
import { logError } from "@/src/lib/log";
import { getRuntime } from "@/src/lib/runtime";
import type { Services } from "@/src/lib/services/services";

/** The periodic work while the app is closed. The failure of one job does not stop the others. */
export async function runBackgroundWork(services: Services): Promise<void> {
  const runtime = await getRuntime(services);
  const jobs = [syncContributions, checkForUpdateIfDue, refreshReminders];
  await Promise.all(jobs.map((runJob) => runJob(runtime).catch(logError)));
}
