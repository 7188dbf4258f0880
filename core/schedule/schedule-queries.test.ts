import { GAME_ENTRIES } from "@/dev/testing/test-game-entries";
import { createEntry, openTestPack } from "@/dev/testing/test-pack";
import { getDailyWords, getPuzzleAnswer } from "./schedule-queries";

const pack = openTestPack({
  entries: GAME_ENTRIES,
  publishedAt: "2027-01-09",
  previousSchedule: [
    { date: "2027-01-02", dailyWordEntryId: "pird", puzzleEntryId: "wisar" },
    { date: "2028-01-09", dailyWordEntryId: "dewe", puzzleEntryId: "kutik" },
  ],
});

test("returns the word of each date", async () => {
  const words = await getDailyWords(pack, ["2027-01-02", "2028-01-09"]);

  expect(Object.fromEntries(words)).toMatchObject({
    "2027-01-02": { headword: "pird", firstSense: "köprü" },
    "2028-01-09": { headword: "dewe", firstSense: "köy" },
  });
});

test("repeats the schedule after its last date", async () => {
  expect(await getPuzzleAnswer(pack, "2028-01-10")).toMatchObject({ headword: "wisar" });
});

test("repeats the schedule before its first date", async () => {
  expect(await getPuzzleAnswer(pack, "2027-01-01")).toMatchObject({ headword: "kutik" });
});

test("returns no words from a pack without eligible entries", async () => {
  expect(await getDailyWords(openTestPack({}), ["2027-01-09"])).toEqual(new Map());
});

test("returns no answer from a pack without a five-letter word", async () => {
  expect(await getPuzzleAnswer(openTestPack({ entries: [createEntry("pird", "köprü")] }), "2027-01-09")).toBeNull();
});
