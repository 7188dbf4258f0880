const ZERO_WIDTH_NON_JOINER = "\u200C";

/**
 * Returns `text` for display without the "fi" ligature, which hides the dot that distinguishes i from ı.
 * React Native's `Text` ignores `fontVariant: ["no-common-ligatures"]` on Android and iOS.
 */
export function breakLigatures(text: string): string {
  return text.replaceAll("fi", `f${ZERO_WIDTH_NON_JOINER}i`);
}
