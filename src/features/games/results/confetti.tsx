import random from "lodash/random";
import times from "lodash/times";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { DARK_PALETTE } from "@/core/design/palette";

// The light colours of the dark theme stand out on the brand colour.
const COLORS = [DARK_PALETTE.sun, DARK_PALETTE.onBrand, DARK_PALETTE.success, DARK_PALETTE.error];
const PARTICLES_PER_COLOR = 9;
const DURATION_MS = 1600;
// Velocities and gravity are in points per animation duration.
const GRAVITY = 1500;

interface Particle {
  color: string;
  velocityX: number;
  velocityY: number;
  rotationDegrees: number;
}

/** One burst from the centre of its parent. With reduced motion it starts at its last frame, which is empty. */
export function Confetti(): ReactNode {
  const [particles] = useState(createParticles);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);
  return (
    <View aria-hidden style={styles.origin}>
      {particles.map((particle, index) => (
        <ParticleView key={index} {...particle} progress={progress} />
      ))}
    </View>
  );
}

function createParticles(): Particle[] {
  return COLORS.flatMap((color) =>
    times(PARTICLES_PER_COLOR, () => ({
      color,
      velocityX: random(-260, 260),
      velocityY: random(-760, -320),
      rotationDegrees: random(-900, 900),
    })),
  );
}

function ParticleView(props: Particle & { progress: SharedValue<number> }): ReactNode {
  const { color, velocityX, velocityY, rotationDegrees, progress } = props;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: Math.min(1, 20 * time, 4 * (1 - time)),
      transform: [
        { translateX: velocityX * time },
        { translateY: velocityY * time + (GRAVITY * time ** 2) / 2 },
        { rotate: `${rotationDegrees * time}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.particle, { backgroundColor: color }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  origin: { position: "absolute", top: "50%", left: "50%", pointerEvents: "none" },
  particle: { position: "absolute", width: 8, height: 12, borderRadius: 2 },
});
