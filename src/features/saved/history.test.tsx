import { fireEvent, screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { createHistoryItem, seedUserDatabase } from "@/dev/testing/test-personal-data";

// These entries never become the word of the day, whose card would repeat their text.
const entries = [
  createEntry("dewe", "köy", { excludeFromGames: true }),
  createEntry("pird", "köprü", { excludeFromGames: true }),
];

async function renderHistory(history, url = "/saved?list=history") {
  const device = createTestDevice({ entries });
  await seedUserDatabase(device, { history });
  await renderApp(device, url);
}

async function openHistory() {
  await pressControl("Saved", "tab");
  await pressControl("History", "tab");
}

test("lists an opened entry on the home screen", async () => {
  await renderHistory([], "/entry/dewe");
  await screen.findByRole("heading", { name: "dewe" });

  await pressControl("Back");

  expect(await screen.findByRole("button", { name: "dewe" })).toHaveTextContent(/köy/);
});

test("does not record a query that was only typed", async () => {
  await renderHistory([], "/");

  fireEvent.changeText(await screen.findByRole("searchbox"), "dew");
  await advanceTime(1000);
  await openHistory();

  expect(await screen.findByText("No history yet")).toBeOnTheScreen();
});

test("records a submitted query", async () => {
  await renderHistory([], "/");

  fireEvent.changeText(await screen.findByRole("searchbox"), "dew");
  fireEvent(screen.getByRole("searchbox"), "submitEditing");
  await openHistory();

  expect(await screen.findByRole("button", { name: "Zazaki search" })).toHaveTextContent(/dew/);
});

test("reruns a query in its own direction", async () => {
  await renderHistory([createHistoryItem("köprü", new Date(), { direction: "tr_zza", entryId: null })]);

  await pressControl("Turkish search");

  expect(await screen.findByText("pird")).toBeOnTheScreen();
});

test("groups lookups by day", async () => {
  await renderHistory([createHistoryItem("pird", subDays(new Date(), 1)), createHistoryItem("dewe")]);

  const elements = await screen.findAllByText(/^(Today|Yesterday|dewe|pird)$/);

  expect(elements.map((element) => element.props.children)).toEqual(["Today", "dewe", "Yesterday", "pird"]);
});

test("opens the history from the home screen", async () => {
  await renderHistory([createHistoryItem("dewe")], "/");

  await pressControl("See all");

  expect(await screen.findByRole("tab", { name: "History" })).toBeSelected();
});

test("restores a removed lookup on Undo", async () => {
  await renderHistory([createHistoryItem("dewe")]);
  await pressControl("Remove dewe");
  await screen.findByText("No history yet");

  await pressControl("Undo");

  expect(await screen.findByText("köy")).toBeOnTheScreen();
});

test("clears the history after confirmation", async () => {
  await renderHistory([createHistoryItem("dewe")]);

  await pressControl("Clear history");
  await pressControl("Clear");

  expect(await screen.findByText("No history yet")).toBeOnTheScreen();
});

test("keeps the history when the confirmation is cancelled", async () => {
  await renderHistory([createHistoryItem("dewe")]);

  await pressControl("Clear history");
  await pressControl("Cancel");
  await advanceTime(100);

  expect(screen.getByText("köy")).toBeOnTheScreen();
});
