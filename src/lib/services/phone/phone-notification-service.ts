import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationService } from "../reminder-services";

const CHANNEL_ID = "daily-word";

export function createPhoneNotificationService(): NotificationService {
  // Without a handler, a notification that is due while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    checkPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
    async setChannelName(name) {
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name,
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
    },
    async scheduleNotification({ id, time, title, body, entryId }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { entryId } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
      });
    },
    cancelNotifications: () => Notifications.cancelAllScheduledNotificationsAsync(),
    subscribeToPresses,
  };
}

function subscribeToPresses(listener: (entryId: string) => void): () => void {
  function reportResponse(response: Notifications.NotificationResponse | null): void {
    const entryId = response?.notification.request.content.data?.entryId;
    if (typeof entryId === "string") {
      Notifications.clearLastNotificationResponse();
      listener(entryId);
    }
  }

  reportResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  return () => subscription.remove();
}
