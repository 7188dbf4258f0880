import { addSeconds } from "date-fns/addSeconds";
import { parseISO } from "date-fns/parseISO";
import { addLocalDays, type LocalDate, toLocalDate } from "@/core/dates/local-date";

// iOS keeps at most 64 pending notifications.
const REMINDER_DAY_COUNT = 60;
// iOS rejects a trigger whose time passes before the request reaches it.
const SCHEDULING_MARGIN_SECONDS = 5;

export interface ReminderTime {
  date: LocalDate;
  time: Date;
}

/** Returns the moment of the local clock time `clockTime` (`HH:mm`) on `date`. */
export function getTimeOnDate(date: LocalDate, clockTime: string): Date {
  return parseISO(`${date}T${clockTime}`);
}

/** Returns the next 60 daily occurrences of `clockTime` after `now`. */
export function listReminderTimes(clockTime: string, now: Date): ReminderTime[] {
  const today = toLocalDate(now);
  const firstDayOffset = getTimeOnDate(today, clockTime) > addSeconds(now, SCHEDULING_MARGIN_SECONDS) ? 0 : 1;
  return Array.from({ length: REMINDER_DAY_COUNT }, (_, index) => {
    const date = addLocalDays(today, firstDayOffset + index);
    return { date, time: getTimeOnDate(date, clockTime) };
  });
}
