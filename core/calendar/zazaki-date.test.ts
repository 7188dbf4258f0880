import { createCalendar } from "@/dev/testing/test-reference-content";
import { formatZazakiDate } from "./zazaki-date";

test.each([
  ["2027-01-09", "9 çele, şeme"],
  ["2027-03-21", "21 adare, yewşeme"],
  ["2027-12-06", "6 kanûne, dişeme"],
])("formats %s as %s", (date, expectedText) => {
  expect(formatZazakiDate(date, createCalendar([]))).toBe(expectedText);
});
