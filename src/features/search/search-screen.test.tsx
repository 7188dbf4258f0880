import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, pressControl, renderApp, restartApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";

const entries = [
  createEntry("çim", "göz", { gender: "m" }),
  createEntry("pird", "köprü"),
  createEntry("merre", "fare", { variants: ["mere"] }),
  createEntry("bira", "ağabey", { senses: ["ağabey", "erkek kardeş"] }),
  createEntry("sare", "baş"),
];

async function typeQuery(text) {
  fireEvent.changeText(await screen.findByRole("searchbox"), text);
  await advanceTime(150);
  // The debounced query starts with the render that follows, and delivers its results on the next timer.
  await advanceTime(1);
}

async function renderResults(text, packEntries = entries) {
  await renderApp(createTestDevice({ entries: packEntries }));
  await typeQuery(text);
}

test("lists a result with its word type, gender and first sense", async () => {
  await renderResults("cim");

  expect(await screen.findByRole("button", { name: "çim" })).toHaveTextContent(/noun, masculine.*göz/);
});

test("does not search before 150 ms have passed", async () => {
  await renderApp(createTestDevice({ entries }));

  fireEvent.changeText(await screen.findByRole("searchbox"), "cim");
  await advanceTime(100);
  await advanceTime(49);

  expect(screen.queryByText("Results")).not.toBeOnTheScreen();
});

test("keeps the later results when an earlier query finishes last", async () => {
  const runtime = await renderApp(createTestDevice({ entries }));
  const { database } = runtime.packStore.getState().activePack;
  const getAllAsync = database.getAllAsync;
  await advanceTime(100);
  jest.spyOn(database, "getAllAsync").mockImplementationOnce(async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, 2000));
    return getAllAsync(...parameters);
  });

  await typeQuery("cim");
  await typeQuery("pird");
  await advanceTime(3000);

  expect(screen.getByText("köprü")).toBeOnTheScreen();
  expect(screen.queryByText("göz")).not.toBeOnTheScreen();
});

test("shows the variant that matched", async () => {
  await renderResults("mere");

  expect(await screen.findByRole("button", { name: "merre" })).toHaveTextContent(/mere/);
});

test("shows the sense that matched in the Turkish direction", async () => {
  await renderResults("kardeş");

  await pressControl(/Switch direction/);

  expect(await screen.findByText("erkek kardeş")).toBeOnTheScreen();
});

test("remembers the direction after a restart", async () => {
  const device = createTestDevice({ entries });
  await renderApp(device);

  await pressControl(/Switch direction/);
  await restartApp(device);

  expect(await screen.findByPlaceholderText("Search in Turkish")).toBeOnTheScreen();
});

test("offers to switch direction for a Turkish word that has Zazaki near matches", async () => {
  await renderResults("fare");
  await screen.findByText("sare");

  await pressControl("Search in Turkish (1 result)");

  expect(await screen.findByText("merre")).toBeOnTheScreen();
});

test("shows No match for an unknown word", async () => {
  await renderResults("qqqq");

  expect(await screen.findByRole("heading", { name: "No match" })).toBeOnTheScreen();
});

test("offers the missing word report below inexact results", async () => {
  await renderResults("pir");

  expect(await screen.findByRole("button", { name: "Report missing word" })).toBeOnTheScreen();
});

test("says why an inflected form matched", async () => {
  await renderResults("birayê");

  expect(await screen.findByRole("button", { name: "bira" })).toHaveTextContent(/inflected form/);
});

test("offers a derived match above the prefix matches that hide it", async () => {
  const prefixEntries = Array.from("bcdfg", (letter) => createEntry(`birayê${letter}`, "örnek"));

  await renderResults("birayê", [...entries, ...prefixEntries]);

  expect(await screen.findByRole("button", { name: "May be a form of bira" })).toBeOnTheScreen();
});

test("inserts a special letter at the cursor", async () => {
  await renderResults("ds");
  const input = screen.getByRole("searchbox");
  fireEvent(input, "focus");
  fireEvent(input, "selectionChange", { nativeEvent: { selection: { start: 1, end: 1 } } });

  await pressControl("Insert ê");

  expect(input).toHaveDisplayValue("dês");
});

test("turns off autocorrect and auto-capitalization", async () => {
  await renderApp(createTestDevice({ entries }));

  expect((await screen.findByRole("searchbox")).props).toMatchObject({ autoCorrect: false, autoCapitalize: "none" });
});

test("opens the entry of a pressed result", async () => {
  await renderResults("pird");
  await screen.findByText("Results");

  await pressControl(/pird/);

  expect(await screen.findByRole("heading", { name: "pird" })).toBeOnTheScreen();
});
