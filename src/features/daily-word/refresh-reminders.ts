import memoize from "lodash/memoize";
import { toLocalDate } from "@/core/dates/local-date";
import { getDailyWords } from "@/core/schedule/schedule-queries";
import { readPack } from "@/src/lib/data/pack-store";
import { updateSettings } from "@/src/lib/data/settings";
import { i18n } from "@/src/lib/i18n/i18n";
import type { Runtime } from "@/src/lib/runtime";
import { createSerialQueue, type SerialQueue } from "@/src/lib/serial-queue";
import { loadDailyWord } from "./load-daily-word";
import { listReminderTimes } from "./reminder-times";

// Serialized, so that a slow refresh cannot schedule after a later one has cancelled.
const getQueue = memoize<(runtime: Runtime) => SerialQueue>(createSerialQueue);

/** Makes the pending notifications agree with the settings, the permission and the installed pack. */
export function refreshReminders(runtime: Runtime): Promise<void> {
  const { settingsStore, packStore, services } = runtime;
  return getQueue(runtime)(async () => {
    await applyPermission(runtime);
    if (!settingsStore.getState().reminderOn) {
      await services.notifications.cancelNotifications();
    } else if (packStore.getState().activePack !== null) {
      await scheduleReminders(runtime);
    }
  });
}

/** Asks for permission, and turns the reminder on if it is granted. */
export async function enableReminder({ settingsStore, services }: Runtime): Promise<void> {
  await services.notifications.setChannelName(i18n.t("dailyWord.title"));
  const isPermitted = await services.notifications.requestPermission();
  await updateSettings(settingsStore, { reminderOn: isPermitted, reminderBlocked: !isPermitted });
}

/** Cancels first: when `reminderTime` has already passed today, a refresh would not replace today's notification. */
export async function changeReminderTime(runtime: Runtime, reminderTime: string): Promise<void> {
  if (reminderTime !== runtime.settingsStore.getState().reminderTime) {
    await getQueue(runtime)(async () => {
      await runtime.services.notifications.cancelNotifications();
      await updateSettings(runtime.settingsStore, { reminderTime });
    });
  }
}

async function applyPermission({ settingsStore, services }: Runtime): Promise<void> {
  const { reminderOn, reminderBlocked } = settingsStore.getState();
  const isPermitted = await services.notifications.checkPermission();
  if (reminderOn && !isPermitted) {
    await updateSettings(settingsStore, { reminderOn: false, reminderBlocked: true });
  } else if (reminderBlocked && isPermitted) {
    await updateSettings(settingsStore, { reminderBlocked: false });
  }
}

/** Replaces notifications by id without cancelling, which keeps today's if an inexact Android alarm is still due. */
async function scheduleReminders(runtime: Runtime): Promise<void> {
  const { notifications } = runtime.services;
  const now = new Date();
  const reminderTimes = listReminderTimes(runtime.settingsStore.getState().reminderTime, now);
  const dates = reminderTimes.map(({ date }) => date);
  const entries = await readPack(runtime.packStore, (pack) => getDailyWords(pack, dates));
  const todaysWord = await loadDailyWord(runtime, toLocalDate(now));
  if (todaysWord?.entry) {
    entries.set(todaysWord.date, todaysWord.entry);
  }

  await notifications.setChannelName(i18n.t("dailyWord.title"));
  for (const { date, time } of reminderTimes) {
    const entry = entries.get(date);
    if (entry !== undefined) {
      const title = i18n.t("reminder.notificationTitle", { headword: entry.headword });
      await notifications.scheduleNotification({
        id: `daily-word-${date}`,
        time,
        title,
        body: entry.firstSense,
        entryId: entry.id,
      });
    }
  }
}
