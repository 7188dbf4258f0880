import { useEffect } from "react";
import { openEntry } from "@/src/features/entry/open-entry";
import { useAppStateChange } from "@/src/lib/hooks/use-app-state-change";
import { usePackInfo } from "@/src/lib/hooks/use-pack";
import { useSetting } from "@/src/lib/hooks/use-setting";
import { logError } from "@/src/lib/log";
import { useRuntime } from "@/src/lib/runtime";
import { refreshReminders } from "./refresh-reminders";

/** Keeps the scheduled reminders current while the app runs, and opens the entry of a pressed one. */
export function useReminders(): void {
  const runtime = useRuntime();
  const packVersion = usePackInfo()?.version;
  const [reminderOn] = useSetting("reminderOn");
  const [reminderTime] = useSetting("reminderTime");
  const [language] = useSetting("language");

  useEffect(() => {
    refreshReminders(runtime).catch(logError);
  }, [runtime, packVersion, reminderOn, reminderTime, language]);

  // The permissions and the time zone change outside the app.
  useAppStateChange((isActive) => {
    if (isActive) {
      refreshReminders(runtime).catch(logError);
    }
  });

  useEffect(() => runtime.services.notifications.subscribeToPresses(openEntry), [runtime]);
}
