import { useQuery } from "@tanstack/react-query";
import { useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { setPlaybackAudioMode } from "@/src/features/audio/audio-mode";
import type { Recording } from "@/src/features/contribute/form/form-values";
import { useRuntime } from "@/src/lib/runtime";
import { showFailure } from "@/src/lib/snackbar-store";
import { RoundButton, SideButton } from "./round-button";
import { Waveform } from "./waveform";

const PLAYER_OPTIONS = { updateInterval: 100 };

interface RecordingPreviewProps {
  recording: Recording;
  onRecordAgain: () => void;
  onDelete: () => void;
}

/** A finished recording with its controls. Unmounting releases the player, which stops it. */
export function RecordingPreview({ recording, onRecordAgain, onDelete }: RecordingPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useRuntime().services;
  const { path, levels, durationMs } = recording;
  const { data: uri = null } = useQuery({ queryKey: ["recordingUri", path], queryFn: () => files.getUri(path) });
  const player = useAudioPlayer(uri, PLAYER_OPTIONS);
  const { playing: isPlaying, currentTime } = useAudioPlayerStatus(player);

  async function playFromStart(): Promise<void> {
    await setPlaybackAudioMode();
    await player.seekTo(0);
    player.play();
  }

  return (
    <>
      <Waveform levels={levels} durationMs={durationMs} positionMs={isPlaying ? currentTime * 1000 : undefined} />
      <View style={styles.controls}>
        <SideButton icon="trash-can-outline" label={t("recorder.delete")} onPress={onDelete} />
        {isPlaying ? (
          <RoundButton icon="stop" label={t("recorder.stopPlayback")} onPress={() => player.pause()} />
        ) : (
          <RoundButton icon="play" label={t("recorder.play")} onPress={() => void playFromStart().catch(showFailure)} />
        )}
        <SideButton icon="microphone-outline" label={t("recorder.recordAgain")} onPress={onRecordAgain} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { width: "100%", maxWidth: 360, flexDirection: "row", alignItems: "flex-start", gap: 4 },
});
