import { format } from "date-fns/format";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import type { LocalDate } from "@/core/dates/local-date";
import { Button } from "@/src/lib/components/button";
import { Sheet } from "@/src/lib/components/sheet";
import { useRuntime } from "@/src/lib/runtime";
import { showFailure } from "@/src/lib/snackbar-store";
import { changeReminderTime } from "./refresh-reminders";
import { getTimeOnDate } from "./reminder-times";

export function ReminderTimePicker({ clockTime, onClose }: { clockTime: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { TimePicker } = runtime.services;
  const [value, setValue] = useState(() => getTimeOnDate(getPickerDate(), clockTime));

  function saveTime(time: Date): void {
    onClose();
    changeReminderTime(runtime, format(time, "HH:mm")).catch(showFailure);
  }

  if (Platform.OS === "android") {
    return <TimePicker value={value} onChange={saveTime} onDismiss={onClose} />;
  }
  return (
    <Sheet title={t("reminder.time")} hasScrollingContent onClose={onClose}>
      <View style={styles.picker}>
        <TimePicker value={value} onChange={setValue} onDismiss={onClose} />
      </View>
      <Button label={t("reminder.saveTime")} onPress={() => saveTime(value)} />
    </Sheet>
  );
}

/**
 * Returns a date without a daylight-saving change, so that every clock time exists on it. The year is the current one,
 * because Hermes applies today's UTC offset to past dates, while the native picker applies the historical offset.
 */
function getPickerDate(): LocalDate {
  return `${new Date().getFullYear()}-01-15`;
}

const styles = StyleSheet.create({
  picker: { alignItems: "center" },
});
