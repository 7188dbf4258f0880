import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `listener` with true when the app returns to the foreground, and with false when it leaves it. */
export function useAppStateChange(listener: (isActive: boolean) => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => notifyListener(state === "active"));
    return () => subscription.remove();
  }, []);
}
