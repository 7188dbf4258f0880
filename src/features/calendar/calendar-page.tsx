import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import type { Calendar, Occurrence } from "@/core/calendar/calendar-queries";
import { doRangesOverlap, isDateInRange } from "@/core/calendar/date-range";
import type { LocalDate } from "@/core/dates/local-date";
import { AppText } from "@/src/lib/components/app-text";
import { Banner } from "@/src/lib/components/banner";
import { StackHeader } from "@/src/lib/components/header";
import { IconButton } from "@/src/lib/components/icon-button";
import { ScrollScreen } from "@/src/lib/components/screen";
import { useToday } from "@/src/lib/hooks/use-today";
import { clampToCalendar, getDefaultDate, isInCalendar } from "./calendar-rules";
import { DayPanel } from "./day-panel";
import { MonthCard } from "./month-card";
import { getMonthRange } from "./month-grid";
import { MonthList } from "./month-list";

export function CalendarPage({ calendar, occurrences }: { calendar: Calendar; occurrences: Occurrence[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [requestedDate, setRequestedDate] = useState(today);
  const selectedDate = clampToCalendar(requestedDate, calendar);
  const month = getMonthRange(selectedDate);
  const monthOccurrences = occurrences.filter((occurrence) => doRangesOverlap(occurrence, month));

  function showDate(date: LocalDate): void {
    setRequestedDate(date);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const header = (
    <StackHeader title={t("learn.calendar.title")}>
      <IconButton icon="calendar-today" label={t("calendar.showToday")} onPress={() => showDate(today)} />
    </StackHeader>
  );
  return (
    <ScrollScreen header={header} scrollRef={scrollRef}>
      {!isInCalendar(today, calendar) && (
        <Banner tone="warning" icon="calendar-alert" message={t("calendar.outdated")} />
      )}
      <MonthCard
        calendar={calendar}
        occurrences={monthOccurrences}
        today={today}
        selectedDate={selectedDate}
        onSelectDate={setRequestedDate}
        onSelectMonth={(nextMonth) => setRequestedDate(getDefaultDate(nextMonth, today, occurrences))}
      />
      <DayPanel
        calendar={calendar}
        date={selectedDate}
        occurrences={monthOccurrences.filter((occurrence) => isDateInRange(selectedDate, occurrence))}
      />
      <MonthList
        month={month}
        occurrences={monthOccurrences}
        nextOccurrence={occurrences.find((occurrence) => occurrence.startDate > month.endDate)}
        onSelectDate={showDate}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t("calendar.coverage", { firstYear: calendar.firstYear, lastYear: calendar.lastYear })}
      </AppText>
    </ScrollScreen>
  );
}
