import { useQuery } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { useIsOnline } from "@/src/lib/network";
import { useRuntime } from "@/src/lib/runtime";
import { MAX_CONTENT_WIDTH, usePalette } from "@/src/lib/theme/theme";
import { DownloadControls, RetryControls } from "./download/download-controls";
import type { FailureCause } from "./download/failure-cause";
import { getRemotePack } from "./download/remote-files";
import { FirstRunHero } from "./first-run-hero";
import { hasInstalledBefore } from "./install-pack";
import { useManifestRequest, useStoredManifest } from "./use-manifest";
import { usePackDownload } from "./use-pack-download";

const CONNECTION_CAUSES: FailureCause[] = ["offline", "timeout", "unreachable", "captive_portal"];

/** Offers the download while no pack is installed: on the first run, and after the pack was lost. */
export function FirstRunScreen(): ReactNode {
  const { t } = useTranslation();
  const download = usePackDownload();
  const manifest = useStoredManifest();
  const [request, sendRequest] = useManifestRequest();
  const isOnline = useIsOnline();

  useEffect(() => {
    void sendRequest();
  }, [sendRequest, isOnline]);

  if (request.status === "failed" && download.state.status === "idle") {
    return (
      <FirstRunLayout failureCause={request.cause}>
        <RetryControls cause={request.cause} onRetry={() => void sendRequest()} />
      </FirstRunLayout>
    );
  }
  if (manifest === null) {
    return (
      <FirstRunLayout>
        <Button isBusy label={t("download.progress.connecting")} onPress={download.start} />
      </FirstRunLayout>
    );
  }
  return (
    <FirstRunLayout failureCause={download.state.status === "failed" ? download.state.cause : undefined}>
      <DownloadControls file={getRemotePack(manifest)} download={download} />
    </FirstRunLayout>
  );
}

function FirstRunLayout({ failureCause, children }: PropsWithChildren<{ failureCause?: FailureCause }>): ReactNode {
  const { t } = useTranslation();
  const { files } = useRuntime().services;
  const { data: isReinstall } = useQuery({
    queryKey: ["hasInstalledBefore"],
    queryFn: () => hasInstalledBefore(files),
  });
  const reason = isReinstall ? "reinstall" : "welcome";
  const needsConnection = failureCause !== undefined && CONNECTION_CAUSES.includes(failureCause);
  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: usePalette().surface }}
      contentContainerStyle={styles.content}
    >
      <StatusBar style="light" />
      <FirstRunHero />
      <View style={[styles.panel, { marginBottom: useSafeAreaInsets().bottom }]}>
        <View style={styles.introduction}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {needsConnection ? t("firstRun.connectOnce") : t(`firstRun.${reason}.title`)}
          </AppText>
          {failureCause === undefined && (
            <AppText color="textMuted" maxFontSizeMultiplier={1.4}>
              {t(`firstRun.${reason}.message`)}
            </AppText>
          )}
        </View>
        {children}
        <AppText variant="secondary" color="textMuted" align="center">
          {t("firstRun.footnote")}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // The minimum height fits every state, so that the picture above does not move between them.
  panel: { minHeight: 344, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", gap: 16, padding: 24 },
  introduction: { flexGrow: 1, gap: 8 },
});
