import { expect, type Page } from "@playwright/test";
import type { LocalDate } from "@/core/dates/local-date";
import { listGameWords } from "@/core/games/game-word-queries";
import { KEYBOARD_ROWS, toKeySequence } from "@/core/games/letters";
import type { EntrySummary } from "@/core/lexicon/entry";
import { getPuzzleAnswer } from "@/core/schedule/schedule-queries";
import { queryPack, readManifest } from "@/server/release/read-release";
import { breakLigatures } from "@/src/lib/theme/break-ligatures";

// These actions work in either interface language.

function isDisplayedAs(text: string, displayedText: string) {
  return breakLigatures(text) === breakLigatures(displayedText);
}

export async function readGameWords(releaseDirectory: string) {
  const manifest = await readManifest(releaseDirectory);
  const words = await queryPack(releaseDirectory, manifest, (pack) =>
    listGameWords(pack, { startPosition: 0, limit: manifest.entryCount }),
  );
  return words.map((word) => word.entry);
}

export async function readPuzzleAnswer(releaseDirectory: string, date: LocalDate) {
  const manifest = await readManifest(releaseDirectory);
  return (await queryPack(releaseDirectory, manifest, (pack) => getPuzzleAnswer(pack, date))).headword;
}

export async function expectResultCard(page: Page, score: string) {
  await expect(page.getByRole("img", { name: new RegExp(`^(Result card|Sonuç kartı): .*, ${score}, `) })).toBeVisible();
}

function getKeyButton(page: Page, key: string) {
  return page.getByRole("button", { name: new RegExp(`^${key}( .)*(:|$)`) });
}

export async function typeLetters(page: Page, letters: string) {
  for (const key of toKeySequence(letters)) {
    await getKeyButton(page, key).click();
  }
}

export async function submitGuesses(page: Page, guesses: string[]) {
  for (const guess of guesses) {
    await typeLetters(page, guess);
    await page.getByRole("button", { name: /^(Try|Dene)$/ }).click();
  }
}

/** Returns the key sequences of the `words` that have the clue on screen. Synonyms give several. */
export async function listCandidates(page: Page, words: EntrySummary[]) {
  const clue = await page
    .getByText(/^(What is it in Zazaki|Zazacası nedir)\?$/)
    .locator("+ *")
    .textContent();
  return words.filter((word) => isDisplayedAs(word.firstSense, clue)).map((word) => toKeySequence(word.headword));
}

export function getAbsentLetters(candidates: string[], letterCount: number) {
  const absentKeys = KEYBOARD_ROWS.flat().filter((key) => !candidates.join("").includes(key));
  return absentKeys.slice(0, letterCount).join("");
}

/** Types each candidate up to its first absent letter, until no tile is blank. */
export async function winGuessGame(page: Page, words: EntrySummary[]) {
  const incompleteWord = page.getByRole("img", { name: /^(Word: .*blank|Kelime: .*boş)/ });
  for (const candidate of await listCandidates(page, words)) {
    for (const key of candidate) {
      await typeLetters(page, key);
      if (await incompleteWord.isHidden()) {
        return;
      }
      if (/: (absent|yok)$/.test(await getKeyButton(page, key).getAttribute("aria-label"))) {
        break;
      }
    }
  }
}

function hasSense(words: EntrySummary[], displayedText: string) {
  return words.some((word) => isDisplayedAs(word.firstSense, displayedText));
}

export async function selectMatchOption(page: Page, words: EntrySummary[], isCorrect: boolean) {
  const headword = await page.getByRole("heading").last().textContent();
  const askedWords = words.filter((word) => isDisplayedAs(word.headword, headword));
  const options = (await page.getByRole("button").allTextContents()).filter((text) => hasSense(words, text));
  const name = options.find((option) => hasSense(askedWords, option) === isCorrect);
  await page.getByRole("button", { name, exact: true }).click();
}

/** Plays `correctCount` rounds correctly, then `wrongCount` rounds wrongly. */
export async function playMatchRounds(page: Page, words: EntrySummary[], { correctCount = 0, wrongCount = 0 }) {
  for (let index = 0; index < correctCount + wrongCount; index++) {
    await expect(page.getByText(/^(What is it in Turkish|Türkçesi nedir)\?$/)).toBeVisible();
    await selectMatchOption(page, words, index < correctCount);
    await page.getByRole("button", { name: /^(Continue|See the result|Devam et|Sonucu gör)$/ }).click();
  }
}
