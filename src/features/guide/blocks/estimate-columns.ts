import sumBy from "lodash/sumBy";
import type { TableBlock } from "@/core/guide/guide-blocks";
import { joinSpanTexts, type Span } from "@/core/guide/spans";

const ZAZAKI_FONT_SIZE = 16;
const TURKISH_FONT_SIZE = 14;
const NARROW_CHARACTER = /[fiıîjlrt .,'’()-]/;
const WIDE_CHARACTER = /[mw\p{Lu}]/u;

interface ColumnWidths {
  /** The width of the longest word. */
  minWidth: number;
  /** The width at which no text wraps. */
  maxWidth: number;
}

/**
 * Estimates the text widths of each column in points. React Native has no table layout, and measuring every cell
 * would show the table unaligned for a frame.
 */
export function estimateColumns({ headers, rows }: TableBlock): ColumnWidths[] {
  return headers.map((header, columnIndex) => {
    const cells = rows.flatMap((row) => row[columnIndex] ?? []);
    const lines = [header, ...cells.flatMap(({ text, translation }) => [text, translation])].map(estimateLine);
    return {
      minWidth: Math.max(...lines.map((line) => line.minWidth)),
      maxWidth: Math.max(...lines.map((line) => line.maxWidth)),
    };
  });
}

function estimateLine(spans: Span[]): ColumnWidths {
  const text = joinSpanTexts(spans);
  const fontSize = spans[0]?.isZazaki ? ZAZAKI_FONT_SIZE : TURKISH_FONT_SIZE;
  return {
    minWidth: Math.max(...text.split(" ").map(estimateEmWidth)) * fontSize,
    maxWidth: estimateEmWidth(text) * fontSize,
  };
}

/** The widths are rounded up from those of Literata SemiBold, so that a word is not broken across lines. */
function estimateEmWidth(text: string): number {
  return sumBy(Array.from(text), (character) => {
    if (WIDE_CHARACTER.test(character)) {
      return 1;
    }
    return NARROW_CHARACTER.test(character) ? 0.46 : 0.64;
  });
}
