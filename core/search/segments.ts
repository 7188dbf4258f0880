import type { TextRange } from "@/core/text/find-words";

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const KEY_TO_SEGMENT_RATIO = 5;
// SQLite stores an integer of up to 47 bits in 6 bytes.
const LETTER_BIT_COUNT = 26;
const REPEATED_LETTER_BIT_COUNT = 21;

/** A row of `term_segment` to look for. */
type SegmentProbe = [keyLength: number, segmentIndex: number, segment: string];

/** Returns the largest edit distance of a near match for a query of `queryLength` letters. */
export function getMaxEditDistance(queryLength: number): number {
  if (queryLength >= MIN_LENGTH_FOR_TWO_EDITS) {
    return 2;
  }
  return queryLength >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

/**
 * Splits a key into one more segment than the number of edits that can separate it from a query, so that a near match
 * always leaves a segment intact. A key that is too short to be a near match has no segments.
 */
export function listSegmentRanges(keyLength: number): TextRange[] {
  if (keyLength + 1 < MIN_LENGTH_FOR_ONE_EDIT) {
    return [];
  }
  // The last segment is the longest, because thousands of keys share an ending such as "kerdene" or "mak".
  const size = keyLength < MIN_LENGTH_FOR_ONE_EDIT ? 1 : Math.max(2, Math.floor(keyLength / KEY_TO_SEGMENT_RATIO));
  const starts = keyLength + 2 < MIN_LENGTH_FOR_TWO_EDITS ? [0, size] : [0, size, 2 * size];
  return starts.map((start, index) => ({ start, end: starts[index + 1] ?? keyLength }));
}

/**
 * Returns probes of which every key within `maxDistance` edits of `queryKey` satisfies at least one. Such a key has an
 * intact segment i with at most i edits before it and `maxDistance` - i after it, which bounds the segment's shift.
 */
export function listSegmentProbes(queryKey: string, maxDistance: number): SegmentProbe[] {
  const probes: SegmentProbe[] = [];
  for (let lengthDifference = -maxDistance; lengthDifference <= maxDistance; lengthDifference++) {
    const keyLength = queryKey.length - lengthDifference;
    const ranges = listSegmentRanges(keyLength).slice(0, maxDistance + 1);
    for (const [index, { start, end }] of ranges.entries()) {
      const minShift = Math.max(-index, lengthDifference - (maxDistance - index));
      const maxShift = Math.min(index, lengthDifference + (maxDistance - index));
      for (let shift = minShift; shift <= maxShift; shift++) {
        probes.push([keyLength, index, queryKey.slice(start + shift, end + shift)]);
      }
    }
  }
  return probes;
}

/**
 * Returns a bit for each letter of `key`, and another for each letter that repeats.
 * One edit sets at most one bit and clears at most one.
 */
export function getLetterMask(key: string): number {
  let letters = 0;
  let repeatedLetters = 0;
  for (let index = 0; index < key.length; index++) {
    const code = key.charCodeAt(index);
    if (key.indexOf(key.charAt(index)) === index) {
      letters |= 1 << (code % LETTER_BIT_COUNT);
    } else {
      repeatedLetters |= 1 << (code % REPEATED_LETTER_BIT_COUNT);
    }
  }
  return letters + repeatedLetters * 2 ** LETTER_BIT_COUNT;
}
