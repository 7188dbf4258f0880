import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";
import { IconButton } from "@/src/lib/components/icon-button";

export function DiscardButton({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t("contribute.draft.discard")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t("contribute.draft.discardTitle")}
          message={t("contribute.draft.discardMessage")}
          confirmLabel={t("contribute.draft.discardConfirm")}
          cancelLabel={t("contribute.draft.keepEditing")}
          onConfirm={onDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
