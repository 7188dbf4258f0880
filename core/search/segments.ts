import type { TextRange } from "@/core/text/find-words";

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const LETTER_MASK_BIT_COUNT = 31;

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
  const segmentCount = keyLength + 2 < MIN_LENGTH_FOR_TWO_EDITS ? 2 : 3;
  const ranges: TextRange[] = [];
  for (let index = 0; index < segmentCount; index++) {
    ranges.push({
      start: Math.floor((index * keyLength) / segmentCount),
      end: Math.floor(((index + 1) * keyLength) / segmentCount),
    });
  }
  return ranges;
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

/** Returns the set of letters in `key` as a bit mask. One edit sets at most one bit and clears at most one. */
export function getLetterMask(key: string): number {
  let mask = 0;
  for (let index = 0; index < key.length; index++) {
    mask |= 1 << (key.charCodeAt(index) % LETTER_MASK_BIT_COUNT);
  }
  return mask;
}
