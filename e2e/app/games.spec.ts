import { readFile } from "node:fs/promises";
import { addDays } from "date-fns/addDays";
import times from "lodash/times";
import { toLocalDate } from "@/core/dates/local-date";
import { getEntryRow, installDictionary } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import {
  expectResultCard,
  getAbsentLetters,
  listCandidates,
  playMatchRounds,
  readGameWords,
  readPuzzleAnswer,
  submitGuesses,
  typeLetters,
  winGuessGame,
} from "@/e2e/support/game-actions";

function readPngHeader(bytes) {
  return { format: bytes.toString("ascii", 1, 4), width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
}

test.beforeEach(async ({ page }) => {
  await installDictionary(page);
  await page.getByRole("tab", { name: "Games" }).click();
});

test("acceptance 9: a completed puzzle shares an image and is blocked until the next day", async ({
  page,
  starterDirectory,
}) => {
  const answer = await readPuzzleAnswer(starterDirectory, toLocalDate(new Date()));
  await page.getByRole("button", { name: "Daily word puzzle" }).click();
  await submitGuesses(page, ["aeiun", answer]);
  await expectResultCard(page, "2 / 6");

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share" }).click();
  const imagePath = test.info().outputPath("result.png");
  await (await download).saveAs(imagePath);
  expect(readPngHeader(await readFile(imagePath))).toEqual({ format: "PNG", width: 1080, height: 1200 });

  await page.reload();
  await expect(getEntryRow(page, answer)).toBeVisible();
  await expect(page.getByText("until the next puzzle")).toBeVisible();
  await expect(page.getByRole("button", { name: "Try", exact: true })).toBeHidden();

  await page.clock.setSystemTime(addDays(new Date(), 1));
  await page.reload();
  await expect(page.getByRole("img", { name: "Try 1: empty" })).toBeVisible();
});

test("six wrong tries lose the puzzle, also with reduced motion", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.goto("/games/daily");

  await submitGuesses(
    page,
    times(6, () => "qqqqq"),
  );

  await expectResultCard(page, "X / 6");
});

test("Guess the word is won, played again and lost", async ({ page, starterDirectory }) => {
  const words = await readGameWords(starterDirectory);
  await page.getByRole("button", { name: "Guess the word" }).click();

  await winGuessGame(page, words);
  await expectResultCard(page, "[1-6] / 6");

  await page.getByRole("button", { name: "Play again" }).click();
  await typeLetters(page, getAbsentLetters(await listCandidates(page, words), 6));
  await expectResultCard(page, "0 / 6");
});

test("Meaning match is won, played again and lost", async ({ page, starterDirectory }) => {
  const words = await readGameWords(starterDirectory);
  await page.getByRole("button", { name: "Meaning match" }).click();

  await playMatchRounds(page, words, { correctCount: 10 });
  await expectResultCard(page, "10 / 10");

  await page.getByRole("button", { name: "Play again" }).click();
  await playMatchRounds(page, words, { correctCount: 3, wrongCount: 7 });
  await expectResultCard(page, "3 / 10");
});
