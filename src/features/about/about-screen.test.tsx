import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { pressControl, renderApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { logEvent } from "@/src/lib/log";

jest.mock("expo-application", () => ({ nativeApplicationVersion: "1.2.3" }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

function renderAbout(sources = []) {
  return renderApp(createTestDevice({ entries: [createEntry("dewe", "köy", { sources })] }), "/about");
}

test("shows the version of the app", async () => {
  await renderAbout();

  expect(await screen.findByText("Version 1.2.3")).toBeOnTheScreen();
});

test("mentions iPhone device backups in the privacy statement", async () => {
  await renderAbout();

  await pressControl("Privacy");

  expect(await screen.findByText(/device backup to iCloud/)).toBeOnTheScreen();
});

test("lists the sources of the installed pack", async () => {
  await renderAbout(["Vikisözlük, CC BY-SA 4.0"]);

  await pressControl("Dictionary sources");

  expect(await screen.findByText("Vikisözlük, CC BY-SA 4.0")).toBeOnTheScreen();
});

test("says when the pack names no source", async () => {
  await renderAbout();

  await pressControl("Dictionary sources");

  expect(await screen.findByText("No sources named")).toBeOnTheScreen();
});

test("shows the licence text of a package", async () => {
  await renderAbout();

  await pressControl("Open-source licences");
  await pressControl("@expo-google-fonts/literata");

  expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

test("copies the log with the newest line first", async () => {
  await renderAbout();
  logEvent("older event");
  logEvent("newer event");

  await pressControl("Error log");
  await pressControl("Copy the log");

  expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/newer event\n.* older event/));
});
