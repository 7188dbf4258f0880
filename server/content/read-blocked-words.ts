import { readFile } from "node:fs/promises";
import { ContentError } from "./content-error";

const BLOCKED_WORD = /^\(?\p{L}[\p{L}\p{M} .'-]*\)?\*?$/u;

/** Reads one word or phrase per line. Empty lines and lines that start with `#` are skipped. */
export async function readBlockedWords(filePath: string): Promise<string[]> {
  const lines = (await readFile(filePath, "utf8")).split("\n").map((line) => line.trim());
  const words = lines.filter((line) => line !== "" && !line.startsWith("#"));
  const invalidWord = words.find((word) => !BLOCKED_WORD.test(word));
  if (invalidWord !== undefined) {
    throw new ContentError(
      filePath,
      `line ${lines.indexOf(invalidWord) + 1}: expected one UTF-8 word or phrase with an optional final *, actual="${invalidWord}"`,
    );
  }
  return words;
}
