import { act, fireEvent, screen } from "@testing-library/react-native";
import { setOnline } from "@/dev/testing/fake-network";
import { advanceTime, pressControl, renderApp, restartApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { fetchWithoutResponse, publishRelease, WIFI_LOGIN_PAGE } from "@/dev/testing/test-release";

// The long source makes the pack span two ranges.
const entries = [createEntry("dewe", "köy"), createEntry("pird", "köprü", { sources: ["x".repeat(3_100_000)] })];

let device;
let release;

beforeEach(() => {
  device = createTestDevice(null);
  release = publishRelease(device, { entries });
});

async function downloadDictionary() {
  await pressControl(/^Download/);
  await screen.findByRole("searchbox");
}

async function startStalledDownload() {
  device.fetch.mockImplementation((url, init) =>
    init.headers?.Range.startsWith("bytes=2000000") ? fetchWithoutResponse(url, init) : release.fetch(url, init),
  );
  await renderApp(device);
  await pressControl(/^Download/);
  await screen.findByText(/^2 MB \//);
}

test("shows the size and downloads nothing before the tap", async () => {
  await renderApp(device);

  expect(await screen.findByRole("button", { name: /^Download \(3\.\d MB\)/ })).toBeOnTheScreen();
  expect(device.fetch).toHaveBeenCalledTimes(1);
});

test("opens a working Search after the download", async () => {
  await renderApp(device);

  await downloadDictionary();
  fireEvent.changeText(screen.getByRole("searchbox"), "dewe");

  expect(await screen.findByText("Results")).toBeOnTheScreen();
});

test("shows the progress of the download", async () => {
  const expectedPercent = Math.floor((100 * 2_000_000) / release.manifest.sizeBytes);

  await startStalledDownload();

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: expectedPercent });
  expect(screen.getByText(`Downloading… ${expectedPercent}%`)).toBeOnTheScreen();
});

test("offers the rest of a cancelled download", async () => {
  await startStalledDownload();

  await pressControl("Cancel");

  expect(await screen.findByRole("button", { name: /^Download the rest \(1\.\d MB\)/ })).toBeOnTheScreen();
});

test("completes a stalled download on Retry", async () => {
  await startStalledDownload();
  await advanceTime(30_000);
  await screen.findByText(/The connection stopped responding/);
  device.fetch.mockImplementation(release.fetch);

  await pressControl("Retry");

  expect(await screen.findByRole("searchbox")).toBeOnTheScreen();
});

describe("offline", () => {
  beforeEach(async () => {
    setOnline(false);
    device.fetch.mockRejectedValueOnce(new Error("Network request failed"));
    await renderApp(device);
    await screen.findByText(/You are offline/);
  });

  test("asks the user to connect once", () => {
    expect(screen.getByText("Connect once to download the dictionary")).toBeOnTheScreen();
  });

  test("offers the download after a successful Retry", async () => {
    await pressControl("Retry");

    expect(await screen.findByRole("button", { name: /^Download/ })).toBeOnTheScreen();
  });

  test("offers the download by itself when the connection returns", async () => {
    await act(async () => setOnline(true));

    expect(await screen.findByRole("button", { name: /^Download/ })).toBeOnTheScreen();
  });
});

test.each([
  ["status 500", () => new Response(null, { status: 500 }), /Our server has a problem/],
  ["an invalid manifest", () => Response.json({ version: "new" }), /Our server has a problem/],
  ["a Wi-Fi login page", () => new Response(WIFI_LOGIN_PAGE), /This Wi-Fi network asks you to sign in/],
])("names the cause when the server answers with %s", async (_name, createResponse, expectedMessage) => {
  device.fetch.mockResolvedValue(createResponse());

  await renderApp(device);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("stops waiting for the manifest after 15 seconds", async () => {
  device.fetch.mockImplementation(fetchWithoutResponse);
  await renderApp(device);

  await advanceTime(15_000);

  expect(await screen.findByText(/The connection stopped responding/)).toBeOnTheScreen();
});

describe("with a favorite and a lost pack", () => {
  let runtime;

  beforeEach(async () => {
    runtime = await renderApp(device);
    await downloadDictionary();
    await runtime.userDatabase.runAsync("INSERT INTO favorite VALUES ('dewe', 'dewe', '2027-01-05T10:00:00.000Z')", []);
  });

  async function expectFavoriteAfterDownload() {
    expect(await screen.findByText("Download the dictionary again")).toBeOnTheScreen();
    await downloadDictionary();
    await restartApp(device, "/saved");
    expect(await screen.findByText("köy")).toBeOnTheScreen();
  }

  test("offers the download again when the pack is missing at launch", async () => {
    device.storage.delete("packs/1.db");

    await restartApp(device);

    await expectFavoriteAfterDownload();
  });

  test("offers the download again when the pack is corrupt at launch", async () => {
    await device.files.writeBytes("packs/1.db", new Uint8Array(8192).fill(7));

    await restartApp(device);

    await expectFavoriteAfterDownload();
  });

  test("offers the download again when a search finds the pack corrupt", async () => {
    const pages = await runtime.packStore
      .getState()
      .activePack.database.getAllAsync(
        "SELECT (rootpage - 1) * page_size AS offset FROM sqlite_schema, pragma_page_size WHERE tbl_name LIKE '%term%'",
        [],
      );
    const bytes = await device.files.readBytes("packs/1.db");
    pages.forEach(({ offset }) => bytes.fill(0xff, offset, offset + 16));
    await device.files.writeBytes("packs/1.db", bytes);
    await restartApp(device);

    fireEvent.changeText(await screen.findByRole("searchbox"), "dewe");

    await expectFavoriteAfterDownload();
  });
});
