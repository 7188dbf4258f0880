import { toLocalDate } from "@/core/dates/local-date";
import { installDictionary } from "@/e2e/support/app-actions";
import { expect, test } from "@/e2e/support/app-fixtures";
import { captureScreen } from "@/e2e/support/capture-screen";
import {
  expectResultCard,
  getAbsentLetters,
  listCandidates,
  playMatchRounds,
  readGameWords,
  readPuzzleAnswer,
  selectMatchOption,
  submitGuesses,
  typeLetters,
  winGuessGame,
} from "@/e2e/support/game-actions";

// A game does not scroll, so it is inspected on the shortest supported screen.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

async function captureGameScreen(page, name) {
  await captureScreen(page, `games-${name}`, VIEWPORTS);
}

async function captureHelp(page, game) {
  await page.getByRole("button", { name: "Nasıl oynanır?" }).click();
  await expect(page.getByRole("heading", { name: "Nasıl oynanır?" })).toBeInViewport();
  await captureGameScreen(page, `${game}-help`);
  await page.getByRole("button", { name: "Anladım" }).click();
  await expect(page.getByRole("heading", { name: "Nasıl oynanır?" })).toBeHidden();
}

test.beforeEach(async ({ page }) => {
  await installDictionary(page);
  await page.getByRole("tab", { name: "Oyunlar" }).click();
});

test("hub, daily puzzle and statistics", async ({ page, starterDirectory }) => {
  const answer = await readPuzzleAnswer(starterDirectory, toLocalDate(new Date()));
  await expect(page.getByText("Yeni", { exact: true })).toBeVisible();
  await captureGameScreen(page, "hub-new");
  await page.getByRole("button", { name: "İstatistikler" }).click();
  await expect(page.getByText("Henüz oyun oynamadın")).toBeVisible();
  await captureGameScreen(page, "statistics-empty");

  await page.getByRole("button", { name: "Günün bulmacasını oyna" }).click();
  await captureHelp(page, "puzzle");
  await submitGuesses(page, ["aeiun", `${answer.slice(2)}qq`, `qq${answer.slice(2)}`]);
  await typeLetters(page, answer.slice(0, 3));
  await page.getByRole("button", { name: "Dene", exact: true }).click();
  await expect(page.getByRole("button", { name: /: doğru$/ }).first()).toBeVisible();
  await captureGameScreen(page, "puzzle");

  await submitGuesses(page, [answer.slice(3)]);
  await expectResultCard(page, "4 / 6");
  await captureGameScreen(page, "puzzle-result");
  await page.getByRole("button", { name: "Geri" }).click();
  await captureGameScreen(page, "statistics");
  await page.getByRole("button", { name: "Geri" }).click();
  await captureGameScreen(page, "hub");
});

test("guess the word", async ({ page, starterDirectory }) => {
  const words = await readGameWords(starterDirectory);
  await page.getByRole("button", { name: "Kelimeyi bul" }).click();
  await captureHelp(page, "guess");
  const candidates = await listCandidates(page, words);
  await typeLetters(page, candidates[0][0] + getAbsentLetters(candidates, 2));
  await captureGameScreen(page, "guess");

  await winGuessGame(page, words);
  await expectResultCard(page, "[1-4] / 6");
  await captureGameScreen(page, "guess-result");
});

test("meaning match", async ({ page, starterDirectory }) => {
  const words = await readGameWords(starterDirectory);
  await page.getByRole("button", { name: "Anlam eşleştirme" }).click();
  await playMatchRounds(page, words, { correctCount: 2 });
  await selectMatchOption(page, words, false);
  await captureGameScreen(page, "match-incorrect");
  await captureHelp(page, "match");

  await page.getByRole("button", { name: "Devam et" }).click();
  await captureGameScreen(page, "match");
  await expect(page.getByText("Süre doldu")).toBeVisible();
  await captureGameScreen(page, "match-timeout");

  await page.getByRole("button", { name: "Devam et" }).click();
  await playMatchRounds(page, words, { correctCount: 6 });
  await expectResultCard(page, "8 / 10");
  await captureGameScreen(page, "match-result");
});
