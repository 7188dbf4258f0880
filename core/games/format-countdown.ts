import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { addLocalDays, parseLocalDate, toLocalDate } from "@/core/dates/local-date";

/** Returns the time from `now` to the next local midnight as `HH:mm:ss`. A day can have 23 or 25 hours. */
export function formatCountdown(now: Date): string {
  const midnight = parseLocalDate(addLocalDays(toLocalDate(now), 1));
  const seconds = differenceInSeconds(midnight, now);
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((value) => String(value).padStart(2, "0"))
    .join(":");
}
