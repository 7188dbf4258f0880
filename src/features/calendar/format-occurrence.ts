import compact from "lodash/compact";
import type { Occurrence } from "@/core/calendar/calendar-queries";
import { type DateRange, isDateInRange } from "@/core/calendar/date-range";
import { formatDate } from "@/src/lib/i18n/format";
import { getMonthRange } from "./month-grid";

/** Returns the line below a special day's title: its Turkish name unless that is the title, and the dates of a range. */
export function formatOccurrenceSubtitle(occurrence: Occurrence): string | undefined {
  const { zazakiName, turkishName, startDate, endDate } = occurrence;
  const parts = compact([zazakiName !== null && turkishName, startDate !== endDate && formatDateRange(occurrence)]);
  return parts.length === 0 ? undefined : parts.join(" · ");
}

/** Returns "13–15 February" or "21 December – 5 January". */
function formatDateRange({ startDate, endDate }: DateRange): string {
  const endText = formatDate(endDate, "d MMMM");
  return isDateInRange(endDate, getMonthRange(startDate))
    ? `${formatDate(startDate, "d")}–${endText}`
    : `${formatDate(startDate, "d MMMM")} – ${endText}`;
}
