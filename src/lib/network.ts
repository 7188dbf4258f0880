import { getNetworkStateAsync, type NetworkState, useNetworkState } from "expo-network";

// `isInternetReachable` is not used: Android reports false on a local network that can still reach the server.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export async function checkOnline(): Promise<boolean> {
  return isConnected(await getNetworkStateAsync());
}

export function useIsOnline(): boolean {
  return isConnected(useNetworkState());
}
