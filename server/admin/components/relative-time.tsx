import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { intlFormatDistance } from "date-fns/intlFormatDistance";
import { isSameYear } from "date-fns/isSameYear";
import type { ReactNode } from "react";
import { useLanguage } from "@/server/admin/localization";
import type { Language } from "@/server/admin/page-context";

/** Shows "2 hours ago" or "yesterday", and the date for anything older, in the server's time zone. */
export function RelativeTime({ time }: { time: Date }): ReactNode {
  const language = useLanguage();
  return (
    <time dateTime={time.toISOString()} title={time.toLocaleString(language)}>
      {formatRelativeTime(time, new Date(), language)}
    </time>
  );
}

function formatRelativeTime(time: Date, now: Date, language: Language): string {
  if (differenceInCalendarDays(now, time) <= 1) {
    return intlFormatDistance(time, now, { locale: language });
  }
  const year = isSameYear(time, now) ? undefined : "numeric";
  return time.toLocaleDateString(language, { day: "numeric", month: "long", year });
}
