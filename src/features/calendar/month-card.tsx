import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import type { DateRange } from "@/core/calendar/date-range";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { Sheet } from "@/src/lib/components/sheet";
import { Touchable } from "@/src/lib/components/touchable";
import { formatDate } from "@/src/lib/i18n/format";
import { RADIUS } from "@/src/lib/theme/theme";
import { getMonthTitle, isInCalendar } from "./calendar-rules";
import { DayGrid, type DayGridProps } from "./day-grid";
import { getMonthRange } from "./month-grid";
import { MonthPicker } from "./month-picker";
import { type StepControls, Stepper } from "./stepper";
import { SwipeArea } from "./swipe-area";

const MENU_ICON_SIZE = 20;
// A longer title would wrap on a 320-point screen, and move the arrows between two presses.
const MAX_LARGE_TITLE_LENGTH = 14;

interface MonthCardProps extends DayGridProps {
  onSelectMonth: (month: DateRange) => void;
}

export function MonthCard({ onSelectMonth, ...gridProps }: MonthCardProps): ReactNode {
  const { calendar, selectedDate } = gridProps;
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = `${getMonthTitle(selectedDate, calendar)} ${formatDate(selectedDate, "yyyy")}`;

  function selectMonth(month: DateRange): void {
    setIsPickerOpen(false);
    onSelectMonth(month);
    AccessibilityInfo.announceForAccessibility(formatDate(month.startDate, "MMMM yyyy"));
  }

  const stepControls: StepControls = {
    canStep: (step) => isInCalendar(getMonthRange(selectedDate, step).startDate, calendar),
    onStep: (step) => selectMonth(getMonthRange(selectedDate, step)),
  };
  return (
    <Card style={styles.card}>
      <Stepper unit="month" {...stepControls}>
        <Touchable
          accessibilityHint={t("calendar.pickMonthHint")}
          onPress={() => setIsPickerOpen(true)}
          style={styles.title}
        >
          <AppText
            variant="zazakiTitle"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={title.length > MAX_LARGE_TITLE_LENGTH && styles.longTitle}
          >
            {title}
          </AppText>
          <View style={styles.subtitle}>
            <AppText variant="secondary" color="textMuted">
              {formatDate(selectedDate, "MMMM")}
            </AppText>
            <Icon name="menu-down" size={MENU_ICON_SIZE} />
          </View>
        </Touchable>
      </Stepper>
      <SwipeArea {...stepControls}>
        <DayGrid {...gridProps} />
      </SwipeArea>
      {isPickerOpen && (
        <Sheet onClose={() => setIsPickerOpen(false)}>
          <MonthPicker calendar={calendar} selectedDate={selectedDate} onSelect={selectMonth} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6 },
  title: { alignItems: "center", paddingVertical: 6, borderRadius: RADIUS.card },
  longTitle: { fontSize: 18 },
  subtitle: { flexDirection: "row", alignItems: "center", paddingLeft: MENU_ICON_SIZE },
});
