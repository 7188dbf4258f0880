import type { NetworkState } from "expo-network";
import { create } from "zustand";

const useNetworkState = create<NetworkState>(() => ({ isConnected: true }));

export function setOnline(isConnected: boolean): void {
  useNetworkState.setState({ isConnected });
}

export const fakeExpoNetwork = {
  useNetworkState,
  getNetworkStateAsync: async (): Promise<NetworkState> => useNetworkState.getState(),
  addNetworkStateListener: (listener: (state: NetworkState) => void): { remove: () => void } => ({
    remove: useNetworkState.subscribe(listener),
  }),
};
