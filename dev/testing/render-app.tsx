import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { PropsWithChildren } from "react";
import { AppState, type AppStateStatus } from "react-native";
import { getRuntime, type Runtime } from "@/src/lib/runtime";
import { ServicesContext } from "@/src/lib/services/services";
import { hideSnackbar } from "@/src/lib/snackbar-store";
import { setOnline } from "./fake-network";
import type { TestDevice } from "./test-device";

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(async () => {
  jest.useFakeTimers({ now: jest.getRealSystemTime() });
  await AsyncStorage.clear();
  setOnline(true);
  hideSnackbar();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Launches the whole app on `device` at `url`, under Jest's fake timers. */
export async function renderApp(device: TestDevice, url = "/"): Promise<Runtime> {
  // A new object gets a new runtime, as a new process would.
  const services = { ...device };
  renderRouter("./src/app", {
    initialUrl: url,
    wrapper: ({ children }: PropsWithChildren) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  const runtime = await act(() => getRuntime(services));
  await advanceTime(0);
  return runtime;
}

/** Terminates the app and launches it again with the same stored data. */
export async function restartApp(device: TestDevice, url = "/"): Promise<Runtime> {
  screen.unmount();
  await advanceTime(0);
  hideSnackbar();
  return renderApp(device, url);
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

/** Waits for the control with the accessible `name`, then presses it. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}
