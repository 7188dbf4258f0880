import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Submission } from "@/src/features/contribute/queue/submission";
import { AppText } from "@/src/lib/components/app-text";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { Chip, ChipRow } from "@/src/lib/components/chip";
import { Sheet } from "@/src/lib/components/sheet";
import { describeKindAndDate, describeStatus, explainStatus } from "./describe-submission";
import { useSubmissionActions } from "./use-submission-actions";

const DETAIL_FIELD_NAMES = ["subject", "turkish", "example", "message"] as const;

interface SubmissionSheetProps {
  submission: Submission;
  onClose: () => void;
}

/** What was submitted, why it has its status, and the actions for an unsent submission. */
export function SubmissionSheet({ submission, onClose }: SubmissionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { fields, status } = submission;
  const { icon, tone } = describeStatus(submission, t);
  return (
    <Sheet onClose={onClose}>
      <View>
        <AppText role="heading" variant={fields.headword === null ? "heading" : "zazakiTitle"}>
          {fields.headword ?? t("contribute.field.message.label")}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {describeKindAndDate(submission, t)}
        </AppText>
      </View>
      {submission.recordingPath !== null && (
        <ChipRow>
          <Chip tone="neutral" icon="microphone-outline" label={t("submissions.hasRecording")} />
        </ChipRow>
      )}
      <Banner icon={icon} tone={tone} message={explainStatus(submission, t)} />
      {DETAIL_FIELD_NAMES.filter((name) => fields[name] !== null).map((name) => (
        <View key={name}>
          <AppText variant="label" color="accent">
            {t(`submissions.field.${name}`)}
          </AppText>
          <AppText selectable variant={name === "example" ? "zazaki" : "body"}>
            {fields[name]}
          </AppText>
        </View>
      ))}
      {(status === "queued" || status === "failed") && <UnsentActions submission={submission} onClose={onClose} />}
    </Sheet>
  );
}

function UnsentActions({ submission, onClose }: SubmissionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { retryUpload, removeWithUndo } = useSubmissionActions(submission);

  function removeAndClose(): void {
    removeWithUndo();
    onClose();
  }

  return (
    <View style={styles.actions}>
      <Button variant="destructive" label={t("common.remove")} onPress={removeAndClose} style={styles.action} />
      {submission.failureCode !== null && (
        <Button
          label={submission.status === "failed" ? t("common.retry") : t("submissions.sendNow")}
          onPress={retryUpload}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 4 },
  action: { flexGrow: 1, maxWidth: "100%" },
});
