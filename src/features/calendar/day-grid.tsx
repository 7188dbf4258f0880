import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Calendar, Occurrence } from "@/core/calendar/calendar-queries";
import { isDateInRange } from "@/core/calendar/date-range";
import { addLocalDays, type LocalDate } from "@/core/dates/local-date";
import { AppText } from "@/src/lib/components/app-text";
import { formatDate } from "@/src/lib/i18n/format";
import { DayCell } from "./day-cell";
import { listMonthWeeks } from "./month-grid";

const REFERENCE_MONDAY = "2024-01-01";
const SHORT_WEEKDAY_LENGTH = 3;

export interface DayGridProps {
  calendar: Calendar;
  occurrences: Occurrence[];
  today: LocalDate;
  /** Also determines the month that is shown. */
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function DayGrid({ calendar, occurrences, today, selectedDate, onSelectDate }: DayGridProps): ReactNode {
  return (
    <>
      <WeekdayRow weekdayNames={calendar.weekdayNames} />
      {listMonthWeeks(selectedDate).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              {date !== null && (
                <DayCell
                  date={date}
                  occurrences={occurrences.filter((occurrence) => isDateInRange(date, occurrence))}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onSelect={onSelectDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

/** Hidden from screen readers, since the label of each day names its weekday. */
function WeekdayRow({ weekdayNames }: { weekdayNames: string[] }): ReactNode {
  return (
    <View aria-hidden style={[styles.row, styles.weekdays]}>
      {weekdayNames.map((name, dayIndex) => (
        <View key={dayIndex} style={styles.column}>
          <AppText variant="zazakiStrong" align="center" maxFontSizeMultiplier={1.2} style={styles.weekdayName}>
            {name.slice(0, SHORT_WEEKDAY_LENGTH)}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
            {formatDate(addLocalDays(REFERENCE_MONDAY, dayIndex), "EEE")}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  column: { flex: 1 },
  weekdays: { paddingVertical: 4 },
  weekdayName: { fontSize: 14, lineHeight: 20 },
});
