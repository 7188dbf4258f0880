import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import type { Recording } from "@/src/features/contribute/form/form-values";
import { AppText } from "@/src/lib/components/app-text";
import { Banner } from "@/src/lib/components/banner";
import { showFailure } from "@/src/lib/snackbar-store";
import { RecordingPreview } from "./recording-preview";
import { RoundButton } from "./round-button";
import type { Recorder, RecorderProblem } from "./use-recorder";
import { Waveform } from "./waveform";

interface RecorderPanelProps {
  recorder: Recorder;
  recording: Recording | null;
  /** Tells a user who denied the microphone how to continue without it. */
  deniedHint: string;
  onDelete: () => void;
}

export function RecorderPanel({ recorder, recording, deniedHint, onDelete }: RecorderPanelProps): ReactNode {
  const { t } = useTranslation();
  const hasPreview = recording !== null && recorder.phase === "idle";
  const captureHint = recorder.phase === "recording" ? t("recorder.recordingHint") : t("recorder.idleHint");
  return (
    <View style={styles.panel}>
      <View style={styles.controls}>
        {hasPreview ? (
          <RecordingPreview recording={recording} onRecordAgain={recorder.startRecording} onDelete={onDelete} />
        ) : (
          <CaptureControls {...recorder} />
        )}
        <AppText variant="secondary" color="textMuted" align="center">
          {hasPreview ? t("recorder.recordedHint") : captureHint}
        </AppText>
      </View>
      {recorder.problem !== undefined && <ProblemBanner problem={recorder.problem} deniedHint={deniedHint} />}
    </View>
  );
}

function CaptureControls({ phase, progress, startRecording, stopRecording }: Recorder): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {phase === "idle" ? <Waveform levels={[]} durationMs={0} /> : <Waveform {...progress} />}
      {phase === "recording" ? (
        <RoundButton icon="stop" tone="error" label={t("recorder.stop")} onPress={stopRecording} />
      ) : (
        <RoundButton
          icon="microphone"
          isBusy={phase !== "idle"}
          label={t("recorder.record")}
          onPress={startRecording}
        />
      )}
    </>
  );
}

function ProblemBanner({ problem, deniedHint }: { problem: RecorderProblem; deniedHint: string }): ReactNode {
  const { t } = useTranslation();
  const message = t(`recorder.problem.${problem}`);
  if (problem !== "permission_denied") {
    return <Banner tone="error" icon="alert-circle-outline" message={message} />;
  }
  return (
    <Banner
      tone="warning"
      icon="microphone-off"
      message={`${message} ${deniedHint}`}
      action={{ label: t("common.openSystemSettings"), onPress: () => void Linking.openSettings().catch(showFailure) }}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: 16 },
  controls: { alignItems: "center", gap: 12 },
});
