import clamp from "lodash/clamp";
import { RECORDING_LIMITS } from "@/core/api/contribution";

export const BAR_DURATION_MS = 250;
export const BAR_COUNT = RECORDING_LIMITS.maxDurationMs / BAR_DURATION_MS;
// Quieter input, such as room noise, is drawn as silence.
const SILENCE_DECIBELS = -50;

/** Returns `levels` extended to `timeMs`. Each bar keeps its loudest sample; `decibels` is relative to full scale. */
export function addLevelSample(levels: number[], timeMs: number, decibels = SILENCE_DECIBELS): number[] {
  const level = clamp(1 - decibels / SILENCE_DECIBELS, 0, 1);
  const barIndex = Math.min(Math.floor(timeMs / BAR_DURATION_MS), BAR_COUNT - 1);
  const earlierLevels = Array.from({ length: barIndex }, (_, index) => levels[index] ?? level);
  return [...earlierLevels, Math.max(levels[barIndex] ?? 0, level)];
}
