/** A run of text with one style. */
export interface Span {
  text: string;
  isZazaki?: boolean;
  isStrong?: boolean;
}

export function joinSpanTexts(spans: Span[]): string {
  return spans.map((span) => span.text).join("");
}

/** Returns the spans of `joinSpanTexts(spans).slice(start, end)`, with their styles. */
export function sliceSpans(spans: Span[], start: number, end = Infinity): Span[] {
  let offset = 0;
  return spans.flatMap((span) => {
    const text = span.text.slice(Math.max(start - offset, 0), Math.max(end - offset, 0));
    offset += span.text.length;
    return text === "" ? [] : [{ ...span, text }];
  });
}
