import { takeDistinctEntries } from "@/core/search/merge-tiers";
import { TERM_KINDS } from "@/core/search/search-schema";
import { toWordForm } from "@/core/search/word-form";
import { respellLookup } from "@/core/search/zazaki/dialect-lookups";
import { findTerms, type TermLookup, type TermMatch } from "@/core/search/zazaki/find-terms";
import { listInflectionLookups } from "@/core/search/zazaki/inflection-lookups";
import type { SqlReader } from "@/core/sql-database";
import type { WordAnalysis, WordStatus } from "./text-segment";

const MAX_ENTRY_COUNT = 8;
/** Fits a 60-letter headword with its affixes. */
const MAX_WORD_LENGTH = 80;
/** The number and the length of a word's respellings both grow with its length. */
const MAX_RESPELLED_LENGTH = 40;

interface Candidate {
  text: string;
  lookups: TermLookup[];
}

/** Returns the analysis of each of `words` and `phrases` that the pack contains, by text, in two statements. */
export async function analyzeWords(
  pack: SqlReader,
  words: string[],
  phrases: string[],
): Promise<Map<string, WordAnalysis>> {
  const wordCandidates = listCandidates(words);
  const analyses = await findAnalyses(pack, [...wordCandidates, ...listCandidates(phrases)]);

  // Search combines several dialect rules. A mark claims more than a search result does, so it allows only one.
  const respelledCandidates = wordCandidates
    .filter(({ text }) => !analyses.has(text) && text.length <= MAX_RESPELLED_LENGTH)
    .map(({ text, lookups }) => ({ text, lookups: lookups.flatMap(respellLookup) }));
  return new Map([...analyses, ...(await findAnalyses(pack, respelledCandidates))]);
}

function listCandidates(texts: string[]): Candidate[] {
  return [...new Set(texts)]
    .filter((text) => text.length <= MAX_WORD_LENGTH)
    .map((text) => ({ text, lookups: listLookups(text) }));
}

function listLookups(text: string): TermLookup[] {
  // A capital I is i in the Vate alphabet, and ı in the Jacobson alphabet.
  const readings = text.includes("I") ? [text, text.replaceAll("I", "ı")] : [text];
  return readings
    .map(toWordForm)
    .flatMap((form) => [
      { kind: TERM_KINDS.zazaki, key: form.key, spelling: form.spelling, isInflected: false, cost: 0 },
      ...listInflectionLookups(form),
    ]);
}

async function findAnalyses(pack: SqlReader, candidates: Candidate[]): Promise<Map<string, WordAnalysis>> {
  const matchesByCandidate = await findTerms(
    pack,
    candidates.map((candidate) => candidate.lookups),
  );
  const analyses = new Map<string, WordAnalysis>();
  for (const [index, { text }] of candidates.entries()) {
    const matches = rankMatches(matchesByCandidate[index] ?? []);
    const [bestMatch] = matches;
    if (bestMatch !== undefined) {
      const entries = takeDistinctEntries(
        matches.map((match) => match.entry),
        MAX_ENTRY_COUNT,
      );
      analyses.set(text, { status: getStatus(bestMatch), dictionarySpelling: bestMatch.matchedText, entries });
    }
  }
  return analyses;
}

/** Puts exact matches first, then inflected ones. Beside those, a match that is inflected and respelled is dropped. */
function rankMatches(matches: TermMatch[]): TermMatch[] {
  const spelledMatches = matches.filter((match) => match.isSpelledAsListed);
  if (spelledMatches.length === 0) {
    return matches;
  }
  return [
    ...spelledMatches.filter((match) => !match.isInflected),
    ...spelledMatches.filter((match) => match.isInflected),
    ...matches.filter((match) => !match.isSpelledAsListed && !match.isInflected),
  ];
}

function getStatus(match: TermMatch): WordStatus {
  if (!match.isSpelledAsListed) {
    return "other_spelling";
  }
  return match.isInflected ? "inflected" : "exact";
}
