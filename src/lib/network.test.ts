import { renderHook } from "@testing-library/react-native";
import { getNetworkStateAsync, useNetworkState } from "expo-network";
import { setAppState } from "@/dev/testing/render-app";
import { useIsOnline } from "./network";

jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn(), useNetworkState: jest.fn() }));

async function resumeAfterOfflineEvent(isConnected) {
  useNetworkState.mockReturnValue({ isConnected: false });
  getNetworkStateAsync.mockResolvedValue({ isConnected });
  const hook = renderHook(useIsOnline);
  await setAppState("active");
  return hook;
}

test.each([true, false])("returns %s when the check on a return to the foreground does", async (isConnected) => {
  const { result } = await resumeAfterOfflineEvent(isConnected);

  expect(result.current).toBe(isConnected);
});

test("follows an offline event after the foreground check", async () => {
  const { result, rerender } = await resumeAfterOfflineEvent(true);

  useNetworkState.mockReturnValue({ isConnected: false });
  rerender();

  expect(result.current).toBe(false);
});
