import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { phoneSharingService } from "./phone-sharing-service";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const CACHE_URI = "file:///cache/DocumentPicker/1.json";

/** The asset has no `size`, which an Android document provider may omit. */
function mockPickedCopy() {
  const copy = { size: 2, text: async () => "{}", delete: jest.fn() };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: CACHE_URI, name: "backup.json" }] });
  File.mockImplementation((uri) => (uri === CACHE_URI ? copy : {}));
  return copy;
}

test("shares text as a message", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await phoneSharingService.shareText("dewe");

  expect(Share.share).toHaveBeenCalledWith({ message: "dewe" });
});

test.each([
  ["image/png", "public.png"],
  ["application/json", "public.json"],
])("shares a file of type %s with the iOS type identifier %s", async (mimeType, UTI) => {
  await phoneSharingService.shareFile("file:///documents/shared", mimeType);

  expect(shareAsync).toHaveBeenLastCalledWith("file:///documents/shared", { mimeType, UTI });
});

test("requests a readable copy of a file of any type", async () => {
  mockPickedCopy();

  await phoneSharingService.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: true });
});

test("resolves to null when the user cancels the picker", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneSharingService.pickFile()).toBeNull();
});

test("reads the size and text from the picked copy", async () => {
  mockPickedCopy();

  const file = await phoneSharingService.pickFile();

  expect([file.sizeBytes, await file.readText()]).toEqual([2, "{}"]);
});

test("deletes the picked copy on request", async () => {
  const copy = mockPickedCopy();

  (await phoneSharingService.pickFile()).deleteCopy();

  expect(copy.delete).toHaveBeenCalledTimes(1);
});
