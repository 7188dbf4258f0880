import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { STORAGE_QUERY_KEY } from "@/src/features/install/get-storage-bytes";
import { Button } from "@/src/lib/components/button";
import { formatBytes } from "@/src/lib/i18n/format";
import { useRuntime } from "@/src/lib/runtime";
import type { FailureCause } from "./failure-cause";
import { DownloadProgressView } from "./download-progress-view";
import type { Download } from "./download-store";
import { FailureBanner } from "./failure-banner";
import type { RemoteFile } from "./remote-files";

/** Shows the state of the download of `file`, above the one button that applies to that state. */
export function DownloadControls({ file, download }: { file: RemoteFile; download: Download }): ReactNode {
  const { t } = useTranslation();
  const { state, start, cancel } = download;
  switch (state.status) {
    case "idle":
      return <StartButton file={file} onPress={start} />;
    case "failed":
      return <RetryControls cause={state.cause} onRetry={start} />;
    default:
      return (
        <View style={styles.progressControls}>
          <DownloadProgressView progress={state} />
          <Button
            variant="tonal"
            label={t("common.cancel")}
            isDisabled={state.status === "installing"}
            onPress={cancel}
          />
        </View>
      );
  }
}

export function RetryControls({ cause, onRetry }: { cause: FailureCause; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.retryControls}>
      <FailureBanner cause={cause} />
      <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
    </View>
  );
}

function StartButton({ file, onPress }: { file: RemoteFile; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { files } = useRuntime().services;
  const { data: receivedBytes = 0 } = useQuery({
    queryKey: [STORAGE_QUERY_KEY, file.path],
    queryFn: () => files.getFileSize(file.path),
  });
  const size = formatBytes(file.sizeBytes - receivedBytes);
  return (
    <Button
      icon="download"
      label={t(receivedBytes > 0 ? "download.resume" : "download.start", { size })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  progressControls: { gap: 24 },
  retryControls: { gap: 12 },
});
