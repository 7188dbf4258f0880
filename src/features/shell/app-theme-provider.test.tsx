import { pressControl, renderApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";

test("lets native views follow the system theme by default", async () => {
  const device = createTestDevice({});

  await renderApp(device, "/settings");

  expect(device.setColorScheme).toHaveBeenLastCalledWith("unspecified");
});

test("applies the chosen theme to native views", async () => {
  const device = createTestDevice({});
  await renderApp(device, "/settings");

  await pressControl("Theme");
  await pressControl("Dark", "radio");

  expect(device.setColorScheme).toHaveBeenLastCalledWith("dark");
});
