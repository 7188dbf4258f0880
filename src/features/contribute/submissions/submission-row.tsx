import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { Submission } from "@/src/features/contribute/queue/submission";
import { AppText } from "@/src/lib/components/app-text";
import { Chip } from "@/src/lib/components/chip";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/theme/theme";
import { describeKindAndDate, describeStatus, describeTitle } from "./describe-submission";
import { useSubmissionActions } from "./use-submission-actions";

interface SubmissionRowProps {
  submission: Submission;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function SubmissionRow({ submission, style, onPress }: SubmissionRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { retryUpload } = useSubmissionActions(submission);
  const { title, titleVariant } = describeTitle(submission.fields, t);
  const status = describeStatus(submission, t);
  const isFailed = submission.status === "failed";
  return (
    <View style={[styles.row, { backgroundColor: palette.surface }, style]}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant={titleVariant} numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {isFailed ? status.label : describeKindAndDate(submission, t)}
          </AppText>
        </View>
        {!isFailed && <Chip {...status} />}
      </Touchable>
      {isFailed && (
        <Touchable aria-label={t("submissions.retryItem", { title })} onPress={retryUpload} style={styles.retryButton}>
          <Chip tone="error" icon="refresh" label={t("common.retry")} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", overflow: "hidden" },
  summary: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  texts: { flexGrow: 1, flexBasis: 100 },
  retryButton: { maxWidth: "55%", justifyContent: "center", paddingRight: 16 },
});
