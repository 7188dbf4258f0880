import { act, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { advanceTime, pressControl, renderApp, restartApp, setAppState } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { buildTestPack, createEntry } from "@/dev/testing/test-pack";
import { runBackgroundWork } from "@/src/features/shell/run-background-work";
import { getPackPath } from "@/src/lib/data/pack-files";
import { updateSettings } from "@/src/lib/data/settings";

const entries = [createEntry("estare", "yıldız"), createEntry("pird", "köprü"), createEntry("dewe", "köy")];
const TOGGLE = "Remind me of the word of the day";

function createContent(entryIds) {
  const previousSchedule = entryIds.map((entryId, index) => ({
    date: `2027-01-1${index}`,
    dailyWordEntryId: entryId,
    puzzleEntryId: null,
  }));
  return { entries, previousSchedule };
}

async function launchAt(localTime, url = "/daily-word") {
  jest.setSystemTime(new Date(localTime));
  const device = createTestDevice(createContent(["estare", "pird", "dewe"]));
  const runtime = await renderApp(device, url);
  await screen.findByText("estare");
  return { device, runtime, pending: device.notifications.pendingNotifications };
}

async function launchWithReminder() {
  const app = await launchAt("2027-01-10T08:00");
  await pressControl(TOGGLE, "switch");
  await advanceTime(0);
  return app;
}

async function installPackAndRestart(device, entryIds) {
  await device.files.writeBytes(getPackPath(2), buildTestPack({ ...createContent(entryIds), version: 2 }));
  await restartApp(device);
}

async function selectTime(device, time) {
  await pressControl("Reminder time");
  await act(async () => device.TimePicker.mock.lastCall[0].onChange(new Date(`2001-01-15T${time}`)));
  if (Platform.OS === "ios") {
    await pressControl("Save");
  }
  await advanceTime(0);
}

describe("word of the day", () => {
  test("opens the entry of today's word", async () => {
    await launchAt("2027-01-10T12:00");

    await pressControl("Open entry");

    expect(await screen.findByRole("heading", { name: "estare" })).toBeOnTheScreen();
  });

  test("changes at local midnight while the app is open", async () => {
    await launchAt("2027-01-10T23:59:50", "/");

    await advanceTime(11_000);

    expect(await screen.findByText("pird")).toBeOnTheScreen();
  });

  test("stays the same after a pack update in the middle of the day", async () => {
    const { device } = await launchAt("2027-01-10T12:00");

    await installPackAndRestart(device, ["dewe", "pird", "estare"]);

    expect(await screen.findByText("estare")).toBeOnTheScreen();
  });

  test("archives only the days on which the app was opened", async () => {
    const { device } = await launchAt("2027-01-10T12:00");

    jest.setSystemTime(new Date("2027-01-12T12:00"));
    await restartApp(device, "/daily-word");

    expect(await screen.findByRole("button", { name: "estare" })).toHaveTextContent(/10 January/);
    expect(screen.queryByText("pird")).not.toBeOnTheScreen();
  });

  test("explains a pack without an eligible word", async () => {
    await renderApp(createTestDevice({ entries: [createEntry("o", "o")] }));

    expect(await screen.findByText(/no suitable word/)).toBeOnTheScreen();
  });
});

describe("reminder", () => {
  test("schedules 60 days", async () => {
    const { pending } = await launchWithReminder();

    expect(pending.size).toBe(60);
  });

  test("gives each day its own word", async () => {
    const { pending } = await launchWithReminder();

    expect([...pending.values()].slice(0, 2)).toMatchObject([
      { time: new Date("2027-01-10T09:00"), title: "Word of the day: estare", body: "yıldız", entryId: "estare" },
      { time: new Date("2027-01-11T09:00"), title: "Word of the day: pird", body: "köprü", entryId: "pird" },
    ]);
  });

  test("cancels the notifications when it is turned off", async () => {
    const { pending } = await launchWithReminder();

    await pressControl(TOGGLE, "switch");
    await advanceTime(0);

    expect(pending.size).toBe(0);
  });

  test("starts tomorrow when the new time has already passed today", async () => {
    const { device, pending } = await launchWithReminder();

    await selectTime(device, "07:30");

    expect([...pending.values()][0].time).toEqual(new Date("2027-01-11T07:30"));
  });

  test("follows a change of language", async () => {
    const { runtime, pending } = await launchWithReminder();

    await act(() => updateSettings(runtime.settingsStore, { language: "tr" }));
    await advanceTime(0);

    expect(pending.get("daily-word-2027-01-11").title).toBe("Günün kelimesi: pird");
  });

  test("follows a newer pack from tomorrow on", async () => {
    const { device, pending } = await launchWithReminder();

    await installPackAndRestart(device, ["pird", "dewe", "estare"]);

    expect([...pending.values()].slice(0, 2).map(({ entryId }) => entryId)).toEqual(["estare", "dewe"]);
  });

  test("is extended by the background task", async () => {
    const { device, pending } = await launchWithReminder();
    screen.unmount();
    jest.setSystemTime(new Date("2027-01-31T08:00"));

    await runBackgroundWork(device);

    expect([...pending.keys()].at(-1)).toBe("daily-word-2027-03-31");
  });

  test("stays off and links to system settings when permission is denied", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    const { device } = await launchAt("2027-01-10T08:00");
    device.notifications.isPermitted = false;

    await pressControl(TOGGLE, "switch");
    await pressControl("Open system settings");

    expect(screen.getByRole("switch")).not.toBeChecked();
    expect(openSettings).toHaveBeenCalled();
  });

  test("turns off with an explanation when permission is revoked", async () => {
    const { device } = await launchWithReminder();

    device.notifications.isPermitted = false;
    await setAppState("active");

    expect(await screen.findByText(/Notifications are not allowed/)).toBeOnTheScreen();
    expect(screen.getByRole("switch")).not.toBeChecked();
  });

  test("opens the entry of a notification that launched the app", async () => {
    const device = createTestDevice({ entries });
    device.notifications.pressNotification("pird");

    await renderApp(device);

    expect(await screen.findByRole("heading", { name: "pird" })).toBeOnTheScreen();
  });
});

test("gives the time picker a date in the current year, whose UTC offset Hermes knows", async () => {
  const { device } = await launchAt("2027-01-10T12:00");

  await pressControl("Reminder time");

  expect(device.TimePicker.mock.lastCall[0].value).toEqual(new Date("2027-01-15T09:00"));
});
