import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { findResultCardLabel, swapPack } from "@/dev/testing/game-actions";
import { advanceTime, pressControl, renderApp, setAppState } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { GAME_ENTRIES } from "@/dev/testing/test-game-entries";

let device;
let runtime;

beforeEach(async () => {
  device = createTestDevice({ entries: GAME_ENTRIES });
  runtime = await renderApp(device, "/games/match");
  await screen.findByText("Question 1 / 10");
});

function getAnswer() {
  return GAME_ENTRIES.find(({ headword }) => screen.queryByText(headword) !== null);
}

async function selectCorrectOption() {
  await pressControl(getAnswer().senses[0]);
}

async function selectWrongOption() {
  const answer = getAnswer();
  await pressControl(GAME_ENTRIES.find((entry) => entry !== answer && screen.queryByText(entry.senses[0])).senses[0]);
}

async function playRounds(roundCount, selectOption) {
  for (let index = 0; index < roundCount; index++) {
    await selectOption();
    await pressControl(/^(Continue|See the result)$/);
  }
}

test("scores a correct option", async () => {
  await selectCorrectOption();

  expect(screen.getByLabelText("Score: 1")).toBeOnTheScreen();
});

test("marks the correct option after a wrong selection", async () => {
  await selectWrongOption();

  expect(screen.getByLabelText(`${getAnswer().senses[0]}: correct answer`)).toBeOnTheScreen();
});

test("announces the answer when the 15 seconds are over", async () => {
  const { headword, senses } = getAnswer();

  await advanceTime(15_000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(`Time is up. ${headword}: ${senses[0]}`);
});

test("does not count the time in the background", async () => {
  await advanceTime(3000);

  await setAppState("background");
  await advanceTime(60_000);
  await setAppState("active");
  await advanceTime(2000);

  expect(screen.getByLabelText("10 seconds left")).toBeOnTheScreen();
});

test("does not count the time in the help sheet", async () => {
  await pressControl("How to play");
  await advanceTime(60_000);
  await pressControl("Got it");

  expect(screen.getByLabelText("15 seconds left")).toBeOnTheScreen();
});

test("ends after ten rounds with the score", async () => {
  await playRounds(2, selectWrongOption);
  await playRounds(8, selectCorrectOption);

  expect(await findResultCardLabel()).toContain("Meaning match, 8 / 10");
});

test("lists only the missed words in the result", async () => {
  const missedEntry = getAnswer();

  await playRounds(1, selectWrongOption);
  await playRounds(9, selectCorrectOption);
  await findResultCardLabel();

  expect(GAME_ENTRIES.filter(({ headword }) => screen.queryByText(headword) !== null)).toEqual([missedEntry]);
});

test("keeps its rounds when the pack is swapped", async () => {
  await playRounds(1, selectCorrectOption);

  await swapPack(device, runtime, GAME_ENTRIES.slice(0, 1));
  await selectCorrectOption();

  expect(screen.getByLabelText("Score: 2")).toBeOnTheScreen();
});
