import type { UserDatabase } from "@/src/lib/data/user-database";
import type { SerialQueue } from "@/src/lib/serial-queue";
import type { Services } from "@/src/lib/services/services";

/** The dependencies of the queue. Nothing in this directory imports React Native or Expo, so that Node can run it. */
export interface QueueContext extends Pick<Services, "serverUrl" | "fetch" | "files"> {
  database: UserDatabase;
  /** Shared by the screens and the background task, so that one upload runs at a time. */
  runExclusively: SerialQueue;
  getCurrentTime: () => Date;
  checkOnline: () => Promise<boolean>;
  getDeviceId: () => string;
  /** Stores a new random id, unless the current one already differs from `deletedDeviceId`. */
  replaceDeviceId: (deletedDeviceId: string) => Promise<void>;
  /** Called after every change to the stored submissions or deletion requests. */
  notifyChange: () => void;
  logEvent: (message: string) => void;
}
