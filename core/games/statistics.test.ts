import { getStreaks, getTotals, getTryDistribution } from "./statistics";

const scoreCounts = [
  { game: "daily", score: 0, count: 1 },
  { game: "daily", score: 3, count: 4 },
  { game: "daily", score: 5, count: 2 },
  { game: "guess", score: 0, count: 1 },
  { game: "match", score: 6, count: 1 },
  { game: "match", score: 7, count: 1 },
];

test("computes the win rate over all games", () => {
  expect(getTotals(scoreCounts)).toMatchObject({ playedCount: 10, winPercent: 70 });
});

test("counts a meaning match as won from seven points", () => {
  expect(getTotals(scoreCounts, "match").wonCount).toBe(1);
});

test("has no best score after losses only", () => {
  expect(getTotals(scoreCounts, "guess").bestScore).toBeNull();
});

test("counts solved puzzles by their number of tries", () => {
  expect(getTryDistribution(scoreCounts)).toEqual([0, 2, 0, 4, 0, 0]);
});

test.each([
  ["is 0 without a solved puzzle", [], { current: 0, longest: 0 }],
  ["includes today", [2, 1, 0], { current: 3, longest: 3 }],
  ["continues while today's puzzle is unplayed", [2, 1], { current: 2, longest: 2 }],
  ["ends after a missed day", [3, 2], { current: 0, longest: 2 }],
  ["starts again after a gap", [6, 5, 4, 0], { current: 1, longest: 3 }],
])("the streak %s", (_description, agesInDays, expected) => {
  expect(getStreaks(agesInDays, false)).toEqual(expected);
});

test("the streak ends when today's puzzle is lost", () => {
  expect(getStreaks([2, 1], true).current).toBe(0);
});
