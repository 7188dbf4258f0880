import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { captureRef } from "react-native-view-shot";
import { findResultCardLabel, pressKeys, swapPack } from "@/dev/testing/game-actions";
import { advanceTime, pressControl, renderApp, restartApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { GAME_ENTRIES } from "@/dev/testing/test-game-entries";
import { createEntry } from "@/dev/testing/test-pack";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(async () => "file:///cache/card.png") }));

const URL = "/games/daily";
let device;

beforeEach(() => {
  jest.setSystemTime(new Date("2027-01-09T22:30:00"));
  device = createTestDevice({
    entries: GAME_ENTRIES,
    previousSchedule: [
      { date: "2027-01-09", dailyWordEntryId: "pird", puzzleEntryId: "wisar" },
      { date: "2027-01-10", dailyWordEntryId: "dewe", puzzleEntryId: "kutik" },
    ],
  });
});

async function submitGuesses(...guesses) {
  for (const guess of guesses) {
    await pressKeys(guess);
    await pressControl("Try");
  }
}

async function renderGuesses(...guesses) {
  const runtime = await renderApp(device, URL);
  await submitGuesses(...guesses);
  return runtime;
}

async function setDate(date) {
  jest.setSystemTime(new Date(`${date}T00:00:01`));
  await advanceTime(1000);
  await advanceTime(0);
}

describe("playing", () => {
  test("shows the feedback for each letter of a guess", async () => {
    await renderGuesses("serre");

    expect(
      screen.getByLabelText("Try 1: s: in another place, e: absent, r: in another place, r: absent, e: absent"),
    ).toBeOnTheScreen();
  });

  test("announces the feedback", async () => {
    await renderGuesses("hezar");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Try 1: h: absent, e: absent, z: absent, a: correct, r: correct",
    );
  });

  test("marks the keys after the tiles have flipped", async () => {
    await renderGuesses("hezar");

    await advanceTime(1000);

    expect(screen.getByRole("button", { name: "r: correct" })).toBeOnTheScreen();
  });

  test("deletes the last letter", async () => {
    await renderGuesses();
    await pressKeys("wis");

    await pressControl("Delete the last letter");

    expect(screen.getByLabelText("Try 1: w, i")).toBeOnTheScreen();
  });

  test("asks for five letters when the row is incomplete", async () => {
    await renderGuesses("wis");

    expect(screen.getByText("Type five letters first")).toBeOnTheScreen();
  });

  test("explains repeated letters in the help sheet", async () => {
    await renderGuesses();

    await pressControl("How to play");

    expect(screen.getByText(/only one r of “serre”/)).toBeOnTheScreen();
  });

  test("is lost after six wrong tries", async () => {
    await renderGuesses(...Array(6).fill("serre"));

    expect(await findResultCardLabel()).toContain("X / 6");
  });
});

describe("the result", () => {
  test("has a card with the game, the tries and the date", async () => {
    await renderGuesses("serre", "wisar");

    expect(await findResultCardLabel()).toBe("Result card: Daily word puzzle, 2 / 6, 9 January 2027");
  });

  test("keeps the answer off the card", async () => {
    await renderGuesses("wisar");

    expect(screen.getByLabelText(await findResultCardLabel())).not.toHaveTextContent(/wisar/);
  });

  test("links to the answer's entry", async () => {
    await renderGuesses("wisar");
    await findResultCardLabel();

    await pressControl("wisar");

    expect(await screen.findByRole("heading", { name: "wisar" })).toBeOnTheScreen();
  });

  test("passes the captured card to the share sheet", async () => {
    await renderGuesses("wisar");
    await findResultCardLabel();

    await pressControl("Share");
    await advanceTime(0);

    expect(device.sharing.shareFile).toHaveBeenCalledWith("file:///cache/card.png", "image/png");
  });

  test("reports a failed capture", async () => {
    captureRef.mockRejectedValueOnce(new Error("No space left on device"));
    await renderGuesses("wisar");
    await findResultCardLabel();

    await pressControl("Share");

    expect(await screen.findByText(/That did not work/)).toBeOnTheScreen();
  });

  test("can be saved again after a failed write", async () => {
    const { userDatabase } = await renderGuesses("serre");
    await userDatabase.runAsync("PRAGMA query_only = ON", []);
    await submitGuesses("wisar");
    await findResultCardLabel();
    await userDatabase.runAsync("PRAGMA query_only = OFF", []);

    await pressControl("Retry");
    await restartApp(device, URL);

    expect(await findResultCardLabel()).toContain("2 / 6");
  });
});

describe("one play per date", () => {
  test("shows a countdown instead of a second play after a restart", async () => {
    await renderGuesses("wisar");

    await restartApp(device, URL);

    expect(await screen.findByText(/^01:29:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Try|Today’s puzzle)$/ })).not.toBeOnTheScreen();
  });

  test("offers the next puzzle when the countdown ends", async () => {
    await renderGuesses("wisar");
    await findResultCardLabel();

    await setDate("2027-01-10");
    await pressControl("Today’s puzzle");
    await submitGuesses("kutik");

    expect(await findResultCardLabel()).toContain("1 / 6, 10 January 2027");
  });

  test("keeps the guesses after a restart", async () => {
    await renderGuesses("serre");

    await restartApp(device, URL);

    expect(await screen.findByLabelText(/^Try 1: s: in another place/)).toBeOnTheScreen();
  });

  test("keeps the answer of a puzzle in progress at midnight", async () => {
    await renderGuesses("serre");

    await setDate("2027-01-10");
    await submitGuesses("wisar");

    expect(await findResultCardLabel()).toContain("2 / 6, 9 January 2027");
  });

  test("resumes yesterday's puzzle after a restart", async () => {
    await renderGuesses("serre");
    await setDate("2027-01-10");

    await restartApp(device, URL);

    expect(await screen.findByText("Continuing the puzzle of 9 January")).toBeOnTheScreen();
  });

  test("does not resume an older puzzle", async () => {
    await renderGuesses("serre");
    await setDate("2027-01-11");

    await restartApp(device, URL);

    expect(await screen.findByLabelText("Try 1: empty")).toBeOnTheScreen();
  });

  test("replaces a puzzle without guesses at midnight", async () => {
    await renderGuesses();
    await screen.findByLabelText("Try 1: empty");

    await setDate("2027-01-10");
    await submitGuesses("kutik");

    expect(await findResultCardLabel()).toContain("1 / 6, 10 January 2027");
  });

  test("keeps today's answer after an update that removes its entry", async () => {
    const runtime = await renderGuesses();
    await screen.findByLabelText("Try 1: empty");

    await swapPack(device, runtime, [createEntry("manga", "inek")]);
    await restartApp(device, URL);
    await submitGuesses("wisar");

    expect(await findResultCardLabel()).toContain("1 / 6");
  });
});
