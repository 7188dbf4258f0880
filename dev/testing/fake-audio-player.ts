import type { AudioMode, AudioStatus } from "expo-audio";

type StatusListener = (status: Partial<AudioStatus>) => void;

let statusListener: StatusListener | undefined;

/** Stands in for the app's one native player. */
export const fakeAudioPlayer = {
  replace: jest.fn<undefined, [{ uri: string }]>(),
  play: jest.fn(),
  pause: jest.fn(),
  addListener(_eventName: "playbackStatusUpdate", listener: StatusListener): void {
    statusListener = listener;
  },
};

export const createAudioPlayer = jest.fn(() => fakeAudioPlayer);

export const setAudioModeAsync = jest.fn<Promise<void>, [Partial<AudioMode>]>(() => Promise.resolve());

export function emitPlaybackStatus(status: Partial<AudioStatus>): void {
  statusListener?.(status);
}
