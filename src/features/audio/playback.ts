import { type AudioPlayer, createAudioPlayer } from "expo-audio";
import memoize from "lodash/memoize";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";
import { i18n } from "@/src/lib/i18n/i18n";
import { logError } from "@/src/lib/log";
import { type Runtime, useRuntime } from "@/src/lib/runtime";
import { ConnectionError } from "@/src/lib/server-request";
import { HttpStatusError } from "@/src/lib/services/file-service";
import { showSnackbar } from "@/src/lib/snackbar-store";
import { setPlaybackAudioMode } from "./audio-mode";
import { cacheClip, trimClipCache } from "./clip-cache";

type PlaybackStatus = "idle" | "loading" | "playing" | "failed";

/** The clip that was requested last. */
interface Playback {
  audioId: string | null;
  status: PlaybackStatus;
  loadController: AbortController | null;
}

const getPlaybackStore = memoize<(runtime: Runtime) => StoreApi<Playback>>(() =>
  createStore<Playback>(() => ({ audioId: null, status: "idle", loadController: null })),
);

/** One native player serves every button, so clips never overlap. It is created on first use. */
const getPlayer = memoize((runtime: Runtime): AudioPlayer => {
  const store = getPlaybackStore(runtime);
  const player = createAudioPlayer();
  player.addListener("playbackStatusUpdate", ({ error, didJustFinish }) => {
    if (store.getState().status !== "playing") {
      return;
    }
    if (error) {
      reportFailure(runtime, new Error(`Playback failed: ${error}`));
    } else if (didJustFinish) {
      store.setState({ status: "idle" });
    }
  });
  return player;
});

export function usePlaybackStatus(audioId: string | null): PlaybackStatus {
  return useStore(getPlaybackStore(useRuntime()), (state) => (state.audioId === audioId ? state.status : "idle"));
}

/** Replaces the current clip. A failure is shown to the user, so the promise never rejects. */
export async function playClip(runtime: Runtime, audioId: string): Promise<void> {
  const { services } = runtime;
  const store = getPlaybackStore(runtime);
  const loadController = new AbortController();
  try {
    stopPlayback(runtime);
    store.setState({ audioId, status: "loading", loadController });
    await setPlaybackAudioMode();
    const uri = await services.files.getUri(await cacheClip(services, audioId, loadController.signal));
    if (!loadController.signal.aborted) {
      getPlayer(runtime).replace({ uri });
      getPlayer(runtime).play();
      store.setState({ status: "playing" });
    }
  } catch (error) {
    if (!loadController.signal.aborted) {
      reportFailure(runtime, error);
    }
  }
  await trimClipCache(services.files).catch(logError);
}

export function stopPlayback(runtime: Runtime): void {
  const store = getPlaybackStore(runtime);
  const { status, loadController } = store.getState();
  loadController?.abort();
  // On iOS, `pause` also deactivates the audio session, which an idle player must leave alone.
  if (status === "playing") {
    getPlayer(runtime).pause();
  }
  store.setState({ status: "idle" });
}

function reportFailure(runtime: Runtime, error: unknown): void {
  logError(error);
  getPlaybackStore(runtime).setState({ status: "failed" });
  showSnackbar({ message: getFailureMessage(error) });
}

function getFailureMessage(error: unknown): string {
  if (error instanceof ConnectionError) {
    return i18n.t("audio.needsConnection");
  }
  return i18n.t(error instanceof HttpStatusError && error.status === 404 ? "audio.withdrawn" : "audio.failed");
}
