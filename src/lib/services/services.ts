import { createContext } from "react";
import type { ColorSchemeName } from "react-native";
import type { BackgroundTaskService } from "./background-task-service";
import type { DatabaseService } from "./database-service";
import type { FileService } from "./file-service";
import type { ReminderServices } from "./reminder-services";
import type { SharingService } from "./sharing-service";

/** Everything that differs off the phone. An entry point or a test supplies the implementations. */
export interface Services extends ReminderServices {
  /** The origin of the dictionary's server, without a trailing slash. */
  serverUrl: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  files: FileService;
  databases: DatabaseService;
  sharing: SharingService;
  backgroundTask: BackgroundTaskService;
  /** Themes native views, such as pickers and the text selection menu. "unspecified" follows the system. */
  setColorScheme: (colorScheme: ColorSchemeName) => void;
}

export const ServicesContext = createContext<Services | null>(null);
