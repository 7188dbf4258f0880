import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/src/lib/components/sheet";
import { usePackInfo } from "@/src/lib/hooks/use-pack";
import { formatDate } from "@/src/lib/i18n/format";
import { showSnackbar } from "@/src/lib/snackbar-store";
import { DownloadControls } from "./download/download-controls";
import { DownloadRow } from "./download/download-row";
import { DownloadSummary } from "./download/download-summary";
import { getRemotePack } from "./download/remote-files";
import { isNewerRelease } from "./latest-manifest";
import { useAvailableUpdate, useManifestRequest, useStoredManifest } from "./use-manifest";
import { usePackDownload } from "./use-pack-download";

export function UpdateCheckRow(): ReactNode {
  const { t } = useTranslation();
  const packInfo = usePackInfo();
  const hasChecked = useStoredManifest() !== null;
  const update = useAvailableUpdate();
  const download = usePackDownload();
  const [request, sendRequest] = useManifestRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function checkForUpdate(): Promise<void> {
    const result = await sendRequest();
    if (result.status === "failed") {
      showSnackbar({ message: t(`download.failure.${result.cause}`) });
    } else if (isNewerRelease(result.manifest, packInfo)) {
      setIsSheetOpen(true);
    } else {
      showSnackbar({ message: t("update.upToDateMessage") });
    }
  }

  return (
    <>
      <DownloadRow
        icon="refresh"
        title={t(update === null ? "update.check" : "update.available")}
        state={request.status === "connecting" ? request : download.state}
        offer={update === null ? undefined : t("update.install")}
        value={hasChecked && request.status !== "failed" ? t("update.upToDate") : undefined}
        onPress={() => (update === null ? void checkForUpdate() : setIsSheetOpen(true))}
      />
      {isSheetOpen && update !== null && (
        <Sheet onClose={() => setIsSheetOpen(false)}>
          <DownloadSummary
            icon="cloud-download-outline"
            title={t("update.available")}
            details={t("update.details", { count: update.entryCount, date: formatDate(update.publishedAt) })}
            description={t("update.description")}
          />
          <DownloadControls file={getRemotePack(update)} download={download} />
        </Sheet>
      )}
    </>
  );
}
