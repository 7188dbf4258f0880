import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { getProgressPercent } from "./download-progress-view";
import { type DownloadState, isInProgress } from "./download-store";

interface DownloadRowProps {
  icon: IconName;
  title: string;
  state: DownloadState;
  /** The highlighted text of an idle row that has something to download. */
  offer?: string;
  /** The text of an idle row without an offer. */
  value?: string;
  onPress: () => void;
}

/** A Settings row that ends in the state of its download. */
export function DownloadRow({ icon, title, state, offer, value, onPress }: DownloadRowProps): ReactNode {
  const { t } = useTranslation();
  const rowProps = { leading: <Icon name={icon} />, title, onPress };
  if (isInProgress(state)) {
    return (
      <ListRow {...rowProps} value={t(`download.progress.${state.status}`, { percent: getProgressPercent(state) })} />
    );
  }
  const hasFailed = state.status === "failed";
  if (!hasFailed && offer === undefined) {
    return <ListRow {...rowProps} value={value} />;
  }
  const highlight = (
    <AppText variant="bodyStrong" color={hasFailed ? "warning" : "accent"} align="right" style={styles.highlight}>
      {hasFailed ? t("download.failed") : offer}
    </AppText>
  );
  return <ListRow {...rowProps} trailing={highlight} />;
}

const styles = StyleSheet.create({
  highlight: { maxWidth: "50%" },
});
