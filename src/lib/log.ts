import AsyncStorage from "@react-native-async-storage/async-storage";
import { createSerialQueue } from "./serial-queue";

const STORAGE_KEY = "log";
const MAX_LINE_COUNT = 200;
const enqueue = createSerialQueue();

/** Appends a line to the local log that users can copy. `message` must not contain text that the user typed. */
export function logEvent(message: string): void {
  const line = `${new Date().toISOString()} ${message.replaceAll("\n", " ")}`;
  enqueue(async () => {
    const lines = [...(await readStoredLines()), line].slice(-MAX_LINE_COUNT);
    await AsyncStorage.setItem(STORAGE_KEY, lines.join("\n"));
  }).catch(console.warn);
}

export function logError(error: unknown): void {
  logEvent(String(error));
}

export function readLogLines(): Promise<string[]> {
  return enqueue(readStoredLines);
}

async function readStoredLines(): Promise<string[]> {
  return (await AsyncStorage.getItem(STORAGE_KEY))?.split("\n") ?? [];
}
