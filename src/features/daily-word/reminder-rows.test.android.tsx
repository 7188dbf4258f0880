import { Linking, Platform } from "react-native";
import { pressControl, renderApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";

test("links to the exact alarm setting on Android 12", async () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(31);
  const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue();
  await renderApp(createTestDevice({}), "/settings");
  await pressControl("Remind me of the word of the day", "switch");

  await pressControl("Remind me on time");

  expect(sendIntent).toHaveBeenCalledWith("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");
});
