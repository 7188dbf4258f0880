import type { ReactNode } from "react";
import { AppText, type AppTextProps } from "./app-text";

// The letters that fit on one line of a 320-point screen at the largest size.
const MAX_LARGE_LENGTH = 11;

/** A headword as the main element of a screen or card. A long one is set smaller. */
export function Headword({ text, ...textProps }: AppTextProps & { text: string }): ReactNode {
  const isLarge = text.length <= MAX_LARGE_LENGTH;
  return (
    <AppText variant={isLarge ? "headword" : "zazakiTitle"} maxFontSizeMultiplier={isLarge ? 1.2 : 2} {...textProps}>
      {text}
    </AppText>
  );
}
