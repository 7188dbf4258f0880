import { setAudioModeAsync } from "expo-audio";

/** Makes playback audible from the loudspeaker, also in silent mode and after a recording. */
export function setPlaybackAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
    interruptionMode: "duckOthers",
  });
}

/** Enables the microphone on iOS, and pauses other apps so that their sound is not recorded. */
export function setRecordingAudioMode(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, allowsRecording: true, interruptionMode: "doNotMix" });
}
