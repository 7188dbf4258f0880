import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import { AppText } from "./app-text";
import { type Action, TextButton } from "./button";

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: Action;
  /** Adds the padding that a header needs between the full-width rows of a list. */
  isInList?: boolean;
}

export function SectionHeader({ title, detail, action, isInList }: SectionHeaderProps): ReactNode {
  return (
    <View
      style={[
        styles.header,
        action !== undefined && styles.withAction,
        isInList && styles.inList,
        isInList && action !== undefined && styles.inListWithAction,
      ]}
    >
      <AppText role="heading" variant="label" color="accent" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {detail}
        </AppText>
      )}
      {action !== undefined && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12, marginTop: 8 },
  // The negative margins offset the touch target of the action, so that the title keeps its position.
  withAction: { marginTop: -6, marginBottom: -12, marginRight: -12 },
  inList: { minHeight: 44, marginTop: 4, marginBottom: 0, marginRight: 0, paddingHorizontal: SCREEN_MARGIN },
  inListWithAction: { paddingRight: 4 },
  title: { flex: 1 },
});
