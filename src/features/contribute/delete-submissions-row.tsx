import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { useRuntime } from "@/src/lib/runtime";
import { hideSnackbar, showSnackbar } from "@/src/lib/snackbar-store";
import { getQueueContext } from "./get-queue-context";
import { hasPendingDeletion, requestDeletion } from "./queue/deletion-requests";
import { useContributionQuery } from "./use-contribution-query";

export function DeleteSubmissionsRow(): ReactNode {
  const { t } = useTranslation();
  const context = getQueueContext(useRuntime());
  const [isConfirming, setIsConfirming] = useState(false);
  const isPending = useContributionQuery("hasPendingDeletion", hasPendingDeletion) ?? false;
  const wasPendingRef = useRef(false);
  const deletion = useMutation({ mutationFn: () => requestDeletion(context) });

  useEffect(() => {
    if (wasPendingRef.current && !isPending) {
      showSnackbar({ message: t("submissions.deletion.completed") });
    }
    wasPendingRef.current = isPending;
  }, [isPending, t]);

  function confirmDeletion(): void {
    setIsConfirming(false);
    // The Undo of a removed submission would queue it again after the deletion.
    hideSnackbar();
    deletion.mutate();
  }

  return (
    <>
      <ListRow
        leading={<Icon name="trash-can-outline" color="error" />}
        title={t("submissions.deletion.title")}
        titleColor="error"
        subtitle={isPending ? t("submissions.deletion.pending") : undefined}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t("submissions.deletion.confirmTitle")}
          message={t("submissions.deletion.confirmMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
