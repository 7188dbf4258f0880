import { screen, waitFor } from "@testing-library/react-native";
import { findResultCardLabel } from "@/dev/testing/game-actions";
import { pressControl, renderApp, restartApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import {
  createBackupText,
  createFavorite,
  createNote,
  createPickedFile,
  createPuzzleResult,
  seedUserDatabase,
} from "@/dev/testing/test-personal-data";
import { readLogLines } from "@/src/lib/log";
import { readPersonalData } from "./personal-data";

const content = { entries: [createEntry("wisar", "ilkbahar")] };
let device;

beforeEach(() => {
  device = createTestDevice(content);
});

async function createBackup() {
  await pressControl("Create backup");
  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalled());
  const [uri] = device.sharing.shareFile.mock.lastCall;
  return device.storage.get(uri).text();
}

async function restoreText(text) {
  const file = createPickedFile(text);
  device.sharing.pickFile.mockResolvedValue(file);
  await pressControl("Choose a backup file");
  await screen.findByText(/Backup restored|Nothing was changed/);
  return file;
}

test("moves 10,000 favorites and a note to a new phone", async () => {
  const favorites = Array.from({ length: 10_000 }, (_, index) => createFavorite(`word${index}`));
  await seedUserDatabase(device, { favorites, notes: [createNote("wisar", "çiçekler")] });
  await renderApp(device, "/backup");
  const text = await createBackup();
  device = createTestDevice(content);
  await restartApp(device, "/backup");

  await restoreText(text);

  expect(screen.getByText("Backup restored. Added: 10,000 favorites, 1 note.")).toBeOnTheScreen();
});

test("leaves the deviceId out of the backup", async () => {
  const { settingsStore } = await renderApp(device, "/backup");

  expect(await createBackup()).not.toContain(settingsStore.getState().deviceId);
});

test("deletes the file of the previous backup", async () => {
  device.storage.set("backups/cekuye-2020-01-01.json", new Blob(["{}"]));
  await renderApp(device, "/backup");

  await createBackup();

  expect(await device.files.listFiles("backups")).toHaveLength(1);
});

test("restores the settings but keeps this phone's deviceId", async () => {
  const { settingsStore } = await renderApp(device, "/backup");
  const { deviceId } = settingsStore.getState();

  await restoreText(createBackupText({}, { theme: "dark", reminderTime: "20:30", deviceId: "other" }));

  expect(settingsStore.getState()).toMatchObject({ theme: "dark", reminderTime: "20:30", deviceId });
});

test("turns the reminder on when notifications are permitted", async () => {
  device.notifications.isPermitted = true;
  const { settingsStore } = await renderApp(device, "/backup");

  await restoreText(createBackupText({}, { reminderOn: true }));

  expect(settingsStore.getState().reminderOn).toBe(true);
});

test("leaves the reminder off without permission, and says so", async () => {
  device.notifications.isPermitted = false;
  const { settingsStore } = await renderApp(device, "/backup");

  await restoreText(createBackupText({}, { reminderOn: true }));

  expect(settingsStore.getState().reminderOn).toBe(false);
  expect(screen.getByText(/reminder stayed off/)).toBeOnTheScreen();
});

test("shows restored favorites in a list that was already open", async () => {
  await renderApp(device, "/saved");
  await pressControl("Settings");
  await pressControl("Back up and restore");

  await restoreText(createBackupText({ favorites: [createFavorite("wisar")] }));
  await pressControl("Back");
  await pressControl("Back");

  expect(await screen.findByText("ilkbahar")).toBeOnTheScreen();
});

test("allows no second play of today's puzzle after its result is restored", async () => {
  await renderApp(device, "/backup");

  await restoreText(createBackupText({ gameResults: [createPuzzleResult("restored", 6)] }));
  await restartApp(device, "/games/daily");

  expect(await findResultCardLabel()).toContain("1 / 6");
  expect(screen.queryByRole("button", { name: "Try" })).not.toBeOnTheScreen();
});

test("says when a backup has nothing to add", async () => {
  const data = { favorites: [createFavorite("wisar")] };
  await seedUserDatabase(device, data);
  await renderApp(device, "/backup");

  await restoreText(createBackupText(data));

  expect(screen.getByText(/already on this phone/)).toBeOnTheScreen();
});

test("changes nothing when one row of the file is invalid", async () => {
  const { userDatabase, settingsStore } = await renderApp(device, "/backup");

  await restoreText(
    createBackupText({ favorites: [createFavorite("wisar")], notes: [{ text: 1 }] }, { theme: "dark" }),
  );

  expect(screen.getByText(/backup is damaged/)).toBeOnTheScreen();
  expect((await readPersonalData(userDatabase)).favorites).toEqual([]);
  expect(settingsStore.getState().theme).toBe("system");
});

test("logs a refused file without its text", async () => {
  await renderApp(device, "/backup");

  await restoreText("gizli not");

  const log = (await readLogLines()).join("\n");
  expect(log).toContain("File is not JSON text");
  expect(log).not.toContain("gizli");
});

test("deletes the picker's copy of a refused file", async () => {
  await renderApp(device, "/backup");

  const file = await restoreText("{}");

  expect(file.deleteCopy).toHaveBeenCalled();
});

test("reports nothing when the picker is cancelled", async () => {
  await renderApp(device, "/backup");

  await pressControl("Choose a backup file");

  expect(await screen.findByRole("button", { name: "Choose a backup file", busy: false })).toBeEnabled();
  expect(screen.queryByText(/Backup restored|Nothing was changed|did not work/)).not.toBeOnTheScreen();
});
