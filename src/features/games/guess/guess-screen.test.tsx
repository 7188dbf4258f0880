import { screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { gameResultSchema } from "@/core/games/game-result";
import { findResultCardLabel, pressKeys, swapPack } from "@/dev/testing/game-actions";
import { pressControl, renderApp, restartApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { listGameResults } from "@/src/features/games/results/result-queries";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
}));

const URL = "/games/guess";
const entries = [createEntry("kutık", "köpek")];

async function renderLetters(keys) {
  await renderApp(createTestDevice({ entries }), URL);
  await pressKeys(keys);
}

test("shows the Turkish meaning as the clue", async () => {
  await renderLetters("");

  expect(await screen.findByText("köpek")).toBeOnTheScreen();
});

test("reveals a letter in the answer's spelling", async () => {
  await renderLetters("ki");

  expect(screen.getByLabelText("Word: k, blank, blank, ı, k")).toBeOnTheScreen();
});

test("takes one life for a wrong letter that is pressed twice", async () => {
  await renderLetters("aa");

  expect(screen.getByText("5 lives left")).toBeOnTheScreen();
});

test("announces a wrong letter with the remaining lives", async () => {
  await renderLetters("a");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("a: absent. 5 lives left");
});

test("plays the success haptic at a win", async () => {
  await renderLetters("akuti");

  expect(notificationAsync).toHaveBeenLastCalledWith("success");
});

test("scores a win by the remaining lives", async () => {
  await renderLetters("aekuti");

  expect(await findResultCardLabel()).toContain("Guess the word, 4 / 6");
});

test("shows the word with its meaning after a loss", async () => {
  await renderLetters("abcdef");
  await findResultCardLabel();

  expect(screen.getByRole("button", { name: "kutık" })).toHaveTextContent(/köpek/);
});

test("starts a new game from the result", async () => {
  await renderLetters("akuti");
  await findResultCardLabel();

  await pressControl("Play again");

  expect(await screen.findByText("6 lives left")).toBeOnTheScreen();
});

test("continues with the next word after a restart", async () => {
  const device = createTestDevice({ entries: [...entries, createEntry("pird", "köprü")] });
  await renderApp(device, URL);
  const firstClue = (await screen.findByText(/^köp/)).props.children;

  await restartApp(device, URL);

  expect(await screen.findByText(/^köp/)).not.toHaveTextContent(firstClue);
});

test("keeps the game in progress when the pack is swapped", async () => {
  const device = createTestDevice({ entries });
  const runtime = await renderApp(device, URL);
  await pressKeys("ak");

  await swapPack(device, runtime, [createEntry("pird", "köprü")]);
  await pressKeys("u");

  expect(screen.getByText("köpek")).toBeOnTheScreen();
  expect(screen.getByLabelText("Word: k, u, blank, blank, k")).toBeOnTheScreen();
});

test("stores one result that a backup accepts", async () => {
  const { userDatabase } = await renderApp(createTestDevice({ entries }), URL);

  await pressKeys("abcdekutif");

  const results = await listGameResults(userDatabase);
  expect(gameResultSchema.array().parse(results)).toMatchObject([{ game: "guess", score: 1, maxScore: 6 }]);
});
