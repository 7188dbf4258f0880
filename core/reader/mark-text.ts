import uniqBy from "lodash/uniqBy";
import { CodedError } from "@/core/coded-error";
import type { SqlReader } from "@/core/sql-database";
import { findWordRanges, splitWords, type TextRange } from "@/core/text/find-words";
import { analyzeWords } from "./analyze-words";
import { findPhraseCandidates } from "./find-phrase-candidates";
import type { TextSegment, WordAnalysis } from "./text-segment";

export const MAX_READER_TEXT_LENGTH = 5000;

const STARTS_WITH_DIGIT = /^\d/;
const CAPITALIZED = /^\p{Lu}\p{Ll}/u;
const SENTENCE_BOUNDARY = /[.!?…:"“«\n]/;
const UNKNOWN_WORD: WordAnalysis = { status: "unknown", dictionarySpelling: null, entries: [] };

/** Splits `text` into segments whose concatenation is `text`, and looks up every word, in at most three statements. */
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
      const separator = text.slice(index, range.start);
      const startsSentence = index === 0 || SENTENCE_BOUNDARY.test(separator);
      const analysis =
        range === word
          ? getWordAnalysis(getText(word), startsSentence, analyses)
          : getPhraseAnalysis(getText(range), analyses);
      segments.push({ kind: "plain", text: separator, start: index });
      segments.push({ kind: "word", text: getText(range), start: range.start, ...analysis });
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

/** A capital inside a sentence marks a name, which is not another spelling of a common word. */
function getWordAnalysis(word: string, startsSentence: boolean, analyses: Map<string, WordAnalysis>): WordAnalysis {
  const analysis = analyses.get(word) ?? UNKNOWN_WORD;
  const isRespelledName = analysis.status === "other_spelling" && !startsSentence && CAPITALIZED.test(word);
  return isRespelledName && !CAPITALIZED.test(analysis.dictionarySpelling ?? "") ? UNKNOWN_WORD : analysis;
}

/** Appends the most likely entry of each word, since the words may be adjacent by chance. */
function getPhraseAnalysis(phrase: string, analyses: Map<string, WordAnalysis>): WordAnalysis {
  const analysis = analyses.get(phrase) ?? UNKNOWN_WORD;
  const wordEntries = splitWords(phrase).flatMap((word) => analyses.get(word)?.entries[0] ?? []);
  return { ...analysis, entries: uniqBy([...analysis.entries, ...wordEntries], (entry) => entry.id) };
}
