import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, StyleSheet, View } from "react-native";
import { Banner } from "@/src/lib/components/banner";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { Separator } from "@/src/lib/components/separator";
import { SwitchRow } from "@/src/lib/components/switch-row";
import { useSetting } from "@/src/lib/hooks/use-setting";
import { useRuntime } from "@/src/lib/runtime";
import { showFailure } from "@/src/lib/snackbar-store";
import { enableReminder } from "./refresh-reminders";
import { ReminderTimePicker } from "./reminder-time-picker";

// From Android 12, an alarm is inexact unless the user allows exact ones. No installed library can read that setting.
const EXACT_ALARM_API_LEVEL = 31;

/** The reminder's rows, for a `RowGroup`. */
export function ReminderRows(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [reminderOn, setReminderOn] = useSetting("reminderOn");
  const [reminderBlocked] = useSetting("reminderBlocked");
  const [reminderTime] = useSetting("reminderTime");
  const [isPickingTime, setIsPickingTime] = useState(false);
  const hasExactAlarmSetting = Platform.OS === "android" && Platform.Version >= EXACT_ALARM_API_LEVEL;

  function toggleReminder(isOn: boolean): void {
    if (isOn) {
      enableReminder(runtime).catch(showFailure);
    } else {
      setReminderOn(false);
    }
  }

  return (
    <>
      <SwitchRow icon="bell-outline" title={t("reminder.toggle")} isOn={reminderOn} onChange={toggleReminder} />
      {reminderBlocked && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            icon="bell-off-outline"
            message={t("reminder.permissionDenied")}
            action={{
              label: t("common.openSystemSettings"),
              onPress: () => void Linking.openSettings().catch(showFailure),
            }}
          />
        </View>
      )}
      <Separator />
      <ListRow
        leading={<Icon name="clock-outline" />}
        title={t("reminder.time")}
        value={reminderTime}
        onPress={() => setIsPickingTime(true)}
      />
      {reminderOn && hasExactAlarmSetting && (
        <>
          <Separator />
          <ListRow
            hasChevron
            leading={<Icon name="alarm-check" />}
            title={t("reminder.exactAlarm.title")}
            subtitle={t("reminder.exactAlarm.message")}
            onPress={() => void Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM").catch(showFailure)}
          />
        </>
      )}
      {isPickingTime && <ReminderTimePicker clockTime={reminderTime} onClose={() => setIsPickingTime(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 12, paddingBottom: 12 },
});
