import type { TFunction } from "i18next";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { Banner } from "@/src/lib/components/banner";
import { formatBytes } from "@/src/lib/i18n/format";
import { MAX_BACKUP_BYTES } from "./backup-file";
import { type AddedCounts, personalDataSchema } from "./personal-data";
import type { RestoreOutcome } from "./restore-backup";

export function RestoreReport({ outcome }: { outcome: Exclude<RestoreOutcome, { status: "cancelled" }> }): ReactNode {
  const { t } = useTranslation();
  const message =
    outcome.status === "refused"
      ? t(`backup.errors.${outcome.code}`, { maxSize: formatBytes(MAX_BACKUP_BYTES) })
      : formatAddedCounts(outcome.addedCounts, t);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  if (outcome.status === "refused") {
    return <Banner tone="error" icon="alert-circle-outline" message={message} />;
  }
  return (
    <>
      <Banner tone="success" icon="check-circle-outline" message={message} />
      {outcome.isReminderSkipped && (
        <Banner tone="warning" icon="bell-off-outline" message={t("backup.reminderSkipped")} />
      )}
    </>
  );
}

function formatAddedCounts(addedCounts: AddedCounts, t: TFunction): string {
  const phrases = personalDataSchema
    .keyof()
    .options.filter((name) => addedCounts[name] > 0)
    .map((name) => t(`backup.added.${name}`, { count: addedCounts[name] }));
  return phrases.length === 0 ? t("backup.nothingAdded") : t("backup.restored", { items: phrases.join(", ") });
}
