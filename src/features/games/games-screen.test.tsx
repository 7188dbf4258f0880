import { screen } from "@testing-library/react-native";
import { MAX_SCORES } from "@/core/games/game-result";
import { pressKeys } from "@/dev/testing/game-actions";
import { pressControl, renderApp, restartApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { insertGameResults } from "./results/result-queries";

const entries = [createEntry("kutik", "köpek")];

function createResult(game, score, puzzleDate = null) {
  const playedAt = "2027-01-09T10:00:00.000Z";
  return {
    id: `${game}-${score}`,
    game,
    score,
    maxScore: MAX_SCORES[game],
    playedAt,
    puzzleDate,
    grid: [["correct"]],
    entries: [],
  };
}

async function renderSampleResults() {
  jest.setSystemTime(new Date("2027-01-09T12:00:00"));
  const device = createTestDevice({ entries });
  const { userDatabase } = await renderApp(device, "/games");
  await insertGameResults(userDatabase, [
    createResult("daily", 0, "2027-01-06"),
    createResult("daily", 5, "2027-01-07"),
    createResult("daily", 2, "2027-01-08"),
    createResult("match", 9),
  ]);
  await restartApp(device, "/games");
}

test("shows the fewest tries as the best puzzle result", async () => {
  await renderSampleResults();

  expect(await screen.findByRole("button", { name: "Daily word puzzle" })).toHaveTextContent(/Best: 2 tries/);
});

test.each(["2 day streak", "4 games", "75% win rate"])("summarizes the results with %s", async (label) => {
  await renderSampleResults();

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test("charts the solved puzzles by their number of tries", async () => {
  await renderSampleResults();

  await pressControl("Statistics");

  expect(await screen.findByLabelText("5 tries: 1 puzzle")).toBeOnTheScreen();
});

test("explains the empty statistics", async () => {
  await renderApp(createTestDevice({ entries }), "/games/statistics");

  expect(await screen.findByText("No games yet")).toBeOnTheScreen();
});

test("shows a new best score when the player leaves before the result appears", async () => {
  await renderApp(createTestDevice({ entries }), "/games");
  await pressControl("Guess the word");

  await pressKeys("akuti");
  await pressControl("Back");

  expect(await screen.findByText("Best: 5 / 6")).toBeOnTheScreen();
});

test.each([
  ["Continue", "serre"],
  ["Done", "kutik"],
])("marks the puzzle with %s after the guess %s", async (expectedBadge, guess) => {
  await renderApp(createTestDevice({ entries }), "/games");
  await pressControl("Daily word puzzle");

  await pressKeys(guess);
  await pressControl("Try");
  await pressControl("Back");

  expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
});

test.each(["daily", "guess", "match"])("explains that the pack has too few words for the game %s", async (game) => {
  await renderApp(createTestDevice({ entries: [createEntry("aw", "su")] }), `/games/${game}`);

  expect(await screen.findByText("Not enough words")).toBeOnTheScreen();
});
