import { act, fireEvent, screen } from "@testing-library/react-native";
import type { LexiconEntry } from "@/core/lexicon/entry";
import { getPackPath, openPackFile } from "@/src/lib/data/pack-files";
import { replaceActivePack } from "@/src/lib/data/pack-store";
import type { Runtime } from "@/src/lib/runtime";
import { advanceTime } from "./render-app";
import type { TestDevice } from "./test-device";
import { buildTestPack } from "./test-pack";

/** Presses keys of the games' keyboard, whatever state their labels show. */
export async function pressKeys(keys: string): Promise<void> {
  for (const key of keys) {
    fireEvent.press(await screen.findByLabelText(new RegExp(`^${key}( .)*(:|$)`)));
  }
  await advanceTime(0);
}

/** Waits for the closing animation of a game and returns the accessible name of the result card. */
export async function findResultCardLabel(): Promise<string> {
  await advanceTime(2000);
  const card = await screen.findByLabelText(/^Result card/);
  return String(card.props["aria-label"]);
}

/** Activates a pack of `entries` in the running app, as an update does. */
export async function swapPack(device: TestDevice, runtime: Runtime, entries: LexiconEntry[]): Promise<void> {
  const path = getPackPath(2);
  device.storage.set(path, new Blob([new Uint8Array(buildTestPack({ version: 2, entries }))]));
  await act(async () => replaceActivePack(runtime.packStore, await openPackFile(device, path)));
  await advanceTime(0);
}
