import memoize from "lodash/memoize";
import type { SqlReader } from "@/core/sql-database";
import type { TextRange } from "@/core/text/find-words";
import { normalizeText } from "@/core/text/normalize-text";

const MAX_PHRASE_WORD_COUNT = 4;
/** Other punctuation, or a line break, ends a phrase. */
const PHRASE_SEPARATOR = /^(?:[ \u00a0]+|-)$/;

interface Phrase extends TextRange {
  /** The key of every word but the last. */
  startKey: string;
}

/** Returns the runs of `words` that start like an entry of several words, in text order and the shortest first. */
export async function findPhraseCandidates(pack: SqlReader, text: string, words: TextRange[]): Promise<TextRange[]> {
  const phrases = listPhrases(text, words);
  const rows = await pack.getAllAsync<{ key: string }>(
    "SELECT phrase_start.key FROM json_each(?) AS probe CROSS JOIN phrase_start ON phrase_start.key = probe.value",
    [JSON.stringify([...new Set(phrases.map((phrase) => phrase.startKey))])],
  );
  const startKeys = new Set(rows.map((row) => row.key));
  return phrases.filter((phrase) => startKeys.has(phrase.startKey));
}

function listPhrases(text: string, words: TextRange[]): Phrase[] {
  const getKey = memoize(normalizeText);
  const phrases: Phrase[] = [];
  for (const [index, firstWord] of words.entries()) {
    let startKey = "";
    let previousWord = firstWord;
    for (const word of words.slice(index + 1, index + MAX_PHRASE_WORD_COUNT)) {
      if (!PHRASE_SEPARATOR.test(text.slice(previousWord.end, word.start))) {
        break;
      }
      startKey += getKey(text.slice(previousWord.start, previousWord.end));
      phrases.push({ start: firstWord.start, end: word.end, startKey });
      previousWord = word;
    }
  }
  return phrases;
}
