import { format } from "date-fns/format";
import { set } from "date-fns/set";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { EntryNotification, ReminderServices, TimePickerProps } from "@/src/lib/services/reminder-services";
import { usePalette } from "@/src/lib/theme/theme";
import { createFakeNotificationService } from "./fake-notification-service";

const POLL_INTERVAL_MS = 1000;

/** Shows due notifications as banners in the page. Local storage key `preview.denyNotifications` denies permission. */
export function createPreviewReminderServices(): ReminderServices {
  const notifications = createFakeNotificationService();
  notifications.isPermitted = localStorage.getItem("preview.denyNotifications") === null;
  setInterval(() => {
    for (const notification of notifications.pendingNotifications.values()) {
      if (notification.time <= new Date()) {
        notifications.pendingNotifications.delete(notification.id);
        showBanner(notification, () => notifications.pressNotification(notification.entryId));
      }
    }
  }, POLL_INTERVAL_MS);
  return { notifications, TimePicker: PreviewTimePicker };
}

function showBanner({ title, body }: EntryNotification, onPress: () => void): void {
  const banner = document.createElement("button");
  banner.className = "notification";
  banner.textContent = `${title}\n${body}`;
  banner.addEventListener("click", () => {
    banner.remove();
    onPress();
  });
  document.body.append(banner);
}

function PreviewTimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <input
      type="time"
      className="time-picker"
      aria-label={t("reminder.time")}
      defaultValue={format(value, "HH:mm")}
      style={{ color: palette.text, background: palette.background }}
      onChange={({ target: { valueAsDate } }) => {
        if (valueAsDate !== null) {
          onChange(set(value, { hours: valueAsDate.getUTCHours(), minutes: valueAsDate.getUTCMinutes() }));
        }
      }}
    />
  );
}
