import { distance } from "fastest-levenshtein";
import { canTypeWord, toKeySequence } from "@/core/games/letters";
import type { LexiconEntry, WordType } from "@/core/lexicon/entry";
import { splitWords } from "@/core/text/find-words";
import { normalizeText } from "@/core/text/normalize-text";
import { splitEquivalents } from "@/core/text/split-equivalents";
import { createBlockedWordMatcher } from "./blocked-word-matcher";

const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 8;
// Two lines of an option in Meaning match on a 320-point screen.
const MAX_CLUE_LENGTH = 40;
// In shorter words, a difference of one letter is usually a coincidence and not a loanword.
const MIN_LOANWORD_LENGTH = 4;
const EXCLUDED_TYPES: WordType[] = ["proper_noun", "affix", "abbreviation"];
const CAPITALIZED = /^\p{Lu}/u;

/** Marks a gloss that refers to another word or names a grammatical form, such as "… kavramının farklı yazılışı". */
const CROSS_REFERENCE =
  /[:=→]|\b(?:bkz?\b|bakınız|(?:kavram|sözcüğ|kelimes|eylem|fiil|adıl)[ıiü]n[ıiü]n)| (?:yazılışı|çoğulu|h[aâ]li\b)/i;

export interface EligibleWord {
  entryNumber: number;
  entry: LexiconEntry;
  keySequence: string;
}

/** Returns the entries that may be a word of the day, an answer or a distractor. The clue is the first sense. */
export function listEligibleWords(sortedEntries: LexiconEntry[], blockedWords: string[]): EligibleWord[] {
  const blockedSequences = collectBlockedSequences(sortedEntries, blockedWords);
  return sortedEntries.flatMap((entry, entryNumber) => {
    if (entry.excludeFromGames || !isPlayableWord(entry) || !hasUsableClue(entry)) {
      return [];
    }
    const keySequence = toKeySequence(entry.headword);
    const isBlocked = [keySequence, ...listReferencedSequences(entry)].some((sequence) =>
      blockedSequences.has(sequence),
    );
    return isBlocked ? [] : [{ entryNumber, entry, keySequence }];
  });
}

export function listKeySequences({ headword, variants }: LexiconEntry): string[] {
  return [headword, ...variants].filter((word) => word.length <= MAX_WORD_LENGTH).map(toKeySequence);
}

/** Blocks by spelling, because a player cannot tell a blocked entry from its homograph. */
function collectBlockedSequences(entries: LexiconEntry[], blockedWords: string[]): Set<string> {
  const hasBlockedWord = createBlockedWordMatcher(blockedWords);
  const blockedEntries = entries.filter(({ senses, tags, examples }) =>
    hasBlockedWord([...senses, ...tags, ...examples.map(({ turkish }) => turkish)].join("\n")),
  );
  return new Set(blockedEntries.flatMap(listKeySequences));
}

function listReferencedSequences({ senses }: LexiconEntry): string[] {
  return senses
    .filter((sense) => CROSS_REFERENCE.test(sense))
    .flatMap(splitWords)
    .map(toKeySequence);
}

function isPlayableWord({ headword, type, senses }: LexiconEntry): boolean {
  if (headword.length < MIN_WORD_LENGTH || headword.length > MAX_WORD_LENGTH || EXCLUDED_TYPES.includes(type)) {
    return false;
  }
  // Lexicon files often give a name the type "noun", or no type.
  const isName = CAPITALIZED.test(headword) && senses.some((sense) => CAPITALIZED.test(sense));
  return !isName && canTypeWord(headword);
}

function hasUsableClue({ headword, senses: [clue = ""] }: LexiconEntry): boolean {
  if (clue.length > MAX_CLUE_LENGTH || CROSS_REFERENCE.test(clue)) {
    return false;
  }
  const isOnlyRemark = splitEquivalents(clue).flatMap(splitWords).length === 0;
  return !isOnlyRemark && !revealsAnswer(clue, normalizeText(headword));
}

function revealsAnswer(clue: string, normalizedAnswer: string): boolean {
  const maxDistance = normalizedAnswer.length < MIN_LOANWORD_LENGTH ? 0 : 1;
  return splitWords(clue)
    .map(normalizeText)
    .some((word) => word.includes(normalizedAnswer) || distance(word, normalizedAnswer) <= maxDistance);
}
