import { act, fireEvent, screen } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import { router } from "expo-router";
import { setOnline } from "@/dev/testing/fake-network";
import { advanceTime, pressControl, renderApp, restartApp, setAppState } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { fetchWithoutResponse, publishRelease, WIFI_LOGIN_PAGE } from "@/dev/testing/test-release";
import { runBackgroundWork } from "@/src/features/shell/run-background-work";

const BANNER_TEXT = "Dictionary update available";
const currentContent = { version: 1, entries: [createEntry("dewe", "köy")] };
const newContent = { version: 2, entries: [createEntry("dewe", "köy, mezra")] };

let device;
let release;

beforeEach(() => {
  device = createTestDevice(currentContent);
  release = publishRelease(device, newContent);
});

function interceptPackRequests(fetchPack) {
  device.fetch.mockImplementation((url, init) =>
    url.endsWith(".db") ? fetchPack(url, init) : release.fetch(url, init),
  );
}

async function expectSearchResult(expectedSense) {
  fireEvent.changeText(screen.getByRole("searchbox"), "dewe");
  await screen.findByText("Results");
  expect(screen.getByText(expectedSense)).toBeOnTheScreen();
}

describe("the update check", () => {
  test("shows the banner and downloads nothing before the tap", async () => {
    await renderApp(device);

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(device.fetch).toHaveBeenCalledTimes(1);
  });

  test("shows no banner while the pack is the latest", async () => {
    publishRelease(device, currentContent);

    await renderApp(device);
    await advanceTime(1000);

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  test.each([
    ["does not run again after 23 hours", 23, 1],
    ["runs again after 24 hours", 24, 2],
    ["runs again after the clock was set back", -48, 2],
  ])("%s", async (_title, hourCount, expectedRequestCount) => {
    await renderApp(device);
    await screen.findByText(BANNER_TEXT);

    jest.setSystemTime(addHours(new Date(), hourCount));
    await setAppState("active");
    await advanceTime(1000);

    expect(device.fetch).toHaveBeenCalledTimes(expectedRequestCount);
  });

  test("waits until the device is online", async () => {
    setOnline(false);
    await renderApp(device);
    expect(device.fetch).not.toHaveBeenCalled();

    await act(async () => setOnline(true));

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test("keeps the finding of the background task for the next launch", async () => {
    await runBackgroundWork({ ...device });

    await renderApp(device);

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(device.fetch).toHaveBeenCalledTimes(1);
  });

  test("runs when its stored result is truncated", async () => {
    device.storage.set("install/last-check.json", new Blob(['{"checkedAt":']));

    await renderApp(device);

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  });
});

describe("the banner", () => {
  beforeEach(async () => {
    await renderApp(device);
    await screen.findByText(BANNER_TEXT);
  });

  test("installs the update on a tap", async () => {
    await pressControl("Update");
    await screen.findByText("Dictionary updated");

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
    await expectSearchResult("köy, mezra");
  });

  test("leaves search working during the download", async () => {
    interceptPackRequests(fetchWithoutResponse);

    await pressControl("Update");
    await screen.findByRole("progressbar");

    await expectSearchResult("köy");
  });

  test("offers the update again after Cancel", async () => {
    interceptPackRequests(fetchWithoutResponse);
    await pressControl("Update");

    await pressControl("Cancel");

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test("refreshes an entry that is open during the swap", async () => {
    interceptPackRequests((url, init) => new Promise((resolve) => setTimeout(resolve, 5000, release.fetch(url, init))));
    await pressControl("Update");
    await act(async () => router.push("/entry/dewe"));
    await screen.findByRole("heading", { name: "dewe" });

    await advanceTime(5000);

    expect(await screen.findByText("köy, mezra")).toBeOnTheScreen();
  });

  async function fillDisk() {
    jest.spyOn(device.files, "getAvailableBytes").mockResolvedValue(0);
    throw new Error("ENOSPC");
  }

  test.each([
    ["a dropped connection", () => Promise.reject(new Error("Connection reset")), /The server cannot be reached/],
    ["a stalled connection", fetchWithoutResponse, /The connection stopped responding/],
    ["a server error", async () => new Response(null, { status: 500 }), /Our server has a problem/],
    ["a Wi-Fi login page", async () => new Response(WIFI_LOGIN_PAGE), /This Wi-Fi network asks you to sign in/],
    ["a full disk", fillDisk, /Your phone does not have enough space/],
    ["a wrong checksum", async () => new Response(new Uint8Array(release.manifest.sizeBytes)), /arrived damaged/],
  ])("names %s and keeps the current pack", async (_name, fetchPack, expectedMessage) => {
    interceptPackRequests(fetchPack);

    await pressControl("Update");
    await advanceTime(30_000);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
    await expectSearchResult("köy");
  });

  test("asks for a newer app when the pack has an unknown schema", async () => {
    release.manifest.schemaVersion += 1;

    await pressControl("Update");

    expect(await screen.findByText(/first update Çekuye from the store/)).toBeOnTheScreen();
  });
});

test("deletes the partial downloads of superseded files at launch", async () => {
  const currentPath = `pack-download/${release.manifest.sha256}.db`;
  await renderApp(device);
  await screen.findByText(BANNER_TEXT);
  for (const path of [currentPath, "pack-download/old.db", "audio-download/old.zip"]) {
    device.storage.set(path, new Blob(["partial"]));
  }

  await restartApp(device);
  await screen.findByText(BANNER_TEXT);

  expect([...device.storage.keys()].filter((path) => path.includes("-download/"))).toEqual([currentPath]);
});

describe("Settings", () => {
  beforeEach(async () => {
    publishRelease(device, currentContent);
    await renderApp(device, "/settings");
    await screen.findByText("Up to date");
  });

  test("confirms that the dictionary is up to date", async () => {
    await pressControl("Check for updates");

    expect(await screen.findByText("Your dictionary is up to date")).toBeOnTheScreen();
  });

  test("finds and installs an update before the next automatic check", async () => {
    publishRelease(device, newContent);

    await pressControl("Check for updates");
    await pressControl(/^Download/);

    expect(await screen.findByText("Dictionary updated")).toBeOnTheScreen();
  });

  test("does not claim to be up to date after a failed check", async () => {
    device.fetch.mockRejectedValue(new Error("Network request failed"));

    await pressControl("Check for updates");

    expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
    expect(screen.queryByText("Up to date")).not.toBeOnTheScreen();
  });
});
