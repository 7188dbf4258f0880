import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import type { StepControls } from "./stepper";

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;
const DRAG_RATIO = 0.4;

/** Steps forward on a swipe to the left and back on a swipe to the right. A vertical drag still scrolls the screen. */
export function SwipeArea({ canStep, onStep, children }: PropsWithChildren<StepControls>): ReactNode {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const gesture = Gesture.Pan()
    .withTestId("swipe")
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      const step = translationX < 0 ? 1 : -1;
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE && canStep(step)) {
        onStep(step);
        // The new content enters from the opposite side.
        offsetX.set(step * MIN_SWIPE_DISTANCE);
      }
      offsetX.set(withTiming(0, { duration: 180 }));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
