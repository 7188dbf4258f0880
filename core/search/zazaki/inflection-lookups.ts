import groupBy from "lodash/groupBy";
import { TERM_KINDS, type TermKind } from "@/core/search/search-schema";
import { toWordForm, type WordForm } from "@/core/search/word-form";
import { normalizeText } from "@/core/text/normalize-text";
import type { TermLookup } from "./find-terms";

interface EndingRule {
  /** The kind of term that remains without the ending. */
  kind: TermKind;
  /** Separated by spaces; `-` is no ending. Each may follow a buffer y. */
  endings: string;
  /** The final vowel that the ending replaces. */
  droppedVowel?: string;
  cost: number;
}

const ENDING_RULES: EndingRule[] = [
  // Plural, oblique, ezafe, feminine and indefinite: kitabî, birayê, domananê, gamêk; dewan from dewe.
  ...["", "e"].map((droppedVowel) => ({
    kind: TERM_KINDS.zazaki,
    endings: "î an ê a o anê e êk êke êkê êka êko êde êda êdo",
    droppedVowel,
    cost: 1,
  })),
  // Regional plurals: dewon, dewû.
  ...["", "e"].map((droppedVowel) => ({
    kind: TERM_KINDS.zazaki,
    endings: "on ûn û onê ûnê andê",
    droppedVowel,
    cost: 2,
  })),
  // mangan and mangey from manga.
  { kind: TERM_KINDS.zazaki, endings: "an anê ey", droppedVowel: "a", cost: 2 },
  // Present: waneno, kena.
  { kind: TERM_KINDS.presentStem, endings: "ena eno enê enî enîme enû enan na no nê nî nîme nû nan", cost: 0 },
  // Subjunctive and imperative, which usually have a prefix: bikero, meke.
  { kind: TERM_KINDS.presentStem, endings: "- a e ê î o îme", cost: 2 },
  // Past, perfect, imperfect and pluperfect: werde, kerdo, kerdêne, waştbî.
  { kind: TERM_KINDS.pastStem, endings: "- a e ê î o îme êne bî bîye bîyî bîya bîyo ibî ibîye ibîyî", cost: 1 },
];

/** nê-, bi- and me- start a verb or follow its preverb (anêkeno). Before a vowel they take a y (nîyano). */
const VERB_PREFIX = /(?:n[êeéîi]|b[iı]|m[eê]|[bm]î(?=y))(?=..)/g;
const INNER_PREFIX_COST = 1;
const VOWELS = "aeiou";
const MIN_NOMINAL_STEM_LENGTH = 2;

const ENDINGS = ENDING_RULES.flatMap(({ kind, endings, droppedVowel = "", cost }) =>
  [...new Set(endings.split(" ").map(normalizeText))].map((key) => ({ key, kind, droppedVowel, cost })),
);
const ENDINGS_BY_KEY = new Map(Object.entries(groupBy(ENDINGS, "key")));
const MAX_ENDING_LENGTH = Math.max(...ENDINGS.map((ending) => ending.key.length));

/** Returns the dictionary forms and verb stems that `form` would be an inflection of. Only its last word inflects. */
export function listInflectionLookups(form: WordForm): TermLookup[] {
  return [...removeVerbPrefix(form.spelling), ...removeEnding(form)];
}

/** Returns a lookup for every prefix that the last word may have, with every ending. */
function removeVerbPrefix(spelling: string): TermLookup[] {
  const lastWordIndex = spelling.lastIndexOf(" ") + 1;
  const prefixes = Array.from(spelling.matchAll(VERB_PREFIX)).filter(({ index }) => index >= lastWordIndex);
  return prefixes.flatMap(({ 0: prefix, index }) => {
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
  for (let endingLength = Math.min(MAX_ENDING_LENGTH, lastWordLength - 1); endingLength >= 0; endingLength--) {
    const stemLength = key.length - endingLength;
    for (const { kind, droppedVowel, cost } of ENDINGS_BY_KEY.get(key.slice(stemLength)) ?? []) {
      const hasBuffer = endingLength > 0 && key[stemLength - 1] === "y" && VOWELS.includes(key.charAt(stemLength - 2));
      const minStemLength = kind === TERM_KINDS.zazaki ? MIN_NOMINAL_STEM_LENGTH : 1;
      for (const removedLength of hasBuffer ? [endingLength + 1, endingLength] : [endingLength]) {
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
  }
  return lookups;
}
