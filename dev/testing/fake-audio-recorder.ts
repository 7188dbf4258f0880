import { EventEmitter } from "expo";
import type { AudioStatus, RecorderState, RecordingStatus } from "expo-audio";
import { useState } from "react";
import { create } from "zustand";

/** The URI that every recording finishes with. A test stores the recording's content under it in `device.storage`. */
export const RECORDER_CACHE_URI = "file:///cache/recording.m4a";

export const RecordingPresets = { HIGH_QUALITY: { extension: ".m4a" } };

export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));

/** Like the native recorders, it reports a duration of 0 once it has stopped. */
class FakeAudioRecorder extends EventEmitter<{ recordingStatusUpdate: (status: RecordingStatus) => void }> {
  private startTime: number | null = null;
  private stopTimer: ReturnType<typeof setTimeout> | undefined;

  prepareToRecordAsync(): Promise<void> {
    return Promise.resolve();
  }

  record({ forDuration }: { forDuration: number }): void {
    this.startTime = Date.now();
    this.stopTimer = setTimeout(() => void this.stop(), forDuration * 1000);
  }

  getStatus(): Partial<RecorderState> {
    return this.startTime === null
      ? { durationMillis: 0 }
      : { durationMillis: Date.now() - this.startTime, metering: -20 };
  }

  async stop(): Promise<void> {
    clearTimeout(this.stopTimer);
    this.startTime = null;
    this.emit("recordingStatusUpdate", {
      id: "1",
      isFinished: true,
      hasError: false,
      error: null,
      url: RECORDER_CACHE_URI,
    });
  }
}

export function useAudioRecorder(): FakeAudioRecorder {
  return useState(() => new FakeAudioRecorder())[0];
}

interface FakePreviewPlayer {
  uri: string | null;
  play: () => void;
  pause: () => void;
  seekTo: () => Promise<void>;
}

const usePlayingUri = create<string | undefined>(() => undefined);

export function getPlayingPreviewUri(): string | undefined {
  return usePlayingUri.getState();
}

export function useAudioPlayer(uri: string | null): FakePreviewPlayer {
  return {
    uri,
    play: () => usePlayingUri.setState(uri ?? undefined),
    pause: () => usePlayingUri.setState(undefined),
    seekTo: () => Promise.resolve(),
  };
}

export function useAudioPlayerStatus({ uri }: FakePreviewPlayer): Partial<AudioStatus> {
  return { playing: usePlayingUri() === uri, currentTime: 0 };
}
