import range from "lodash/range";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Calendar } from "@/core/calendar/calendar-queries";
import { type DateRange, isDateInRange } from "@/core/calendar/date-range";
import { type LocalDate, parseLocalDate } from "@/core/dates/local-date";
import { AppText } from "@/src/lib/components/app-text";
import { Touchable } from "@/src/lib/components/touchable";
import { formatDate } from "@/src/lib/i18n/format";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";
import { getMonthTitle, isInCalendar } from "./calendar-rules";
import { getMonthRange } from "./month-grid";
import { Stepper } from "./stepper";

interface MonthPickerProps {
  calendar: Calendar;
  selectedDate: LocalDate;
  onSelect: (month: DateRange) => void;
}

/** The twelve months of a year under their Zazaki names. */
export function MonthPicker({ calendar, selectedDate, onSelect }: MonthPickerProps): ReactNode {
  const palette = usePalette();
  const [year, setYear] = useState(parseLocalDate(selectedDate).getFullYear());
  const months = range(12).map((monthOffset) => getMonthRange(`${year}-01-01`, monthOffset));
  return (
    <>
      <Stepper
        unit="year"
        canStep={(step) => isInCalendar(`${year + step}-01-01`, calendar)}
        onStep={(step) => setYear(year + step)}
      >
        <AppText role="heading" aria-live="polite" variant="heading" align="center">
          {year}
        </AppText>
      </Stepper>
      <View style={styles.months}>
        {months.map((month) => {
          const isSelected = isDateInRange(selectedDate, month);
          return (
            <Touchable
              key={month.startDate}
              accessibilityState={{ selected: isSelected }}
              onPress={() => onSelect(month)}
              style={[styles.month, { backgroundColor: isSelected ? palette.accent : palette.background }]}
            >
              <AppText
                variant="zazakiStrong"
                color={isSelected ? "onAccent" : "text"}
                align="center"
                maxFontSizeMultiplier={1.6}
              >
                {getMonthTitle(month.startDate, calendar)}
              </AppText>
              <AppText variant="secondary" color={isSelected ? "onAccent" : "textMuted"} maxFontSizeMultiplier={1.6}>
                {formatDate(month.startDate, "MMMM")}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  month: { flexGrow: 1, flexBasis: "40%", alignItems: "center", padding: 6, borderRadius: RADIUS.card },
});
