import { getNetworkStateAsync, type NetworkState, useNetworkState } from "expo-network";
import { useState } from "react";
import { useAppStateChange } from "./hooks/use-app-state-change";
import { logError } from "./log";

// `isInternetReachable` is not used: Android reports false on a local network that can still reach the server.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export async function checkOnline(): Promise<boolean> {
  return isConnected(await getNetworkStateAsync());
}

export function useIsOnline(): boolean {
  const state = useNetworkState();
  // The `state` during which a direct check found the device online.
  const [stateFoundOnline, setStateFoundOnline] = useState<NetworkState | null>(null);

  // Android reports no network while it blocks a background app, and expo-network emits no event when that ends.
  useAppStateChange((isActive) => {
    if (isActive && !isConnected(state)) {
      checkOnline().then((isOnline) => setStateFoundOnline(isOnline ? state : null), logError);
    }
  });

  return isConnected(state) || state === stateFoundOnline;
}
