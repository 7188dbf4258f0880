import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { readLogLines } from "@/src/lib/log";
import { phoneBackgroundTaskService } from "./phone-background-task-service";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

async function runInBackground(task) {
  await phoneBackgroundTaskService.registerTask(task);
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

test("defines the task synchronously, as a headless launch requires", () => {
  void phoneBackgroundTaskService.registerTask(jest.fn());

  expect(defineTask).toHaveBeenCalledTimes(1);
});

test("registers the defined task with an interval of 15 minutes", async () => {
  await phoneBackgroundTaskService.registerTask(jest.fn());

  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 });
});

test("reports success after running the task", async () => {
  const task = jest.fn();

  const result = await runInBackground(task);

  expect(task).toHaveBeenCalledTimes(1);
  expect(result).toBe(BackgroundTaskResult.Success);
});

test("logs a rejected task and reports its failure", async () => {
  const result = await runInBackground(jest.fn().mockRejectedValue(new Error("disk I/O error")));

  expect(result).toBe(BackgroundTaskResult.Failed);
  expect((await readLogLines()).at(-1)).toContain("disk I/O error");
});
