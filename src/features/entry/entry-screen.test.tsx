import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { pressControl, renderApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const entries = [
  createEntry("dewe", "köy", {
    gender: "f",
    senses: ["köy", "kırsal yer"],
    variants: ["dew", "dewı"],
    tags: ["yerleşim"],
    examples: [{ zazaki: "Ez dewe ra yena.", turkish: "Köyden geliyorum.", source: null }],
    sources: ["Örnek kaynak"],
  }),
  createEntry("ez", "ben", { type: "pronoun" }),
  createEntry("menge", "ay"),
  createEntry("aşme", "ay"),
];

async function renderEntry(entryId) {
  const device = createTestDevice({ entries });
  await renderApp(device, `/entry/${entryId}`);
  await screen.findByRole("heading", { name: entryId });
  return device;
}

test.each([
  ["word type", "noun"],
  ["gender spelled out", "feminine"],
  ["tags", "yerleşim"],
  ["variants", "dew, dewı"],
  ["further senses", "kırsal yer"],
  ["example sentence", "Ez dewe ra yena."],
  ["example translation", "Köyden geliyorum."],
  ["sources", "Örnek kaynak"],
])("shows the %s", async (_field, expectedText) => {
  await renderEntry("dewe");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("opens another entry with the same meaning", async () => {
  await renderEntry("menge");

  await pressControl("aşme");

  expect(await screen.findByRole("heading", { name: "aşme" })).toBeOnTheScreen();
});

test("explains a pressed word of an example sentence", async () => {
  await renderEntry("dewe");

  await pressControl("Ez", "link");

  expect(await screen.findByText("ben")).toBeOnTheScreen();
});

test("invites a recording when the entry has none", async () => {
  await renderEntry("dewe");

  expect(screen.getByText(/has no recording yet/)).toBeOnTheScreen();
});

test("shares the entry as text with its link", async () => {
  const device = await renderEntry("menge");

  await pressControl("Share");

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    "menge (noun)\n1. ay\n\nÇekuye, Zazaki–Turkish dictionary\ncekuye://entry/menge",
  );
});

test("copies the headword as written on a long press", async () => {
  await renderApp(createTestDevice({ entries: [createEntry("sifir", "sıfır")] }), "/entry/sifir");

  fireEvent(await screen.findByRole("heading", { name: "sif\u200Cir" }), "longPress");
  await screen.findByText("Copied");

  expect(setStringAsync).toHaveBeenCalledWith("sifir");
});
