import { hash } from "node:crypto";
import { File, Paths } from "expo-file-system";
import { HttpStatusError } from "@/src/lib/services/file-service";
import { phoneFileService as files } from "./phone-file-service";

// These tests run the library's JavaScript on the in-memory native module that it ships for Jest.

const PACK_URL = "https://cekuye.test/content/1.db";

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((item) => item.delete());
});

test("treats a missing file as empty", async () => {
  expect(await files.getFileSize("packs/1.db")).toBe(0);
});

test("treats a missing directory as empty", async () => {
  expect(await files.listFiles("packs")).toEqual([]);
});

test("ignores the deletion of a missing file", async () => {
  await expect(files.deleteFile("packs/1.db")).resolves.toBeUndefined();
});

test("lists relative paths, least recently written first", async () => {
  await files.writeBytes("clips/a.mp3", Uint8Array.of(1));
  await files.writeBytes("clips/b.mp3", Uint8Array.of(1));
  await files.writeBytes("clips/a.mp3", Uint8Array.of(1, 2));

  expect(await files.listFiles("clips")).toEqual([
    { path: "clips/b.mp3", sizeBytes: 1 },
    { path: "clips/a.mp3", sizeBytes: 2 },
  ]);
});

test("appends to a file that the first append creates", async () => {
  await files.appendBytes("download/1.db", Uint8Array.of(1, 2));
  await files.appendBytes("download/1.db", Uint8Array.of(3));

  expect(await files.readBytes("download/1.db")).toEqual(Uint8Array.of(1, 2, 3));
});

test("reads a byte range", async () => {
  await files.writeBytes("audio/pack.zip", Uint8Array.of(1, 2, 3, 4));

  expect(await files.readBytes("audio/pack.zip", { offset: 1, length: 2 })).toEqual(Uint8Array.of(2, 3));
});

test("computes the SHA-256 of a file", async () => {
  await files.writeBytes("packs/1.db", new TextEncoder().encode("abc"));

  expect(await files.computeSha256("packs/1.db")).toBe(hash("sha256", "abc"));
});

test("moves a file over an existing one", async () => {
  await files.writeBytes("packs/1.db", Uint8Array.of(1));
  await files.writeBytes("download/1.db", Uint8Array.of(2));

  await files.moveFile("download/1.db", "packs/1.db");

  expect(await files.readBytes("packs/1.db")).toEqual(Uint8Array.of(2));
  expect(await files.listFiles("download")).toEqual([]);
});

test("keeps an imported file after the system clears its cache", async () => {
  const recording = new File(Paths.cache, "recording.m4a");
  recording.write(Uint8Array.of(7));

  await files.importFile(recording.uri, "recordings/1.m4a");
  recording.delete();

  expect(await files.readBytes("recordings/1.m4a")).toEqual(Uint8Array.of(7));
});

test("sums the files of every directory", async () => {
  await files.writeBytes("packs/1.db", new Uint8Array(30));
  await files.writeBytes("SQLite/user.db", new Uint8Array(12));

  expect(await files.getUsedBytes()).toBe(42);
});

test("reports the progress of a download up to the size of the file", async () => {
  const onProgress = jest.fn();

  await files.downloadFile(PACK_URL, "download/range", { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(await files.getFileSize("download/range"));
});

test("requests a cancellable range that the system does not cache", async () => {
  const downloadFileAsync = jest.spyOn(File, "downloadFileAsync");
  const { signal } = new AbortController();

  await files.downloadFile(PACK_URL, "download/range", { headers: { Range: "bytes=0-9" }, signal });

  expect(downloadFileAsync).toHaveBeenCalledWith(
    PACK_URL,
    expect.any(File),
    expect.objectContaining({ headers: { Range: "bytes=0-9", "Cache-Control": "no-store" }, signal }),
  );
});

test.each([
  ["Android", "Unable to download a file: response has status: 404"],
  ["iOS", "Unable to download a file: response has status 404"],
])("reads the HTTP status from the error message of %s", async (_platform, message) => {
  jest.spyOn(File, "downloadFileAsync").mockRejectedValue(new Error(message));

  await expect(files.downloadFile(PACK_URL, "download/range", {})).rejects.toEqual(new HttpStatusError(PACK_URL, 404));
});

test("passes on a download error that has no HTTP status", async () => {
  const error = new Error("Unable to resolve host");
  jest.spyOn(File, "downloadFileAsync").mockRejectedValue(error);

  await expect(files.downloadFile(PACK_URL, "download/range", {})).rejects.toBe(error);
});
