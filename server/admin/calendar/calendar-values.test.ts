import { createSpecialDay } from "@/dev/testing/test-reference-content";
import { getSpecialDayValues, parseSpecialDayValues } from "./calendar-values";

function parseListedDates(startDates) {
  const values = { turkishName: "Bayram", description: "Metin.", kind: "listed", "listed.dayCount": "1" };
  return parseSpecialDayValues("feast", { ...values, "listed.startDates": startDates }, "en");
}

test.each([
  { kind: "fixed", date: { month: 3, day: 21 } },
  { kind: "range", start: { month: 12, day: 21 }, end: { month: 1, day: 5 } },
  { kind: "weekday", month: 3, week: "last", weekday: "wednesday", dayCount: 8 },
  { kind: "hijri", month: 12, day: 10, dayCount: 4 },
  { kind: "listed", startDates: ["2027-02-09", "2028-02-08"], dayCount: 3 },
])("reads an unchanged form back as the same $kind rule", (rule) => {
  const specialDay = createSpecialDay("Roşan", rule, { isApproximate: true });

  expect(parseSpecialDayValues(specialDay.id, getSpecialDayValues(specialDay), "en").content).toEqual(specialDay);
});

test("accepts listed dates with any usual separator", () => {
  const { content } = parseListedDates(" 9.2.2027\n\n08/02/2028, 2029-02-13\n");

  expect(content.rule.startDates).toEqual(["2027-02-09", "2028-02-08", "2029-02-13"]);
});

test.each(["", "29.02.2027", "9.2.27", "9 Şubat 2027"])("refuses the listed dates “%s”", (startDates) => {
  expect(parseListedDates(startDates).errors["listed.startDates"]).toContain("day.month.year");
});
