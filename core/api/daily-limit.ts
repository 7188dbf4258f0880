import { addHours } from "date-fns/addHours";
import { min } from "date-fns/min";
import { subHours } from "date-fns/subHours";
import { DAILY_CONTRIBUTION_LIMIT } from "@/core/api/contribution";

// A sliding window, because the server does not know a device's time zone.
const WINDOW_HOURS = 24;

/** Submissions received after the returned time count towards the limit at `now`. */
export function getLimitWindowStart(now: Date): Date {
  return subHours(now, WINDOW_HOURS);
}

/** Returns when a device may submit again, or null when its `timesInWindow` are under the limit. */
export function getLimitExpiry(timesInWindow: Date[]): Date | null {
  return timesInWindow.length < DAILY_CONTRIBUTION_LIMIT ? null : addHours(min(timesInWindow), WINDOW_HOURS);
}
