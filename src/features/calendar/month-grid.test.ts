import { getMonthRange, listMonthWeeks } from "./month-grid";

test("ends a leap February on the 29th", () => {
  expect(listMonthWeeks("2028-02-10").at(-1)).toEqual(["2028-02-28", "2028-02-29", null, null, null, null, null]);
});

test("puts a Sunday in the last column", () => {
  expect(listMonthWeeks("2027-08-15")[0]).toEqual([null, null, null, null, null, null, "2027-08-01"]);
});

test.each([
  ["2027-02-01", 4],
  ["2027-03-31", 5],
  ["2027-05-01", 6],
])("lays out the month of %s in %i rows", (date, expectedRowCount) => {
  expect(listMonthWeeks(date)).toHaveLength(expectedRowCount);
});

test("steps from 31 January to February", () => {
  expect(getMonthRange("2027-01-31", 1)).toEqual({ startDate: "2027-02-01", endDate: "2027-02-28" });
});
