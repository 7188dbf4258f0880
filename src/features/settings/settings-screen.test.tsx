import { screen } from "@testing-library/react-native";
import { DARK_PALETTE } from "@/core/design/palette";
import { pressControl, renderApp, restartApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { createHistoryItem, seedUserDatabase } from "@/dev/testing/test-personal-data";

let device;

beforeEach(() => {
  device = createTestDevice({ version: 42, entries: [createEntry("dewe", "köy"), createEntry("pird", "köprü")] });
});

test("shows the content version and entry count", async () => {
  await renderApp(device, "/settings");

  expect(await screen.findByText("42 (2 entries)")).toBeOnTheScreen();
});

test("shows the storage used", async () => {
  jest.spyOn(device.files, "getUsedBytes").mockResolvedValue(18_600_000);

  await renderApp(device, "/settings");

  expect(await screen.findByText("18.6 MB")).toBeOnTheScreen();
});

test("keeps the chosen theme after a restart", async () => {
  await renderApp(device, "/settings");

  await pressControl("Theme");
  await pressControl("Dark", "radio");
  await restartApp(device, "/settings");

  expect(await screen.findByRole("heading", { name: "Settings" })).toHaveStyle({ color: DARK_PALETTE.text });
});

test("switches the language at once", async () => {
  await renderApp(device, "/settings");

  await pressControl("App language");
  await pressControl("Türkçe", "radio");

  expect(await screen.findByRole("heading", { name: "Ayarlar" })).toBeOnTheScreen();
});

test("clears the history after confirmation", async () => {
  await seedUserDatabase(device, { history: [createHistoryItem("dewe")] });
  await renderApp(device, "/saved?list=history");
  await pressControl("Settings");

  await pressControl("Clear history");
  await pressControl("Clear");
  await pressControl("Back");

  expect(await screen.findByText("No history yet")).toBeOnTheScreen();
});

test("opens the contact form", async () => {
  await renderApp(device, "/settings");

  await pressControl("Contact us");

  expect(await screen.findByLabelText(/^Subject/)).toBeOnTheScreen();
});
