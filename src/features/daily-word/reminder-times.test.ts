import { execFileSync } from "node:child_process";

/** Runs in a child process, because a Jest test cannot change its own time zone. */
function listReminderTimesInZone(timeZone, now) {
  const script = `const { listReminderTimes } = require("./src/features/daily-word/reminder-times.ts");
    JSON.stringify(listReminderTimes("09:00", new Date("${now}")))`;
  return JSON.parse(
    execFileSync(process.execPath, ["--require", "tsx/cjs", "--print", script], {
      env: { ...process.env, TZ: timeZone },
    }),
  );
}

test("keeps the local clock time across the daylight-saving change in Berlin", () => {
  expect(listReminderTimesInZone("Europe/Berlin", "2027-03-27T06:00Z").slice(0, 2)).toEqual([
    { date: "2027-03-27", time: "2027-03-27T08:00:00.000Z" },
    { date: "2027-03-28", time: "2027-03-28T07:00:00.000Z" },
  ]);
});

test.each([
  ["Pacific/Kiritimati", "2027-01-11"],
  ["Pacific/Pago_Pago", "2027-01-10"],
])("starts on the local date in %s", (timeZone, expectedDate) => {
  expect(listReminderTimesInZone(timeZone, "2027-01-10T12:00Z")[0].date).toBe(expectedDate);
});
