import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { usePalette } from "@/src/lib/theme/theme";

/** The logo in a 96 × 96 box, for use inside an `Svg`. */
export function LogoShapes(): ReactNode {
  const palette = usePalette();
  return (
    <G>
      <Rect width={96} height={96} rx={22} fill={palette.onBrand} />
      <Circle cx={66} cy={21} r={7} fill={palette.sun} />
      <Path
        d="M30 35 48 16l18 19M31 62h34a17 17 0 1 0-5 12"
        fill="none"
        stroke={palette.brand}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <LogoShapes />
    </Svg>
  );
}
