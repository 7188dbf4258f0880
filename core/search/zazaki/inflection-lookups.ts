import { TERM_KINDS } from "@/core/search/search-schema";
import { toWordForm, type WordForm } from "@/core/search/word-form";
import { listEndings } from "./endings";
import type { TermLookup } from "./find-terms";

/** nê-, bi- and me- start a verb or follow its preverb (anêkeno). Before a vowel they end in îy (bîyare). */
const VERB_PREFIX = /(?:n[êeéîi]|b[iı]|me|[bm]î(?=y))(?=..)/g;
const INNER_PREFIX_COST = 1;
/** A verb has one prefix, and the letters of its preverb can look like another. */
const MAX_PREFIX_CANDIDATE_COUNT = 2;
const VOWELS = "aeiou";
const MIN_NOMINAL_STEM_LENGTH = 2;

/** Returns the dictionary forms and verb stems that `form` would be an inflection of. Only its last word inflects. */
export function listInflectionLookups(form: WordForm): TermLookup[] {
  return [...removeVerbPrefix(form.spelling), ...removeEnding(form)];
}

/** Returns a lookup for every prefix that the last word may have, with every ending. */
function removeVerbPrefix(spelling: string): TermLookup[] {
  const lastWordIndex = spelling.lastIndexOf(" ") + 1;
  const prefixes = Array.from(spelling.matchAll(VERB_PREFIX)).filter(({ index }) => index >= lastWordIndex);
  return prefixes.slice(0, MAX_PREFIX_CANDIDATE_COUNT).flatMap(({ 0: prefix, index }) => {
    const verb = spelling.slice(index + prefix.length);
    const cost = index === lastWordIndex ? 0 : INNER_PREFIX_COST;
    return (verb.startsWith("y") ? [verb, verb.slice(1)] : [verb])
      .flatMap((bareVerb) => removeEnding(toWordForm(spelling.slice(0, index) + bareVerb)))
      .filter((lookup) => lookup.kind !== TERM_KINDS.zazaki && lookup.spelling.length > index)
      .map((lookup) => ({ ...lookup, cost }));
  });
}

/** Returns a lookup for every ending that the last word may have. */
function removeEnding({ spelling, key }: WordForm): TermLookup[] {
  const lastWordLength = spelling.length - spelling.lastIndexOf(" ") - 1;
  const lookups: TermLookup[] = [];
  for (const { key: ending, kind, droppedVowel, cost } of listEndings(key)) {
    const minStemLength = kind === TERM_KINDS.zazaki ? MIN_NOMINAL_STEM_LENGTH : 1;
    for (const removedLength of listRemovedLengths(key, ending)) {
      if (lastWordLength - removedLength >= minStemLength) {
        lookups.push({
          kind,
          key: key.slice(0, key.length - removedLength) + droppedVowel,
          spelling: spelling.slice(0, spelling.length - removedLength) + droppedVowel,
          isInflected: true,
          cost,
        });
      }
    }
  }
  return lookups;
}

/** A y between a vowel and `ending` belongs to the stem (maya from maye) or is a buffer (birayê from bira). */
function listRemovedLengths(key: string, ending: string): number[] {
  const bufferIndex = key.length - ending.length - 1;
  const canHaveBuffer = ending !== "" && key[bufferIndex] === "y" && VOWELS.includes(key.charAt(bufferIndex - 1));
  return canHaveBuffer ? [ending.length, ending.length + 1] : [ending.length];
}
