import uniqBy from "lodash/uniqBy";
import { CodedError } from "@/core/coded-error";
import type { SqlReader } from "@/core/sql-database";
import { findWordRanges, splitWords, type TextRange } from "@/core/text/find-words";
import { analyzeWords } from "./analyze-words";
import { findPhraseCandidates } from "./find-phrase-candidates";
import type { TextSegment, WordAnalysis, WordSegment } from "./text-segment";

export const MAX_READER_TEXT_LENGTH = 5000;

const STARTS_WITH_DIGIT = /^\d/;
const UNKNOWN_WORD: WordAnalysis = { status: "unknown", dictionarySpelling: null, entries: [] };

/** Splits `text` into segments whose concatenation is `text`, and looks up every word, in at most four statements. */
export async function markText(pack: SqlReader, text: string): Promise<TextSegment[]> {
  if (text.length > MAX_READER_TEXT_LENGTH) {
    throw new CodedError("text_too_long", `Text is too long: length=${text.length}, limit=${MAX_READER_TEXT_LENGTH}`);
  }
  const getText = ({ start, end }: TextRange): string => text.slice(start, end);
  const words = findWordRanges(text).filter((word) => !STARTS_WITH_DIGIT.test(getText(word)));
  const phraseCandidates = await findPhraseCandidates(pack, text, words);
  const analyses = await analyzeWords(pack, words.map(getText), phraseCandidates.map(getText));

  // A longer phrase comes later, and replaces a shorter one with the same start.
  const phrasesByStart = new Map(
    phraseCandidates
      .filter((phrase) => isPhraseEntry(analyses.get(getText(phrase))))
      .map((phrase) => [phrase.start, phrase]),
  );
  const segments: TextSegment[] = [];
  let index = 0;
  for (const word of words) {
    if (word.start >= index) {
      const range = phrasesByStart.get(word.start) ?? word;
      const segment: WordSegment = {
        kind: "word",
        text: getText(range),
        start: range.start,
        ...(analyses.get(getText(range)) ?? UNKNOWN_WORD),
      };
      segments.push({ kind: "plain", text: text.slice(index, range.start), start: index });
      segments.push(range === word ? segment : addWordEntries(segment, analyses));
      index = range.end;
    }
  }
  segments.push({ kind: "plain", text: text.slice(index), start: index });
  return segments.filter((segment) => segment.text !== "");
}

/** Keys have no spaces, so two adjacent words can also match an unrelated entry of one word. */
function isPhraseEntry(analysis: WordAnalysis | undefined): boolean {
  return splitWords(analysis?.dictionarySpelling ?? "").length > 1;
}

/** Appends the most likely entry of each word, since the words may be adjacent by chance. */
function addWordEntries(phrase: WordSegment, analyses: Map<string, WordAnalysis>): WordSegment {
  const wordEntries = splitWords(phrase.text).flatMap((word) => analyses.get(word)?.entries[0] ?? []);
  return { ...phrase, entries: uniqBy([...phrase.entries, ...wordEntries], (entry) => entry.id) };
}
