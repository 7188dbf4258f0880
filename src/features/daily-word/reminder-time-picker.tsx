import { format } from "date-fns/format";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Button } from "@/src/lib/components/button";
import { Sheet } from "@/src/lib/components/sheet";
import { useRuntime } from "@/src/lib/runtime";
import { showFailure } from "@/src/lib/snackbar-store";
import { changeReminderTime } from "./refresh-reminders";
import { getTimeOnDate } from "./reminder-times";

// The picker needs a whole date. This one has no daylight-saving change, so every clock time exists on it.
const PICKER_DATE = "2001-01-15";

export function ReminderTimePicker({ clockTime, onClose }: { clockTime: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { TimePicker } = runtime.services;
  const [value, setValue] = useState(() => getTimeOnDate(PICKER_DATE, clockTime));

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

const styles = StyleSheet.create({
  picker: { alignItems: "center" },
});
