import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { SEARCH_DIRECTIONS } from "@/core/search/search-types";
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from "./setting-options";

/** Each field has its own storage key and default, so that one invalid value resets no other. */
const storedSettingsSchema = z.object({
  deviceId: z.uuid().catch(() => randomUUID()),
  direction: z.enum(SEARCH_DIRECTIONS).catch("zza_tr"),
  theme: z.enum(THEME_SETTINGS).catch("system"),
  language: z.enum(LANGUAGE_SETTINGS).catch("system"),
  reminderOn: z.stringbool().catch(false),
  /** True while the reminder is off because notification permission is missing. */
  reminderBlocked: z.stringbool().catch(false),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }).catch("09:00"),
});

export type Settings = z.infer<typeof storedSettingsSchema>;
export type SettingsStore = StoreApi<Settings>;

export async function loadSettings(): Promise<SettingsStore> {
  const storedValues = Object.fromEntries(await AsyncStorage.multiGet(Object.keys(storedSettingsSchema.shape)));
  const settings = storedSettingsSchema.parse(storedValues);
  if (settings.deviceId !== storedValues.deviceId) {
    await AsyncStorage.setItem("deviceId", settings.deviceId);
  }
  return createStore(() => settings);
}

/** Applies `changes` at once and resolves when they are stored. */
export async function updateSettings(store: SettingsStore, changes: Partial<Settings>): Promise<void> {
  store.setState(changes);
  await AsyncStorage.multiSet(Object.entries(changes).map(([key, value]) => [key, String(value)]));
}
