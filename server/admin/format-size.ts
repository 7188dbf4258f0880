import type { Language } from "./page-context";

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_MEGABYTES = 0.1;

export function formatSize(sizeBytes: number, language: Language): string {
  const megabytes = Math.max(sizeBytes / BYTES_PER_MEGABYTE, MIN_MEGABYTES);
  return megabytes.toLocaleString(language, { style: "unit", unit: "megabyte", maximumFractionDigits: 1 });
}
