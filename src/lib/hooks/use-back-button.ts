import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While the screen is focused and `onBack` is not null, Android's back button calls it instead of navigating. */
export function useBackButton(onBack: (() => void) | null): void {
  const isEnabled = useIsFocused() && Platform.OS === "android" && onBack !== null;
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    const subscription = isEnabled ? BackHandler.addEventListener("hardwareBackPress", () => handleBack()) : null;
    return () => subscription?.remove();
  }, [isEnabled]);
}
