import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createCalendar, createSpecialDay } from "@/dev/testing/test-reference-content";

const calendar = createCalendar([
  createSpecialDay("Newroze", { kind: "fixed", date: { month: 3, day: 21 } }),
  createSpecialDay("Hawtemal", { kind: "fixed", date: { month: 3, day: 21 } }, { isApproximate: true }),
  createSpecialDay("Gaxan", { kind: "range", start: { month: 12, day: 21 }, end: { month: 1, day: 5 } }),
  createSpecialDay("Roşanê Remezanî", { kind: "hijri", month: 10, day: 1, dayCount: 3 }),
]);

async function renderOnDate(today, url = "/calendar") {
  jest.setSystemTime(new Date(`${today}T12:00`));
  await renderApp(createTestDevice({ calendar, publishedAt: "2027-01-09" }), url);
  await advanceTime(100);
}

test("opens on today with its Zazaki date", async () => {
  await renderOnDate("2027-01-09");

  expect(screen.getByRole("button", { name: "9 January Saturday, Today" })).toBeSelected();
  expect(screen.getByText("9 çele, şeme")).toBeOnTheScreen();
});

test("describes both special days of a tapped date", async () => {
  await renderOnDate("2027-03-01");

  await pressControl("21 March Sunday, Newroze, Hawtemal");

  expect(screen.getByText("Newroze açıklaması.")).toBeOnTheScreen();
  expect(screen.getByText("Hawtemal açıklaması.")).toBeOnTheScreen();
});

test.each([
  ["lunar", "2027-03-10", /can differ by a day/],
  ["regional", "2027-03-21", /can vary by region/],
])("says that a %s date is not exact", async (_kind, today, expectedNote) => {
  await renderOnDate(today);

  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});

test("continues a range from December into January of the next year", async () => {
  await renderOnDate("2027-12-31");

  await pressControl("Next month");

  expect(screen.getByText("Çele 2028")).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^\d+ January.*Gaxan$/)).toHaveLength(5);
});

test("selects a special day from this month's list", async () => {
  await renderOnDate("2027-03-01");

  await pressControl(/9–11 March/);

  expect(screen.getByRole("heading", { name: "Roşanê Remezanî" })).toBeOnTheScreen();
});

test.each([
  [-120, "Nîsane 2027"],
  [120, "Sibate 2027"],
  [-20, "Adare 2027"],
])("shows, after a swipe of %i points, %s", async (translationX, expectedTitle) => {
  await renderOnDate("2027-03-01");

  await act(async () => fireGestureHandler(getByGestureTestId("swipe"), [{ translationX: 0 }, { translationX }]));

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("opens a month of another year from the picker", async () => {
  await renderOnDate("2027-03-01");

  await pressControl(/Adare 2027/);
  await pressControl("Next year");
  await pressControl(/Êlule/);

  expect(screen.getByText("Êlule 2028")).toBeOnTheScreen();
});

test("returns to today", async () => {
  await renderOnDate("2027-01-09");
  await pressControl("Previous month");

  await pressControl("Go to today");

  expect(screen.getByText("9 çele, şeme")).toBeOnTheScreen();
});

test.each([
  ["Previous month", "2026-01-15"],
  ["Next month", "2037-12-15"],
])("disables %s at the end of the pack's years", async (name, today) => {
  await renderOnDate(today);

  expect(screen.getByRole("button", { name })).toBeDisabled();
});

test("asks for an update when today is past the pack's years", async () => {
  await renderOnDate("2040-06-01");

  expect(screen.getByText(/Today is outside this calendar/)).toBeOnTheScreen();
  expect(screen.getByText("Kanûne 2037")).toBeOnTheScreen();
});

test("explains that the pack has no calendar", async () => {
  await renderApp(createTestDevice({ calendar: null }), "/calendar");

  expect(await screen.findByText("No calendar yet")).toBeOnTheScreen();
});

test.each([
  ["2027-01-09", "Next: Roşanê Remezanî, 9 March"],
  ["2027-01-02", "Today: Gaxan"],
])("names the special day for %s on the Learn tab", async (today, expectedText) => {
  await renderOnDate(today, "/learn");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
