import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createCalendar, createSpecialDay } from "@/dev/testing/test-reference-content";
import { readCalendar } from "./read-calendar";
import { CONTENT_DIRECTORY } from "./read-reference-content";

const newroz = createSpecialDay("Newroze", { kind: "fixed", date: { month: 3, day: 21 } });

async function readCalendarFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), "cekuye-calendar-"));
  const filePath = path.join(directory, "calendar.json");
  await writeFile(filePath, JSON.stringify(content));
  return readCalendar(filePath).finally(() => rm(directory, { recursive: true }));
}

test("reads at least 12 special days from the starter calendar", async () => {
  const { specialDays } = await readCalendar(path.join(CONTENT_DIRECTORY, "calendar.json"));

  expect(specialDays.length).toBeGreaterThanOrEqual(12);
});

test.each([
  ["30 February", [{ ...newroz, rule: { kind: "fixed", date: { month: 2, day: 30 } } }], "no such day.*rule.date.day"],
  ["an unknown rule kind", [{ ...newroz, rule: { kind: "solar" } }], "rule.kind"],
  ["a misspelled field", [{ ...newroz, zazaki: "Newroze" }], 'Unrecognized key: "zazaki"'],
  ["a repeated id", [newroz, newroz], 'Duplicate id "newroze"'],
])("names the file and the cause for %s", async (_description, specialDays, expectedCause) => {
  await expect(readCalendarFile(createCalendar(specialDays))).rejects.toThrow(
    new RegExp(`calendar.json: .*${expectedCause}`, "s"),
  );
});
