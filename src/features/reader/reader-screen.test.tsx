import { fireEvent, screen } from "@testing-library/react-native";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { pressControl, renderApp, restartApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

const entries = [
  createEntry("bira", "erkek kardeş"),
  createEntry("çim", "göz"),
  createEntry("wendekar", "öğrenci"),
  createEntry("qisey kerdene", "konuşmak", { type: "verb" }),
];

async function renderEditor(text, device = createTestDevice({ entries })) {
  await renderApp(device, "/reader");
  fireEvent.changeText(await screen.findByLabelText("Zazaki text"), text);
}

async function pressWord(text, word) {
  await renderEditor(text);
  await pressControl("Read");
  await pressControl(word, "link");
}

test("shows the meaning of a pressed inflected word", async () => {
  await pressWord("Birayê Kerîmî", "Birayê");

  expect(await screen.findByText("Birayê: inflected form")).toBeOnTheScreen();
  expect(screen.getByText("erkek kardeş")).toBeOnTheScreen();
});

test("shows the dictionary's spelling of a word found only by folding", async () => {
  await pressWord("cim", "cim");

  expect(await screen.findByText("cim: the dictionary spells it “çim”")).toBeOnTheScreen();
});

test("treats a multi-word verb as one word", async () => {
  await pressWord("Ez qisey kerdene", "qisey kerdene");

  expect(await screen.findByText("konuşmak")).toBeOnTheScreen();
});

test("offers the nearest spelling for an unknown word", async () => {
  await pressWord("wendetar", "wendetar");

  expect(await screen.findByRole("button", { name: "wendekar" })).toBeOnTheScreen();
});

test("prefills the missing word report with an unknown word", async () => {
  await pressWord("Kerîmî", "Kerîmî");

  await pressControl("Report missing word");

  expect(await screen.findByDisplayValue("Kerîmî")).toBeOnTheScreen();
});

test("opens the entry from the sheet", async () => {
  await pressWord("çim", "çim");

  await pressControl("Open entry");

  expect(await screen.findByRole("button", { name: "Suggest correction" })).toBeOnTheScreen();
});

test("counts the words of each mark", async () => {
  await renderEditor("bira çim Kerîmî");

  await pressControl("Read");

  expect(await screen.findByText("2 words are in the dictionary")).toBeOnTheScreen();
  expect(screen.getByText("1 word was not found")).toBeOnTheScreen();
});

test("refuses 5,001 characters with the limit named", async () => {
  await renderEditor("a".repeat(5001));

  expect(screen.getByText(/at most 5,000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Read" })).toBeDisabled();
});

test("pastes the clipboard's text", async () => {
  getStringAsync.mockResolvedValue("Ez wendekar a.");
  await renderEditor("");

  await pressControl("Paste");

  expect(await screen.findByDisplayValue("Ez wendekar a.")).toBeOnTheScreen();
});

test("restores cleared text with Undo", async () => {
  await renderEditor("Ez wendekar a.");

  await pressControl("Clear");
  await pressControl("Undo");

  expect(screen.getByDisplayValue("Ez wendekar a.")).toBeOnTheScreen();
});

test("copies the text", async () => {
  await renderEditor("Ez wendekar a.");
  await pressControl("Read");

  await pressControl("Copy text");

  expect(await screen.findByText("Copied")).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith("Ez wendekar a.");
});

test("keeps the text after a restart", async () => {
  const device = createTestDevice({ entries });
  await renderEditor("wendekar", device);

  await restartApp(device, "/reader");

  expect(await screen.findByRole("link", { name: "wendekar" })).toBeOnTheScreen();
});
