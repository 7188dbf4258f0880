import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getCalendar, listOccurrences } from "@/core/calendar/calendar-queries";
import { StackHeader } from "@/src/lib/components/header";
import { MissingContentScreen } from "@/src/lib/components/missing-content-screen";
import { Screen } from "@/src/lib/components/screen";
import { usePackQuery } from "@/src/lib/hooks/use-pack";
import { CalendarPage } from "./calendar-page";

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const calendar = usePackQuery(["calendar"], getCalendar);
  const occurrences = usePackQuery(["occurrences"], listOccurrences);

  if (calendar === undefined || occurrences === undefined) {
    return <Screen header={<StackHeader title={t("learn.calendar.title")} />} />;
  }
  if (calendar === null) {
    return <MissingContentScreen content="calendar" icon="calendar-month" />;
  }
  return <CalendarPage calendar={calendar} occurrences={occurrences} />;
}
