import type { WordType } from "@/core/lexicon/entry";
import { createAliasLookup } from "./alias-lookup";

export const findWordType = createAliasLookup<WordType>({
  noun: ["n", "ad", "isim", "is"],
  proper_noun: ["name", "propn", "özel ad", "özel isim"],
  verb: ["v", "fiil", "eylem", "kar"],
  adjective: ["adj", "sıfat", "sf", "ön ad", "sifet"],
  adverb: ["adv", "zarf", "zf", "belirteç"],
  pronoun: ["pron", "zamir", "zm", "adıl", "zemîr"],
  determiner: ["det", "belirleyici"],
  numeral: ["num", "number", "sayı"],
  adposition: ["adp", "preposition", "prep", "postposition", "postp", "edat", "ilgeç"],
  conjunction: ["conj", "bağlaç", "bağ"],
  interjection: ["intj", "interj", "ünlem", "ünl"],
  particle: ["part", "parçacık"],
  phrase: ["idiom", "deyim", "ifade", "kalıp söz", "söz öbeği"],
  proverb: ["atasözü"],
  affix: ["prefix", "suffix", "ek", "ön ek", "son ek"],
  abbreviation: ["abbrev", "abbr", "kısaltma"],
  unspecified: ["", "belirtilmemiş"],
});
