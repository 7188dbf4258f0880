import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** Returns true on short screens, where a game needs smaller keys and tiles to fit without scrolling. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
