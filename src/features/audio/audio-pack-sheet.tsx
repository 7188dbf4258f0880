import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DownloadControls } from "@/src/features/install/download/download-controls";
import { isInProgress } from "@/src/features/install/download/download-store";
import { DownloadSummary } from "@/src/features/install/download/download-summary";
import { Sheet } from "@/src/lib/components/sheet";
import { RemoveAudioPackButton } from "./remove-audio-pack-button";
import { type AudioPackState, useAudioPackDownload } from "./use-audio-pack";

export function AudioPackSheet({ pack, onClose }: { pack: AudioPackState; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const download = useAudioPackDownload();
  return (
    <Sheet onClose={onClose}>
      <DownloadSummary
        icon={pack.status === "installed" ? "check" : "volume-high"}
        title={t("audioPack.title")}
        details={pack.clipCount > 0 ? t("audioPack.clipCount", { count: pack.clipCount }) : undefined}
        description={t(`audioPack.description.${pack.status}`)}
      />
      {"file" in pack && <DownloadControls file={pack.file} download={download} />}
      {pack.storedBytes > 0 && !isInProgress(download.state) && (
        <RemoveAudioPackButton
          label={t(pack.status === "available" ? "audioPack.discard" : "audioPack.remove")}
          storedBytes={pack.storedBytes}
        />
      )}
    </Sheet>
  );
}
