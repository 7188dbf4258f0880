import { act, fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, pressControl, renderApp, restartApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { buildTestPack } from "@/dev/testing/test-pack";
import { createGuide } from "@/dev/testing/test-reference-content";
import { getPackPath } from "@/src/lib/data/pack-files";

const guide = createGuide({
  Çoğul: "- _dîk**î**_ = horozlar",
  İzafe:
    "| Ad | Örnek |\n|---|---|\n| eril | _çim**ê** kerge_ = tavuğun gözü |\n\n- Böyle yaz: _awa serdine_\n- Böyle değil: _awo serdin_",
  Zamirler: "Zamirler **ayrı** yazılır.",
});
const revisedGuide = guide.map((section) =>
  section.id === "izafe" ? { ...section, title: "Tamlama", order: 9 } : section,
);
const guideWithoutEzafe = guide.filter((section) => section.id !== "izafe");

async function renderGuide(url = "/guide") {
  const device = createTestDevice({ guide });
  await renderApp(device, url);
  return device;
}

async function restartWithNewerPack(device, newerGuide, url) {
  await act(() => device.files.writeBytes(getPackPath(2), buildTestPack({ version: 2, guide: newerGuide })));
  await restartApp(device, url);
}

async function renderBookmarkedSection() {
  const device = await renderGuide("/guide/izafe");
  await pressControl("Add bookmark");
  await screen.findByRole("button", { name: "Remove bookmark" });
  return device;
}

async function renderSectionWithNote(text) {
  const device = await renderGuide("/guide/izafe");
  fireEvent.changeText(await screen.findByPlaceholderText("Add a note"), text);
  await screen.findByText("Note saved", {}, { timeout: 5000 });
  return device;
}

async function typeQuery(text) {
  fireEvent.changeText(await screen.findByRole("searchbox", { name: "Search the guide" }), text);
  await advanceTime(150);
}

test("opens a section from the table of contents", async () => {
  await renderGuide();

  await pressControl("Çoğul");

  expect(await screen.findByText("horozlar")).toBeOnTheScreen();
});

test("labels a table row with its column names", async () => {
  await renderGuide("/guide/izafe");

  expect(await screen.findByRole("listitem")).toHaveAccessibleName("Ad: eril; Örnek: çimê kerge tavuğun gözü");
});

test.each([
  [100, 1],
  [358, 0],
])("in a width of %i points, a table has %i scroll hints", async (width, expectedCount) => {
  await renderGuide("/guide/izafe");

  fireEvent(await screen.findByRole("listitem"), "layout", { nativeEvent: { layout: { width } } });

  expect(screen.queryAllByText("Scroll the table sideways", { hidden: true })).toHaveLength(expectedCount);
});

test("returns to the contents in one step after paging to the next section", async () => {
  await renderGuide();
  await pressControl("İzafe");
  await pressControl("Next section: Zamirler");
  await screen.findByText("Zamirler ayrı yazılır.");

  await pressControl("Back");

  expect(await screen.findByRole("tab", { name: "Contents" })).toBeOnTheScreen();
});

test("opens the section that contains a search term typed with plain letters", async () => {
  await renderGuide();
  await typeQuery("cime");

  await pressControl(/çimê kerge/);

  expect(await screen.findByRole("heading", { name: "İzafe" })).toBeOnTheScreen();
});

test("offers the dictionary for a search term that the guide lacks", async () => {
  await renderGuide("/guide/izafe");
  await pressControl("Search the guide");
  await typeQuery("pird");

  await pressControl("Search the dictionary");

  expect(await screen.findByRole("searchbox", { name: /Zazaki/ })).toHaveDisplayValue("pird");
});

test("keeps a bookmark when a newer pack renames and moves its section", async () => {
  const device = await renderBookmarkedSection();

  await restartWithNewerPack(device, revisedGuide, "/guide");
  await pressControl("Bookmarks", "tab");

  expect(await screen.findByRole("button", { name: "Remove bookmark: Tamlama" })).toBeOnTheScreen();
});

test("marks a bookmark whose section a newer pack lacks", async () => {
  const device = await renderBookmarkedSection();

  await restartWithNewerPack(device, guideWithoutEzafe, "/guide");
  await pressControl("Bookmarks", "tab");

  expect(await screen.findByRole("button", { name: "İzafe" })).toHaveTextContent(/Section removed/);
});

test("undoes the removal of a bookmark", async () => {
  await restartApp(await renderBookmarkedSection(), "/guide");
  await pressControl("Bookmarks", "tab");
  await pressControl("Remove bookmark: İzafe");
  await screen.findByText("No bookmarks yet");

  await pressControl("Undo");

  expect(await screen.findByRole("button", { name: "Remove bookmark: İzafe" })).toBeOnTheScreen();
});

test("keeps a note when a newer pack renames and moves its section", async () => {
  const device = await renderSectionWithNote("Sondaki -e düşer.");

  await restartWithNewerPack(device, revisedGuide, "/guide/izafe");

  expect(await screen.findByRole("heading", { name: "Tamlama" })).toBeOnTheScreen();
  expect(await screen.findByDisplayValue("Sondaki -e düşer.")).toBeOnTheScreen();
});

test("keeps a note when a newer pack lacks its section", async () => {
  const device = await renderSectionWithNote("Sondaki -e düşer.");

  await restartWithNewerPack(device, guideWithoutEzafe, "/guide/izafe");

  expect(await screen.findByText("Section removed")).toBeOnTheScreen();
  expect(await screen.findByDisplayValue("Sondaki -e düşer.")).toBeOnTheScreen();
});

test("lists a section's note in Saved", async () => {
  await restartApp(await renderSectionWithNote("Sondaki -e düşer."), "/saved");

  await pressControl("Notes", "tab");

  expect(await screen.findByText("Sondaki -e düşer.")).toBeOnTheScreen();
});

test("shows the not-found screen for a link to an unknown section", async () => {
  await renderGuide("/guide/unknown");

  expect(await screen.findByText("Page not found")).toBeOnTheScreen();
});

test("explains that the pack has no guide", async () => {
  await renderApp(createTestDevice({ guide: [] }), "/guide");

  expect(await screen.findByText("No guide yet")).toBeOnTheScreen();
});
