import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";
import { formatBytes } from "@/src/lib/i18n/format";
import { useRuntime } from "@/src/lib/runtime";
import { removeAudioPack } from "./audio-pack";

export function RemoveAudioPackButton({ label, storedBytes }: { label: string; storedBytes: number }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({ mutationFn: () => removeAudioPack(runtime), onMutate: () => setIsConfirming(false) });
  return (
    <>
      <Button variant="destructive" icon="trash-can-outline" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t("audioPack.removeTitle")}
          message={t("audioPack.removeMessage", { size: formatBytes(storedBytes) })}
          confirmLabel={t("common.remove")}
          onConfirm={() => removal.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
