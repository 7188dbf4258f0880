import { listRuleDates } from "./list-rule-dates";

function listStartDates(rule, firstYear, lastYear) {
  return listRuleDates(rule, firstYear, lastYear).map((range) => range.startDate);
}

test("lists 29 February in leap years only", () => {
  expect(listStartDates({ kind: "fixed", date: { month: 2, day: 29 } }, 2027, 2032)).toEqual([
    "2028-02-29",
    "2032-02-29",
  ]);
});

test("lists a range that crosses the new year at both ends of a year", () => {
  const rule = { kind: "range", start: { month: 12, day: 21 }, end: { month: 1, day: 5 } };

  expect(listRuleDates(rule, 2027, 2027)).toEqual([
    { startDate: "2026-12-21", endDate: "2027-01-05" },
    { startDate: "2027-12-21", endDate: "2028-01-05" },
  ]);
});

test("ends a range on 28 February when the year has no 29th", () => {
  const rule = { kind: "range", start: { month: 2, day: 20 }, end: { month: 2, day: 29 } };

  expect(listRuleDates(rule, 2027, 2028).map((range) => range.endDate)).toEqual(["2027-02-28", "2028-02-29"]);
});

test.each([
  ["first", ["2026-03-04", "2027-03-03", "2028-03-01"]],
  ["fourth", ["2026-03-25", "2027-03-24", "2028-03-22"]],
  ["last", ["2026-03-25", "2027-03-31", "2028-03-29"]],
])("finds the %s Wednesday of March in three years", (week, expectedDates) => {
  const rule = { kind: "weekday", month: 3, week, weekday: "wednesday", dayCount: 1 };

  expect(listStartDates(rule, 2026, 2028)).toEqual(expectedDates);
});

test("finds a lunar feast in three years", () => {
  expect(listRuleDates({ kind: "hijri", month: 10, day: 1, dayCount: 3 }, 2023, 2025)).toEqual([
    { startDate: "2023-04-21", endDate: "2023-04-23" },
    { startDate: "2024-04-10", endDate: "2024-04-12" },
    { startDate: "2025-03-30", endDate: "2025-04-01" },
  ]);
});

test("finds a lunar feast twice in a year that contains it twice", () => {
  const startDates = listStartDates({ kind: "hijri", month: 10, day: 1, dayCount: 3 }, 2033, 2033);

  expect(startDates).toEqual([expect.stringContaining("2033-01"), expect.stringContaining("2033-12")]);
});

test("sorts listed dates and omits repeated ones and those of other years", () => {
  const startDates = ["2027-09-01", "2040-01-01", "2027-02-09", "2027-02-09"];

  expect(listStartDates({ kind: "listed", startDates, dayCount: 3 }, 2026, 2028)).toEqual(["2027-02-09", "2027-09-01"]);
});
