import { format } from "date-fns/format";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { toLocalDate } from "@/core/dates/local-date";
import { formatRelativeDate } from "@/src/lib/i18n/format";

/** Rounds up to the minute, so that the wait is over at the displayed time. */
export function formatUpcomingTime(time: Date | string): string {
  const roundedTime = roundToNearestMinutes(time, { roundingMethod: "ceil" });
  return `${formatRelativeDate(toLocalDate(roundedTime), toLocalDate(new Date()))} ${format(roundedTime, "HH:mm")}`;
}
