import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import type { IconName } from "@/src/lib/components/icon";
import { IconTile } from "@/src/lib/components/icon-tile";

interface DownloadSummaryProps {
  icon: IconName;
  title: string;
  details?: string;
  description: string;
}

/** The top of a sheet that offers a download. */
export function DownloadSummary({ icon, title, details, description }: DownloadSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {details !== undefined && (
            <AppText variant="secondary" color="textMuted">
              {details}
            </AppText>
          )}
        </View>
      </View>
      <AppText>{description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 16, paddingBottom: 12 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
});
