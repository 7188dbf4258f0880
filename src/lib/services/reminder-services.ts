import type { ComponentType } from "react";

export interface EntryNotification {
  /** Scheduling an id again replaces its pending notification. */
  id: string;
  time: Date;
  title: string;
  body: string;
  entryId: string;
}

export interface NotificationService {
  checkPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Creates or renames the Android channel. Android 13 shows no permission prompt before a channel exists. */
  setChannelName(name: string): Promise<void>;
  scheduleNotification(notification: EntryNotification): Promise<void>;
  cancelNotifications(): Promise<void>;
  /** Reports each pressed notification once, including one that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (entryId: string) => void): () => void;
}

export interface TimePickerProps {
  value: Date;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface ReminderServices {
  notifications: NotificationService;
  /** A dialog on Android, where `onChange` also closes it; an inline control elsewhere. */
  TimePicker: ComponentType<TimePickerProps>;
}
