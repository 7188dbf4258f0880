import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";
import { useUserDataMutation } from "@/src/lib/hooks/use-user-data-mutation";
import { showSnackbar } from "@/src/lib/snackbar-store";
import { clearHistory } from "./history-queries";

export function ClearHistoryDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const clearAndNotify = useUserDataMutation(["history"], async (database) => {
    await clearHistory(database);
    showSnackbar({ message: t("saved.history.cleared") });
  });
  return (
    <ConfirmDialog
      isDestructive
      title={t("saved.history.clearTitle")}
      message={t("saved.history.clearMessage")}
      confirmLabel={t("saved.history.clearConfirm")}
      onConfirm={() => {
        clearAndNotify();
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
