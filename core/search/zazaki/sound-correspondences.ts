import groupBy from "lodash/groupBy";
import without from "lodash/without";

/** What it costs to replace one spelling of a sound with another. */
export const CORRESPONDENCE_COSTS = { regular: 1, frequent: 2, occasional: 3 } as const;

/**
 * Each group lists spellings that dialects and alphabets exchange, folded by `normalizeText`. `^` is the start of the
 * word, `$` is its end, and `-` is no letter. Folding already joins ş/s, ç/c, ê/e, ı/i/î and u/û/ü.
 */
const SOUND_CORRESPONDENCES: [cost: number, groups: string[]][] = [
  [CORRESPONDENCE_COSTS.regular, ["j c z", "x g", "ph p", "kh k", "th t", "ch c", "rr r"]],
  [CORRESPONDENCE_COSTS.regular, ["an on un", "am om um", "aye ae", "e$ i$ $"]],
  // The infinitive, and the abstract noun.
  [CORRESPONDENCE_COSTS.regular, ["ene$ eni$ en$ is$", "aene$ ayis$", "iye$ ey$ i$"]],
  [CORRESPONDENCE_COSTS.frequent, ["b v w", "k q", "^ke ^ce", "^h ^"]],
  [CORRESPONDENCE_COSTS.frequent, ["e a", "a o", "o u", "u i", "i e", "i -", "ey e i", "ye$ $"]],
  [CORRESPONDENCE_COSTS.frequent, ["ew o", "o we wi wa ue ua", "u wi wu"]],
  [CORRESPONDENCE_COSTS.occasional, ["x h", "q x", "d t", "g k", "b p", "l r", "ll l", "mb nb m"]],
  [CORRESPONDENCE_COSTS.occasional, ["a u", "a i", "e o", "e u", "e -", "y -", "^w ^", "a$ $", "h$ $"]],
  // The diminutive.
  [CORRESPONDENCE_COSTS.occasional, ["ek$ ik$ eke$ ike$ e$"]],
];

export interface SoundRule {
  source: string;
  replacement: string;
  cost: number;
}

interface Respelling {
  key: string;
  cost: number;
}

/** Both directions of every correspondence. The rules apply to the result of `addWordBoundaries`. */
export const SOUND_RULES = SOUND_CORRESPONDENCES.flatMap(([cost, groups]) =>
  groups.flatMap((group) => listGroupRules(group, cost)),
);

export function addWordBoundaries(key: string): string {
  return `^${key}$`;
}

/** Returns a function that lists the keys which result from applying one of `rules` once. It skips insertions. */
export function createRespeller(rules: SoundRule[]): (key: string) => Respelling[] {
  const rulesByFirstCharacter = groupBy(rules, (rule) => rule.source.charAt(0));
  return (key) => {
    const text = addWordBoundaries(key);
    const respellings: Respelling[] = [];
    for (let index = 0; index < text.length; index++) {
      rulesByFirstCharacter[text.charAt(index)]?.forEach(({ source, replacement, cost }) => {
        if (text.startsWith(source, index)) {
          const respelledText = text.slice(0, index) + replacement + text.slice(index + source.length);
          respellings.push({ key: respelledText.slice(1, -1), cost });
        }
      });
    }
    return respellings;
  };
}

function listGroupRules(group: string, cost: number): SoundRule[] {
  const spellings = group.split(" ").map((spelling) => spelling.replace("-", ""));
  return spellings.flatMap((source) =>
    without(spellings, source).map((replacement) => ({ source, replacement, cost })),
  );
}
