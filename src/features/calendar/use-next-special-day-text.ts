import { useTranslation } from "react-i18next";
import { listOccurrences } from "@/core/calendar/calendar-queries";
import { usePackQuery } from "@/src/lib/hooks/use-pack";
import { useToday } from "@/src/lib/hooks/use-today";
import { formatDate } from "@/src/lib/i18n/format";
import { findNextOccurrence } from "./calendar-rules";

/** Names today's special day or the next one. Returns undefined while loading, and when the pack has neither. */
export function useNextSpecialDayText(): string | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const occurrence = findNextOccurrence(usePackQuery(["occurrences"], listOccurrences) ?? [], today);
  if (occurrence === undefined) {
    return undefined;
  }
  const name = occurrence.zazakiName ?? occurrence.turkishName;
  return occurrence.startDate > today
    ? t("calendar.nextSpecialDay", { name, date: formatDate(occurrence.startDate, "d MMMM") })
    : t("calendar.currentSpecialDay", { name });
}
