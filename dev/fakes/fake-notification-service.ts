import type { EntryNotification, NotificationService } from "@/src/lib/services/reminder-services";

export interface FakeNotificationService extends NotificationService {
  isPermitted: boolean;
  pendingNotifications: Map<string, EntryNotification>;
  /** Without a subscriber, the press is kept for the next one, as on a cold start. */
  pressNotification(entryId: string): void;
}

export function createFakeNotificationService(): FakeNotificationService {
  let pressListener: ((entryId: string) => void) | null = null;
  const unreportedEntryIds: string[] = [];

  function reportPresses(): void {
    if (pressListener !== null) {
      for (const entryId of unreportedEntryIds.splice(0)) {
        pressListener(entryId);
      }
    }
  }

  const service: FakeNotificationService = {
    isPermitted: true,
    pendingNotifications: new Map(),
    checkPermission: async () => service.isPermitted,
    requestPermission: async () => service.isPermitted,
    setChannelName: () => Promise.resolve(),
    async scheduleNotification(notification) {
      service.pendingNotifications.set(notification.id, notification);
    },
    cancelNotifications: async () => service.pendingNotifications.clear(),
    subscribeToPresses(listener) {
      pressListener = listener;
      reportPresses();
      return () => {
        pressListener = null;
      };
    },
    pressNotification(entryId) {
      unreportedEntryIds.push(entryId);
      reportPresses();
    },
  };
  return service;
}
