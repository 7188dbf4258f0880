import { type ReactNode, useEffect } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { LetterTile, type TileFace } from "./letter-tile";

export const FLIP_DURATION_MS = 320;
const POP_SCALE = 1.1;
const JUMP_HEIGHT = 16;

interface AnimatedTileProps {
  /** The letter on the front face; empty for a blank tile. */
  typedLetter?: string;
  /** The tile flips to this face when it stops being null. */
  revealedFace: TileFace | null;
  flipDelayMs?: number;
  /** The tile jumps once, after this delay, when it stops being null. */
  jumpDelayMs: number | null;
  isSmall: boolean;
  style: StyleProp<ViewStyle>;
}

/** Reanimated skips each of these animations, and its delay, when the system asks for reduced motion. */
export function AnimatedTile(props: AnimatedTileProps): ReactNode {
  const { typedLetter = "", revealedFace, flipDelayMs = 0, jumpDelayMs, isSmall, style } = props;
  const isRevealed = revealedFace !== null;
  const isTyped = typedLetter !== "" && !isRevealed;
  const angle = useSharedValue(isRevealed ? Math.PI : 0);
  const scale = useSharedValue(1);
  const offset = useSharedValue(0);

  useEffect(() => {
    if (isRevealed) {
      angle.set(withDelay(flipDelayMs, withTiming(Math.PI, { duration: FLIP_DURATION_MS })));
    }
  }, [angle, isRevealed, flipDelayMs]);

  useEffect(() => {
    if (isTyped) {
      scale.set(withSequence(withTiming(POP_SCALE, { duration: 50 }), withTiming(1, { duration: 80 })));
    }
  }, [scale, isTyped]);

  useEffect(() => {
    if (jumpDelayMs !== null) {
      const jump = withSequence(withTiming(-JUMP_HEIGHT, { duration: 160 }), withTiming(0, { duration: 220 }));
      offset.set(withDelay(jumpDelayMs, jump));
    }
  }, [offset, jumpDelayMs]);

  const tileStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }, { scale: scale.get() }, { scaleY: Math.abs(Math.cos(angle.get())) }],
  }));
  const frontStyle = useAnimatedStyle(() => ({ opacity: angle.get() < Math.PI / 2 ? 1 : 0 }));
  const backStyle = useAnimatedStyle(() => ({ opacity: angle.get() < Math.PI / 2 ? 0 : 1 }));

  return (
    <Animated.View style={[style, tileStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, frontStyle]}>
        <LetterTile letter={typedLetter} state={typedLetter === "" ? "empty" : "typed"} isSmall={isSmall} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
        {isRevealed && <LetterTile {...revealedFace} isSmall={isSmall} />}
      </Animated.View>
    </Animated.View>
  );
}
