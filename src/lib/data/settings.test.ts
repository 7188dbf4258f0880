import AsyncStorage from "@react-native-async-storage/async-storage";
import { loadSettings, updateSettings } from "./settings";

beforeEach(() => AsyncStorage.clear());

test("restores the stored settings", async () => {
  const store = await loadSettings();
  await updateSettings(store, { theme: "dark", reminderOn: true, reminderTime: "20:30" });

  expect((await loadSettings()).getState()).toEqual(store.getState());
});

test("resets an invalid value without resetting the deviceId", async () => {
  const { deviceId } = (await loadSettings()).getState();
  await AsyncStorage.setItem("reminderTime", "25:99");

  expect((await loadSettings()).getState()).toMatchObject({ deviceId, reminderTime: "09:00" });
});
