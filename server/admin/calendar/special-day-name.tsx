import type { ReactNode } from "react";
import type { SpecialDay } from "@/core/calendar/calendar-content";
import { ZazakiText } from "@/server/admin/components/zazaki-text";

/** The Zazaki name, or the Turkish one when the day has no other. */
export function SpecialDayName({ specialDay }: { specialDay: SpecialDay }): ReactNode {
  return specialDay.zazakiName === null ? specialDay.turkishName : <ZazakiText>{specialDay.zazakiName}</ZazakiText>;
}
