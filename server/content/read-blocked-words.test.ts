import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createBlockedWordMatcher } from "@/server/pack/games/blocked-word-matcher";
import { readBlockedWords } from "./read-blocked-words";
import { CONTENT_DIRECTORY } from "./read-reference-content";

async function parseBlockedWords(content) {
  const directory = await mkdtemp(path.join(tmpdir(), "cekuye-blocked-"));
  const filePath = path.join(directory, "blocked-words.txt");
  await writeFile(filePath, content);
  return readBlockedWords(filePath).finally(() => rm(directory, { recursive: true }));
}

test("reads a file with a byte order mark, comments and Windows line endings", async () => {
  expect(await parseBlockedWords("\uFEFF# Comment\r\n\r\n yasak* \r\nkötü söz\r\n")).toEqual(["yasak*", "kötü söz"]);
});

test.each([
  ["a wildcard alone", "yasak\n*"],
  ["a comma-separated list", "yasak\nbir, iki"],
  ["another encoding", Buffer.from("yasak\nkötü", "latin1")],
])("names the line that has %s", async (_description, content) => {
  await expect(parseBlockedWords(content)).rejects.toThrow("line 2");
});

describe("the list in content/", () => {
  let hasBlockedWord;

  beforeAll(async () => {
    hasBlockedWord = createBlockedWordMatcher(
      await readBlockedWords(path.join(CONTENT_DIRECTORY, "blocked-words.txt")),
    );
  });

  test.each(["sikilmek", "götü", "Erkek cinsel organı", "gaz çıkarmak", "yarım akıllı", "İBNE", "gâvur", "(kaba) söz"])(
    "blocks %s",
    (text) => {
      expect(hasBlockedWord(text)).toBe(true);
    },
  );

  test.each([
    "sık",
    "SIKILMAK",
    "sıkıntı",
    "eksik",
    "sikke",
    "götürmek",
    "sıçan",
    "amca",
    "ama",
    "âmin",
    "boks",
    "testi",
    "su testisi",
    "görmeme",
    "kaba",
    "sevmek",
    "ırmak",
  ])("allows %s", (text) => {
    expect(hasBlockedWord(text)).toBe(false);
  });
});
