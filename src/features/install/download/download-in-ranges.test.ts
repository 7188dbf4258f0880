import { createTestDevice } from "@/dev/testing/test-device";
import { createFileResponse, fetchWithoutResponse, WIFI_LOGIN_PAGE } from "@/dev/testing/test-release";
import { downloadInRanges } from "./download-in-ranges";

const bytes = Buffer.alloc(5_000_000, "1234567");
const file = { url: "/content/1.db", sizeBytes: bytes.length, directory: "download", path: "download/1.db" };

let device;
let onProgress;

beforeEach(() => {
  jest.useFakeTimers();
  onProgress = jest.fn();
  device = createTestDevice(null);
  device.fetch.mockImplementation(fetchFile);
});

async function fetchFile(_url, init) {
  return createFileResponse(bytes, init);
}

function downloadFile(signal = new AbortController().signal) {
  return downloadInRanges(device, file, { signal, onProgress });
}

function storePartialFile(byteCount) {
  return device.files.writeBytes(file.path, new Uint8Array(bytes.subarray(0, byteCount)));
}

async function expectCompleteFile() {
  expect([...device.storage.keys()]).toEqual([file.path]);
  expect(bytes.equals(await device.files.readBytes(file.path))).toBe(true);
}

test("joins the ranges into the file", async () => {
  await downloadFile();

  await expectCompleteFile();
});

test("reports progress that rises to the size of the file", async () => {
  await downloadFile();

  const byteCounts = onProgress.mock.calls.map(([progress]) => progress.receivedBytes);
  expect([...new Set(byteCounts)]).toEqual([0, 2_000_000, 4_000_000, 5_000_000]);
});

test("requests only the bytes that a partial file lacks", async () => {
  await storePartialFile(3_000_001);

  await downloadFile();

  expect(device.fetch.mock.calls.map(([, init]) => init.headers.Range)).toEqual(["bytes=3000001-4999999"]);
  await expectCompleteFile();
});

test("completes a partial file from a server that ignores the Range header", async () => {
  await storePartialFile(2_000_000);
  device.fetch.mockImplementation(async () => createFileResponse(bytes));

  await downloadFile();

  await expectCompleteFile();
});

test("deletes the partial file of another version", async () => {
  await device.files.writeBytes("download/0.db", new Uint8Array(10));

  await downloadFile();

  await expectCompleteFile();
});

test("repeats a range after one dropped connection", async () => {
  device.fetch.mockRejectedValueOnce(new Error("Connection reset"));

  await downloadFile();

  await expectCompleteFile();
});

test("keeps the received ranges when the connection stays down", async () => {
  device.fetch.mockImplementationOnce(fetchFile).mockRejectedValue(new Error("Connection reset"));

  await expect(downloadFile()).rejects.toMatchObject({ code: "unreachable" });
  expect(await device.files.getFileSize(file.path)).toBe(2_000_000);
});

test("keeps a Wi-Fi login page out of the partial file", async () => {
  device.fetch.mockImplementationOnce(fetchFile).mockResolvedValue(new Response(WIFI_LOGIN_PAGE));

  await expect(downloadFile()).rejects.toMatchObject({ code: "captive_portal" });
  expect(await device.files.listFiles(file.directory)).toEqual([{ path: file.path, sizeBytes: 2_000_000 }]);
});

test("rejects a file that is shorter than announced", async () => {
  device.fetch.mockImplementation(async (_url, init) => createFileResponse(bytes.subarray(0, -1), init));

  await expect(downloadFile()).rejects.toMatchObject({ code: "corrupt" });
});

test("sends no request when the file would not fit", async () => {
  jest.spyOn(device.files, "getAvailableBytes").mockResolvedValue(bytes.length);

  await expect(downloadFile()).rejects.toMatchObject({ code: "disk_full" });
  expect(device.fetch).not.toHaveBeenCalled();
});

test("times out when no data arrives", async () => {
  device.fetch.mockImplementation(fetchWithoutResponse);

  const failure = downloadFile().catch((error) => error);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await failure).toMatchObject({ code: "timeout" });
});

test("does not time out while data arrives slowly", async () => {
  const downloadRange = jest.spyOn(device.files, "downloadFile").mockImplementation((_url, _path, options) => {
    setInterval(() => options.onProgress(1), 10_000);
    return new Promise(() => {});
  });

  void downloadFile();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(downloadRange.mock.lastCall[2].signal.aborted).toBe(false);
});

test("does not repeat a cancelled range", async () => {
  const controller = new AbortController();
  device.fetch.mockImplementation(fetchWithoutResponse);
  const download = downloadFile(controller.signal);
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  await expect(download).rejects.toThrow("Aborted");
  expect(device.fetch).toHaveBeenCalledTimes(1);
});
