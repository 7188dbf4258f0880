import { createContext, use } from "react";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/core/design/palette";

export type ColorScheme = "light" | "dark";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function usePalette(): Palette {
  return use(ColorSchemeContext) === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
}

export const SCREEN_MARGIN = 16;
export const MAX_CONTENT_WIDTH = 640;
export const TOUCH_TARGET_SIZE = 48;
export const RADIUS = { chip: 8, card: 12, brand: 16 } as const;

/** Foreground and background pairs of tinted elements. */
export const TONES = {
  accent: { foreground: "accent", background: "accentSurface" },
  neutral: { foreground: "textMuted", background: "surfaceMuted" },
  success: { foreground: "success", background: "successSurface" },
  warning: { foreground: "warning", background: "warningSurface" },
  error: { foreground: "error", background: "errorSurface" },
} as const;

export type Tone = keyof typeof TONES;
