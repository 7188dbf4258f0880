import { normalizeText } from "@/core/text/normalize-text";
import { createAliasLookup } from "./alias-lookup";
import { LexiconFileError } from "./lexicon-file-error";

export type GenderLabel = "masculine" | "feminine" | "plural" | "none";
export type GenderLookup = (text: string) => GenderLabel | undefined;

const findSpelledLabel = createAliasLookup<GenderLabel>({
  masculine: ["masc", "eril", "erkek", "nêrî"],
  feminine: ["fem", "dişil", "dişi", "makî"],
  plural: ["pl", "çoğul", "zh", "zafhûmar"],
  none: ["", "yok"],
});

// `m` is masculine beside `f`, but feminine (makî) beside `n` (nêrî), as Zazaki dictionaries write it.
const CODE_PAIRS: Record<string, GenderLabel>[] = [
  { m: "masculine", f: "feminine" },
  { n: "masculine", m: "feminine" },
  { e: "masculine", d: "feminine" },
];

/** Returns the lookup for a gender column with these `cells`. Throws unless its letter codes identify one pair. */
export function createGenderLookup(tableName: string, cells: string[]): GenderLookup {
  const codes = [...new Set(cells.map(normalizeText))].filter((text) =>
    CODE_PAIRS.some((pair) => Object.hasOwn(pair, text)),
  );
  const matchingPairs = CODE_PAIRS.filter((pair) => codes.every((code) => code in pair));
  if (codes.length > 0 && matchingPairs.length !== 1) {
    throw new LexiconFileError("ambiguous_gender", tableName, { value: codes.sort().join(", ") });
  }
  const labelsByCode = new Map(codes.map((code) => [code, matchingPairs[0]?.[code]]));
  return (text) => findSpelledLabel(text) ?? labelsByCode.get(normalizeText(text));
}
