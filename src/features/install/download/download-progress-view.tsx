import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { ProgressBar } from "@/src/lib/components/progress-bar";
import { formatBytes } from "@/src/lib/i18n/format";
import type { DownloadProgress } from "./download-store";

export function getProgressPercent(progress: DownloadProgress): number {
  switch (progress.status) {
    case "connecting":
      return 0;
    case "downloading":
      return Math.floor((100 * progress.receivedBytes) / progress.totalBytes);
    case "installing":
      return 100;
  }
}

interface DownloadProgressViewProps {
  progress: DownloadProgress;
  /** Shows the sizes in place of the percentage, for a space that fits only one of them. */
  isCompact?: boolean;
}

export function DownloadProgressView({ progress, isCompact }: DownloadProgressViewProps): ReactNode {
  const { t } = useTranslation();
  const percent = getProgressPercent(progress);
  const statusText = t(`download.progress.${progress.status}`, { percent });
  const sizeText =
    progress.status === "downloading"
      ? `${formatBytes(progress.receivedBytes)} / ${formatBytes(progress.totalBytes)}`
      : null;
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        {!isCompact && <AppText variant="label">{statusText}</AppText>}
        <AppText variant="secondary" color="textMuted">
          {isCompact ? (sizeText ?? statusText) : sizeText}
        </AppText>
      </View>
      <ProgressBar fraction={percent / 100} label={t("download.progressLabel")} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8 },
  labels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12 },
});
