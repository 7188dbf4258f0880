import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { DownloadRow } from "@/src/features/install/download/download-row";
import { useManifestRequest } from "@/src/features/install/use-manifest";
import { formatBytes } from "@/src/lib/i18n/format";
import { showSnackbar } from "@/src/lib/snackbar-store";
import { AudioPackSheet } from "./audio-pack-sheet";
import { useAudioPackDownload, useAudioPackState } from "./use-audio-pack";

export function AudioPackRow(): ReactNode {
  const { t } = useTranslation();
  const pack = useAudioPackState();
  const download = useAudioPackDownload();
  const [request, sendRequest] = useManifestRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function openSheet(): Promise<void> {
    // The stored manifest may be missing or old, so only the server can confirm that there is no audio pack.
    const result = pack.status === "unavailable" ? await sendRequest() : undefined;
    if (result?.status === "failed") {
      showSnackbar({ message: t(`download.failure.${result.cause}`) });
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <DownloadRow
        icon="volume-high"
        title={t("audioPack.title")}
        state={request.status === "connecting" ? request : download.state}
        offer={
          "file" in pack ? t(`audioPack.offer.${pack.status}`, { size: formatBytes(pack.file.sizeBytes) }) : undefined
        }
        value={
          pack.status === "installed" ? t("audioPack.installed", { size: formatBytes(pack.storedBytes) }) : undefined
        }
        onPress={() => void openSheet()}
      />
      {isSheetOpen && <AudioPackSheet pack={pack} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
