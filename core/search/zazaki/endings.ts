import groupBy from "lodash/groupBy";
import { TERM_KINDS, type TermKind } from "@/core/search/search-schema";
import { normalizeText } from "@/core/text/normalize-text";

interface EndingRule {
  /** The kind of term that remains without the ending. */
  kind: TermKind;
  /** Separated by spaces; `-` is no ending. Each may follow a buffer y. */
  endings: string;
  /** The final vowel of the dictionary form, which the ending replaces. */
  droppedVowel?: string;
  /** Higher is less likely. */
  cost: number;
}

const NOMINAL_ENDINGS = "î an ê a o anê e êk êke êkê êka êko êde êda êdo";
const REGIONAL_PLURAL_ENDINGS = "on ûn û onê ûnê andê";

const ENDING_RULES: EndingRule[] = [
  // Plural, oblique, ezafe, feminine and indefinite: dewan from dewe; kitabî, birayê, domananê, ziwanêk.
  { kind: TERM_KINDS.zazaki, endings: NOMINAL_ENDINGS, droppedVowel: "e", cost: 1 },
  { kind: TERM_KINDS.zazaki, endings: NOMINAL_ENDINGS, cost: 1 },
  // dewon, dewû; mangan and mangey from manga.
  { kind: TERM_KINDS.zazaki, endings: REGIONAL_PLURAL_ENDINGS, droppedVowel: "e", cost: 2 },
  { kind: TERM_KINDS.zazaki, endings: REGIONAL_PLURAL_ENDINGS, cost: 2 },
  { kind: TERM_KINDS.zazaki, endings: "an anê ey", droppedVowel: "a", cost: 2 },
  // Present: waneno, kena.
  { kind: TERM_KINDS.presentStem, endings: "ena eno enê enî enîme enû enan na no nê nî nîme nû nan", cost: 0 },
  // Subjunctive and imperative, which usually have a prefix: bikero, meke.
  { kind: TERM_KINDS.presentStem, endings: "- a e ê î o îme", cost: 2 },
  // Past, perfect, imperfect and pluperfect: werde, kerdo, kerdêne, waştbî.
  { kind: TERM_KINDS.pastStem, endings: "- a e ê î o îme êne bî bîye bîyî bîya bîyo ibî ibîye ibîyî", cost: 1 },
];

const ENDINGS = ENDING_RULES.flatMap(({ kind, endings, droppedVowel = "", cost }) =>
  [...new Set(endings.split(" ").map(normalizeText))].map((key) => ({ key, kind, droppedVowel, cost })),
);
const ENDINGS_BY_KEY = new Map(Object.entries(groupBy(ENDINGS, "key")));
const MAX_ENDING_LENGTH = Math.max(...ENDINGS.map((ending) => ending.key.length));

/** Returns every ending that the folded `key` ends in, the longest first. */
export function listEndings(key: string): typeof ENDINGS {
  let endings: typeof ENDINGS = [];
  for (let length = 0; length <= MAX_ENDING_LENGTH && length < key.length; length++) {
    const endingsOfLength = ENDINGS_BY_KEY.get(key.slice(key.length - length));
    if (endingsOfLength !== undefined) {
      endings = endingsOfLength.concat(endings);
    }
  }
  return endings;
}
