import { useEventListener } from "expo";
import { RecordingPresets, type RecordingStatus, requestRecordingPermissionsAsync, useAudioRecorder } from "expo-audio";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { RECORDING_LIMITS } from "@/core/api/contribution";
import { setPlaybackAudioMode, setRecordingAudioMode } from "@/src/features/audio/audio-mode";
import { stopPlayback } from "@/src/features/audio/playback";
import type { Recording } from "@/src/features/contribute/form/form-values";
import { RECORDING_DIRECTORY } from "@/src/features/contribute/queue/recording-files";
import { useAppStateChange } from "@/src/lib/hooks/use-app-state-change";
import { logError } from "@/src/lib/log";
import { useRuntime } from "@/src/lib/runtime";
import { addLevelSample } from "./waveform-levels";

// AAC in m4a at 128 kbit/s on both platforms. The low-quality preset is 3gp on Android.
const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, isMeteringEnabled: true };
const SAMPLE_INTERVAL_MS = 80;
const INITIAL_PROGRESS: Progress = { durationMs: 0, levels: [] };

type Progress = Omit<Recording, "path">;
type RecorderPhase = "idle" | "starting" | "recording" | "saving";
export type RecorderProblem = "permission_denied" | "too_short" | "failed";

export interface Recorder {
  phase: RecorderPhase;
  /** Why the latest attempt gave no recording. */
  problem?: RecorderProblem;
  progress: Progress;
  startRecording: () => void;
  stopRecording: () => void;
}

/** Records one clip at a time, and calls `onRecord` once the clip is in persistent storage. */
export function useRecorder(onRecord: (recording: Recording) => void): Recorder {
  const runtime = useRuntime();
  const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const [state, setState] = useState<Pick<Recorder, "phase" | "problem">>({ phase: "idle" });
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  // A stopped recorder reports a duration of 0, and its finish event can precede the render of the last sample.
  const progressRef = useRef(INITIAL_PROGRESS);

  function sampleProgress(): void {
    const { durationMillis, metering } = audioRecorder.getStatus();
    const durationMs = Math.max(durationMillis, progressRef.current.durationMs);
    progressRef.current = { durationMs, levels: addLevelSample(progressRef.current.levels, durationMs, metering) };
    setProgress(progressRef.current);
  }

  async function openMicrophone(): Promise<void> {
    if (!(await requestRecordingPermissionsAsync()).granted) {
      setState({ phase: "idle", problem: "permission_denied" });
      return;
    }
    await setRecordingAudioMode();
    // Without options, iOS reuses the previous file, whose cache directory may have been cleared.
    await audioRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
    audioRecorder.record({ forDuration: RECORDING_LIMITS.maxDurationMs / 1000 });
    setState({ phase: "recording" });
  }

  function startRecording(): void {
    progressRef.current = INITIAL_PROGRESS;
    setProgress(INITIAL_PROGRESS);
    setState({ phase: "starting" });
    openMicrophone().catch(reportFailure);
  }

  function stopRecording(): void {
    sampleProgress();
    setState({ phase: "saving" });
    audioRecorder.stop().catch(reportFailure);
  }

  async function saveRecording({ url, error }: RecordingStatus): Promise<void> {
    await setPlaybackAudioMode();
    if (progressRef.current.durationMs < RECORDING_LIMITS.minDurationMs) {
      setState({ phase: "idle", problem: "too_short" });
      return;
    }
    if (url === null) {
      throw new Error(`The recorder finished without a file: error=${String(error)}`);
    }
    const path = `${RECORDING_DIRECTORY}/${randomUUID()}${RECORDING_OPTIONS.extension}`;
    await runtime.services.files.importFile(url, path);
    onRecord({ ...progressRef.current, path });
    setState({ phase: "idle" });
  }

  function reportFailure(error: unknown): void {
    logError(error);
    restorePlaybackMode();
    setState({ phase: "idle", problem: "failed" });
  }

  // The recorder emits this event only when it has finished: stopped, at its time limit or after an error.
  useEventListener(audioRecorder, "recordingStatusUpdate", (status) => {
    setState({ phase: "saving" });
    saveRecording(status).catch(reportFailure);
  });

  // The OS would pause the recorder in the background and resume it unnoticed.
  useAppStateChange((isActive) => {
    if (!isActive && state.phase === "recording") {
      stopRecording();
    }
  });

  const handleSampleTimer = useEffectEvent(sampleProgress);
  useEffect(() => {
    const timer = state.phase === "recording" ? setInterval(() => handleSampleTimer(), SAMPLE_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [state.phase]);

  // Not in `startRecording`: iOS deactivates the audio session 100 ms after a pause, even under a running recorder.
  useEffect(() => stopPlayback(runtime), [runtime]);

  // Leaving the screen releases a running recorder without a finish event.
  useEffect(() => restorePlaybackMode, []);

  return { ...state, progress, startRecording, stopRecording };
}

function restorePlaybackMode(): void {
  setPlaybackAudioMode().catch(logError);
}
