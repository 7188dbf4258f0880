import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/src/lib/components/banner";
import { DownloadProgressView } from "./download/download-progress-view";
import { FailureBanner } from "./download/failure-banner";
import { useAvailableUpdate } from "./use-manifest";
import { usePackDownload } from "./use-pack-download";

/** Offers a newer pack and follows its download. It renders nothing while the installed pack is the latest. */
export function UpdateBanner(): ReactNode {
  const { t } = useTranslation();
  const update = useAvailableUpdate();
  const { state, start, cancel } = usePackDownload();
  if (update === null) {
    return null;
  }
  switch (state.status) {
    case "idle":
      return (
        <Banner
          icon="cloud-download-outline"
          message={t("update.available")}
          action={{ label: t("update.install"), onPress: start }}
        />
      );
    case "failed":
      return <FailureBanner cause={state.cause} action={{ label: t("common.retry"), onPress: start }} />;
    default:
      return (
        <Banner
          icon="cloud-download-outline"
          message={t("update.installing")}
          action={state.status === "installing" ? undefined : { label: t("common.cancel"), onPress: cancel }}
        >
          <DownloadProgressView isCompact progress={state} />
        </Banner>
      );
  }
}
