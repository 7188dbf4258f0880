import type { ViewStyle } from "react-native";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const SHAKE_OFFSETS = [-8, 8, -6, 6, -3, 0];
const STEP_DURATION_MS = 55;

export function useShake(): { shakeStyle: AnimatedStyle<ViewStyle>; startShake: () => void } {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function startShake(): void {
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: STEP_DURATION_MS }))));
  }

  return { shakeStyle, startShake };
}
