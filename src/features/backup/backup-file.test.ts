import fc from "fast-check";
import set from "lodash/set";
import {
  createBackupText,
  createFavorite,
  createHistoryItem,
  createNote,
  createPickedFile,
  seedUserDatabase,
} from "@/dev/testing/test-personal-data";
import { createTestDevice } from "@/dev/testing/test-device";
import { BackupError, MAX_BACKUP_BYTES, readBackupFile } from "./backup-file";

fc.configureGlobal({ seed: 20270321, numRuns: 300 });

const validText = createBackupText({
  favorites: [createFavorite("dewe")],
  notes: [createNote("dewe", "köy")],
  history: [createHistoryItem("dewe")],
});

function replaceValue(path, value) {
  return JSON.stringify(set(JSON.parse(validText), path, value));
}

function listValuePaths(value) {
  const children = typeof value === "object" ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [[key], ...listValuePaths(child).map((path) => [key, ...path])]);
}

test.each([
  ["an empty file", "unreadable", ""],
  ["a truncated backup", "unreadable", validText.slice(0, -10)],
  ["another app's JSON file", "wrong_format", '{"words":[]}'],
  ["a backup of version 2", "newer_version", '{"format":"cekuye-backup","version":2}'],
  ["an invalid timestamp", "invalid_data", replaceValue("data.favorites.0.addedAt", "yesterday")],
  ["an unknown theme", "invalid_data", replaceValue("settings.theme", "blue")],
])("refuses %s with code %s", async (_description, code, text) => {
  await expect(readBackupFile(createPickedFile(text))).rejects.toMatchObject({ code });
});

test("refuses an oversized file without reading it", async () => {
  const file = { ...createPickedFile(validText), sizeBytes: MAX_BACKUP_BYTES + 1 };

  await expect(readBackupFile(file)).rejects.toMatchObject({ code: "too_large" });
  expect(file.readText).not.toHaveBeenCalled();
});

test("refuses a file that the system cannot decode as text", async () => {
  const file = createPickedFile("");
  file.readText.mockRejectedValue(new Error("The text encoding of the contents could not be determined"));

  await expect(readBackupFile(file)).rejects.toMatchObject({ code: "unreadable" });
});

test("reads a backup that a text editor saved with a byte order mark and CRLF", async () => {
  const editedText = `\uFEFF${JSON.stringify(JSON.parse(validText), null, 2).replaceAll("\n", "\r\n")}`;

  expect(await readBackupFile(createPickedFile(editedText))).toEqual(await readBackupFile(createPickedFile(validText)));
});

test("refuses arbitrary text and JSON with a BackupError", () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(fc.string({ unit: "binary" }), fc.json()), (text) =>
      expect(readBackupFile(createPickedFile(text))).rejects.toBeInstanceOf(BackupError),
    ),
  ));

test("a backup with any one value replaced is either stored or refused with a BackupError", () =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom(...listValuePaths(JSON.parse(validText))), fc.jsonValue(), async (path, value) => {
      const error = await readBackupFile(createPickedFile(replaceValue(path, value)))
        .then(({ data }) => seedUserDatabase(createTestDevice(null), data))
        .then(
          () => null,
          (reason) => reason,
        );

      expect([null, expect.any(BackupError)]).toContainEqual(error);
    }),
  ));
