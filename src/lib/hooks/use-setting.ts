import { useStore } from "zustand";
import { type Settings, updateSettings } from "@/src/lib/data/settings";
import { useRuntime } from "@/src/lib/runtime";
import { showFailure } from "@/src/lib/snackbar-store";

export function useSetting<Key extends keyof Settings>(key: Key): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore } = useRuntime();
  const value = useStore(settingsStore, (settings) => settings[key]);

  function setValue(nextValue: Settings[Key]): void {
    updateSettings(settingsStore, { [key]: nextValue }).catch(showFailure);
  }

  return [value, setValue];
}
