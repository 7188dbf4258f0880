import fc from "fast-check";
import { GAME_ENTRIES } from "@/dev/testing/test-game-entries";
import { createEntry, openTestPack } from "@/dev/testing/test-pack";
import { selectGuessAnswer, selectMatchRounds } from "./select-words";

const verbs = Object.entries({ wendene: "okumak", werdene: "yemek", vatene: "söylemek", kerdene: "yapmak" }).map(
  ([headword, sense]) => createEntry(headword, sense, { type: "verb" }),
);

/** Returns the rounds of 30 games on `GAME_ENTRIES` and `extraEntries`. */
async function sampleRounds(extraEntries) {
  const pack = openTestPack({ entries: [...GAME_ENTRIES, ...extraEntries] });
  const random = createSeededRandom();
  const rounds = [];
  for (let startPosition = 0; startPosition < 30; startPosition++) {
    rounds.push(...(await selectMatchRounds(pack, startPosition, random)).content);
  }
  return rounds;
}

function createSeededRandom() {
  const values = fc.sample(fc.noBias(fc.nat(99_999)), { seed: 2027, numRuns: 10_000 });
  return () => values.pop() / 100_000;
}

function listIdsOfferedWith(rounds, entryId) {
  const optionIds = rounds.map((round) => round.options.map((option) => option.id));
  return optionIds.filter((ids) => ids.includes(entryId)).flat();
}

test("uses every word once before an answer repeats", async () => {
  const pack = openTestPack({ entries: GAME_ENTRIES });
  const headwords = new Set();
  let position = 1_000_003;

  for (let count = 0; count < GAME_ENTRIES.length; count++) {
    const { content, nextPosition } = await selectGuessAnswer(pack, position);
    headwords.add(content.headword);
    position = nextPosition;
  }

  expect(headwords.size).toBe(GAME_ENTRIES.length);
});

test("selects no answer from a pack without eligible words", async () => {
  expect(await selectGuessAnswer(openTestPack({}), 5)).toBeNull();
});

test("selects no rounds from nine words", async () => {
  const pack = openTestPack({ entries: GAME_ENTRIES.slice(0, 9) });

  expect(await selectMatchRounds(pack, 0, createSeededRandom())).toBeNull();
});

test("asks ten different words", async () => {
  const { content } = await selectMatchRounds(openTestPack({ entries: GAME_ENTRIES }), 7, createSeededRandom());

  expect(new Set(content.map((round) => round.answer.id)).size).toBe(10);
});

test("offers four distinct senses", async () => {
  const rounds = await sampleRounds([]);

  const senseCounts = rounds.map((round) => new Set(round.options.map((option) => option.firstSense)).size);
  expect(new Set(senseCounts)).toEqual(new Set([4]));
});

test("puts the answer at every index", async () => {
  const rounds = await sampleRounds([]);

  expect(new Set(rounds.map(({ answer, options }) => options.indexOf(answer)))).toEqual(new Set([0, 1, 2, 3]));
});

test("offers only words of the answer's type", async () => {
  const rounds = await sampleRounds(verbs);

  expect(new Set(listIdsOfferedWith(rounds, "wendene"))).toEqual(new Set(verbs.map((verb) => verb.id)));
});

test("skips a word whose type has fewer than three distractors", async () => {
  expect(listIdsOfferedWith(await sampleRounds(verbs.slice(0, 3)), "wendene")).toEqual([]);
});

test.each([
  ["their first senses share an equivalent", [createEntry("sere", "baş, kafa"), createEntry("qafike", "Kafa")]],
  ["a later sense is shared", [createEntry("sere", "baş", { senses: ["baş", "kafa"] }), createEntry("qafike", "kafa")]],
  [
    "an ineligible homograph of one has the other's sense",
    [
      createEntry("sere", "baş"),
      createEntry("sere", "kafa", { id: "sere-2", excludeFromGames: true }),
      createEntry("qafike", "kafa"),
    ],
  ],
  [
    "one lists the other as a variant",
    [createEntry("sere", "baş"), createEntry("qafike", "kafa", { variants: ["sere"] })],
  ],
])("never offers two words together when %s", async (_description, entries) => {
  const offeredIds = listIdsOfferedWith(await sampleRounds(entries), "sere");

  expect(offeredIds).toContain("sere");
  expect(offeredIds).not.toContain("qafike");
});

test("offers the same two words together when their senses differ", async () => {
  const rounds = await sampleRounds([createEntry("sere", "baş"), createEntry("qafike", "kafa")]);

  expect(listIdsOfferedWith(rounds, "sere")).toContain("qafike");
});

test("offers new distractors while there are any", async () => {
  const { content } = await selectMatchRounds(openTestPack({ entries: GAME_ENTRIES }), 0, createSeededRandom());

  const distractors = content
    .slice(0, 3)
    .flatMap(({ answer, options }) => options.filter((option) => option !== answer));
  expect(new Set(distractors.map((entry) => entry.id)).size).toBe(9);
});
