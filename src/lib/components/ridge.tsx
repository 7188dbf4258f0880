import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { usePalette } from "@/src/lib/theme/theme";

/** The sun and mountains in a 360 × 120 box, for use inside an `Svg`. */
export function RidgeShapes(): ReactNode {
  return (
    <G>
      <Circle cx={292} cy={42} r={20} fill={usePalette().sun} />
      <Path d="M90 120 196 52l30 22 34-40 48 46 24-18 28 22v36z" fill="#9550EA" />
      <Path d="M0 120v-8l70-14 60 12 84-26 52 20 50-16 44 14v18z" fill="#5E1BB0" />
    </G>
  );
}

/** Draws the ridge along the bottom edge of a brand-coloured parent. */
export function Ridge(): ReactNode {
  return (
    <View aria-hidden style={styles.ridge}>
      <Svg width="100%" height="100%" viewBox="0 0 360 120" preserveAspectRatio="xMaxYMax slice">
        <RidgeShapes />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ridge: { position: "absolute", left: 0, right: 0, bottom: 0, aspectRatio: 3, pointerEvents: "none" },
});
