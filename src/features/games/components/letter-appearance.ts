import type { ColorName } from "@/core/design/palette";
import type { LetterState } from "@/core/games/letters";
import type { IconName } from "@/src/lib/components/icon";

interface LetterAppearance {
  background: ColorName;
  foreground: ColorName;
  border?: ColorName;
  /** Shows the state to players who cannot distinguish the colours. */
  icon?: IconName;
}

export type TileState = LetterState | "empty" | "typed" | "found" | "missed";

export const TILE_APPEARANCES: Record<TileState, LetterAppearance> = {
  empty: { background: "surface", foreground: "text", border: "border" },
  typed: { background: "surface", foreground: "text", border: "textMuted" },
  found: { background: "surface", foreground: "accent", border: "accent" },
  missed: { background: "errorSurface", foreground: "error" },
  absent: { background: "tileAbsent", foreground: "onBrand" },
  present: { background: "tilePresent", foreground: "onTilePresent", icon: "swap-horizontal" },
  correct: { background: "success", foreground: "surface", icon: "check" },
};

export const KEY_APPEARANCES: Record<LetterState | "unused", LetterAppearance> = {
  unused: { background: "key", foreground: "text" },
  absent: { background: "keyAbsent", foreground: "onKeyAbsent" },
  present: TILE_APPEARANCES.present,
  correct: TILE_APPEARANCES.correct,
};
