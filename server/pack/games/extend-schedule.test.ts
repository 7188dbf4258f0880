import chunk from "lodash/chunk";
import uniq from "lodash/uniq";
import { listSchedule } from "@/core/schedule/schedule-queries";
import { generateSyntheticLexicon } from "@/dev/synthetic-lexicon/generate-synthetic-lexicon";
import { GAME_ENTRIES } from "@/dev/testing/test-game-entries";
import { createEntry, openTestPack } from "@/dev/testing/test-pack";

function buildSchedule(content = {}) {
  return listSchedule(openTestPack({ entries: GAME_ENTRIES, publishedAt: "2027-01-09", ...content }));
}

function updateEntry(entryId, fields) {
  return GAME_ENTRIES.map((entry) => (entry.id === entryId ? { ...entry, ...fields } : entry));
}

test("runs from a week before the build to a year after it", async () => {
  const schedule = await buildSchedule();

  expect([schedule[0].date, schedule.at(-1).date, schedule.length]).toEqual(["2027-01-02", "2028-01-09", 373]);
});

test("does not depend on the order of the entries", async () => {
  expect(await buildSchedule({ entries: GAME_ENTRIES.toReversed() })).toEqual(await buildSchedule());
});

test("takes puzzle answers from the five-letter words", async () => {
  const answers = (await buildSchedule()).map((day) => day.puzzleEntryId);

  expect(uniq(answers).sort()).toEqual(["kutik", "manga", "merre", "serre", "wisar"]);
});

test.each([
  ["dailyWordEntryId", 12],
  ["puzzleEntryId", 5],
])("repeats no %s until the pool of %i is used up", async (field, poolSize) => {
  const cycles = chunk(
    (await buildSchedule()).map((day) => day[field]),
    poolSize,
  );

  expect(cycles.map(uniq)).toEqual(cycles);
});

test("repeats no word of an earlier release", async () => {
  const entries = generateSyntheticLexicon(2500);
  const previousSchedule = await buildSchedule({ entries });

  const schedule = await buildSchedule({ entries, previousSchedule, publishedAt: "2027-12-01" });

  expect(uniq(schedule.map((day) => day.dailyWordEntryId))).toHaveLength(schedule.length);
});

test("schedules only one of two entries with the same spelling", async () => {
  const entries = [createEntry("kutik", "köpek"), createEntry("kutık", "it")];

  expect(uniq((await buildSchedule({ entries })).map((day) => day.puzzleEntryId))).toHaveLength(1);
});

test("keeps the word of the day from revealing the puzzle's answer", async () => {
  const entries = generateSyntheticLexicon(6000).filter((entry) => entry.headword.length === 5);

  const schedule = await buildSchedule({ entries });

  expect(schedule.filter((day) => day.dailyWordEntryId === day.puzzleEntryId)).toEqual([]);
});

test.each([
  ["audio", { audioId: "0123456789abcdef" }],
  ["an example", { examples: [{ zazaki: "merre", turkish: "fare", source: null }] }],
])("starts with the entry that has %s", async (_description, fields) => {
  const [firstDay] = await buildSchedule({ entries: updateEntry("merre", fields) });

  expect(firstDay.dailyWordEntryId).toBe("merre");
});

test("keeps the published dates when a release adds an entry", async () => {
  const previousSchedule = await buildSchedule({ entries: GAME_ENTRIES.slice(1) });

  const schedule = await buildSchedule({ previousSchedule, publishedAt: "2027-03-01" });

  expect(schedule.slice(0, previousSchedule.length)).toEqual(previousSchedule);
});

test.each([
  ["is deleted", { entries: GAME_ENTRIES.filter((entry) => entry.id !== "wisar") }],
  ["is excluded from games", { entries: updateEntry("wisar", { excludeFromGames: true }) }],
  ["is blocked", { blockedWords: ["ilkbahar"] }],
  ["no longer has five letters", { entries: updateEntry("wisar", { headword: "wisare" }) }],
])("replaces only the answer that %s", async (_description, content) => {
  const previousSchedule = await buildSchedule();

  const schedule = await buildSchedule({ previousSchedule, ...content });

  const replacement = expect.stringMatching(/^(kutik|manga|merre|serre)$/);
  const expected = previousSchedule.map((day) => (day.puzzleEntryId === "wisar" ? replacement : day.puzzleEntryId));
  expect(schedule.map((day) => day.puzzleEntryId)).toEqual(expected);
});
