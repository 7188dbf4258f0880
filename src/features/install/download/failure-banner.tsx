import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { Banner } from "@/src/lib/components/banner";
import type { Action } from "@/src/lib/components/button";
import type { IconName } from "@/src/lib/components/icon";
import type { FailureCause } from "./failure-cause";

const FAILURE_ICONS: Record<FailureCause, IconName> = {
  offline: "wifi-off",
  timeout: "timer-sand",
  unreachable: "cloud-off-outline",
  server_error: "cloud-alert-outline",
  captive_portal: "wifi-lock",
  disk_full: "harddisk",
  corrupt: "file-alert-outline",
  unsupported_schema: "cellphone-arrow-down",
  unknown: "alert-circle-outline",
};

interface FailureBannerProps {
  cause: FailureCause;
  action?: Action;
}

export function FailureBanner({ cause, action }: FailureBannerProps): ReactNode {
  const message = useTranslation().t(`download.failure.${cause}`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Banner tone="warning" icon={FAILURE_ICONS[cause]} message={message} action={action} />;
}
