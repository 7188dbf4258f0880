import { execFileSync } from "node:child_process";

const SCRIPT = `
  const { toLocalDate } = require("@/core/dates/local-date");
  const { formatCountdown } = require("@/core/games/format-countdown");
  const { getPuzzleAnswer } = require("@/core/schedule/schedule-queries");
  const { GAME_ENTRIES } = require("@/dev/testing/test-game-entries");
  const { openTestPack } = require("@/dev/testing/test-pack");
  const { time, previousSchedule } = JSON.parse(process.argv[1]);
  const pack = openTestPack({ entries: GAME_ENTRIES, publishedAt: "2027-01-09", previousSchedule });
  getPuzzleAnswer(pack, toLocalDate(new Date(time))).then(({ headword }) =>
    console.log(JSON.stringify({ answer: headword, countdown: formatCountdown(new Date(time)) })));
`;

const previousSchedule = [
  { date: "2027-03-27", dailyWordEntryId: null, puzzleEntryId: "kutik" },
  { date: "2027-03-28", dailyWordEntryId: null, puzzleEntryId: "wisar" },
  { date: "2027-03-29", dailyWordEntryId: null, puzzleEntryId: "manga" },
  { date: "2027-10-31", dailyWordEntryId: null, puzzleEntryId: "serre" },
];

/** Runs in a child process, because Jest cannot change the time zone of a running test. */
function getPuzzleInZone(timeZone, time) {
  const nodeArguments = ["--require", "tsx/cjs", "--eval", SCRIPT, JSON.stringify({ time, previousSchedule })];
  return JSON.parse(execFileSync(process.execPath, nodeArguments, { env: { ...process.env, TZ: timeZone } }));
}

test.each([
  ["at UTC+14", "Pacific/Kiritimati", "2027-03-28T10:30Z", { answer: "manga", countdown: "23:30:00" }],
  ["at UTC−11", "Pacific/Pago_Pago", "2027-03-28T10:30Z", { answer: "kutik", countdown: "00:30:00" }],
  ["on a 23-hour day", "Europe/Berlin", "2027-03-27T23:30Z", { answer: "wisar", countdown: "22:30:00" }],
  ["after a 23-hour day", "Europe/Berlin", "2027-03-28T22:30Z", { answer: "manga", countdown: "23:30:00" }],
  ["on a 25-hour day", "Europe/Berlin", "2027-10-30T22:30Z", { answer: "serre", countdown: "24:30:00" }],
])("the puzzle follows the local date %s", (_description, timeZone, time, expected) => {
  expect(getPuzzleInZone(timeZone, time)).toEqual(expected);
});
