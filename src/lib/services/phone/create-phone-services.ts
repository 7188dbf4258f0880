import { Appearance } from "react-native";
import type { Services } from "../services";
import { phoneBackgroundTaskService } from "./phone-background-task-service";
import { phoneDatabaseService } from "./phone-database-service";
import { phoneFileService } from "./phone-file-service";
import { createPhoneNotificationService } from "./phone-notification-service";
import { phoneSharingService } from "./phone-sharing-service";
import { PhoneTimePicker } from "./phone-time-picker";

export function createPhoneServices(): Services {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (serverUrl === undefined) {
    throw new Error("EXPO_PUBLIC_API_URL was not set when the bundle was built");
  }
  return {
    serverUrl: serverUrl.replace(/\/$/, ""),
    fetch: (url, init) => fetch(url, init),
    files: phoneFileService,
    databases: phoneDatabaseService,
    sharing: phoneSharingService,
    backgroundTask: phoneBackgroundTaskService,
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
    notifications: createPhoneNotificationService(),
    TimePicker: PhoneTimePicker,
  };
}
