import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { logError } from "@/src/lib/log";
import type { BackgroundTaskService } from "../background-task-service";

const TASK_NAME = "cekuye-background-work";
// The shortest interval that Android accepts.
const MINIMUM_INTERVAL_MINUTES = 15;

export const phoneBackgroundTaskService: BackgroundTaskService = {
  async registerTask(task) {
    defineTask(TASK_NAME, async () => {
      try {
        await task();
        return BackgroundTaskResult.Success;
      } catch (error) {
        logError(error);
        return BackgroundTaskResult.Failed;
      }
    });
    await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
