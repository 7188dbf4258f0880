import type { VerbStem } from "@/core/search/verb-stem";
import { toSpelling } from "@/core/text/alphabet";
import { normalizeText } from "@/core/text/normalize-text";

/** -ene, -enı, -en, -iş and -ıs, with the buffer y that precedes them after a vowel. */
export const INFINITIVE_ENDING = /y?(?:en[eıi]?|[ıiî][şs])$/;
/** zana → zan, şimit → şim, kewt → kew. */
const PAST_MARKER = /(?:a|[ıiî]?t|d)$/;
const ENDS_IN_TWO_LETTERS = /\S\S$/;

/** Returns the stems of `infinitive` in `tense`, with any words before the verb, or none if it is no infinitive. */
export type VerbStemmer = (infinitive: string, tense: VerbStem["tense"]) => string[];

/** A verb that ends in an irregular one shares its stems: kerdene gives ke, so akerdene gives ake. */
export function createVerbStemmer(irregularStems: VerbStem[]): VerbStemmer {
  const irregulars = irregularStems.map(({ stem, tense, infinitive }) => ({
    stem,
    tense,
    pastKey: normalizeText(getPastStem(infinitive) ?? infinitive),
  }));

  return (infinitive, tense) => {
    const pastStem = getPastStem(infinitive);
    if (pastStem === null) {
      return [];
    }
    const verbKey = normalizeText(pastStem.slice(pastStem.lastIndexOf(" ") + 1));
    const matches = irregulars.filter((irregular) => irregular.tense === tense && verbKey.endsWith(irregular.pastKey));
    const stems = matches.map(({ stem, pastKey }) => pastStem.slice(0, -pastKey.length) + stem);
    if (tense === "past") {
      return [pastStem, ...stems];
    }
    const regularStem = pastStem.replace(PAST_MARKER, "");
    const isListed = matches.some(({ pastKey }) => pastKey === verbKey);
    return isListed || !ENDS_IN_TWO_LETTERS.test(regularStem) ? stems : [regularStem, ...stems];
  };
}

function getPastStem(infinitive: string): string | null {
  const spelling = toSpelling(infinitive);
  const pastStem = spelling.replace(INFINITIVE_ENDING, "");
  return pastStem !== spelling && ENDS_IN_TWO_LETTERS.test(pastStem) ? pastStem : null;
}
