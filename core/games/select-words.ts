import sortBy from "lodash/sortBy";
import type { EntrySummary } from "@/core/lexicon/entry";
import type { SqlReader } from "@/core/sql-database";
import { splitWords } from "@/core/text/find-words";
import { normalizeText } from "@/core/text/normalize-text";
import { splitEquivalents } from "@/core/text/split-equivalents";
import { type GameWord, getRandomPosition, listGameWords } from "./game-word-queries";
import { type MatchRound, ROUND_COUNT } from "./match";

const OPTION_COUNT = 4;
// Both limits leave room for candidates that are rejected.
const ANSWER_CANDIDATE_COUNT = 4 * ROUND_COUNT;
const DISTRACTOR_CANDIDATE_COUNT = 4 * OPTION_COUNT;

export interface WordSelection<Content> {
  content: Content;
  /** The `startPosition` for the next game, so that no answer repeats before all have been used. */
  nextPosition: number;
}

/** Returns null when the pack has no eligible entry. */
export async function selectGuessAnswer(
  pack: SqlReader,
  startPosition: number,
): Promise<WordSelection<EntrySummary> | null> {
  const [word] = await listGameWords(pack, { startPosition, limit: 1 });
  return word === undefined ? null : { content: word.entry, nextPosition: word.position + 1 };
}

/** Returns null when the pack has too few words for a whole game. */
export async function selectMatchRounds(
  pack: SqlReader,
  startPosition: number,
  random: () => number,
): Promise<WordSelection<MatchRound[]> | null> {
  const rounds: MatchRound[] = [];
  for (const word of await listGameWords(pack, { startPosition, limit: ANSWER_CANDIDATE_COUNT })) {
    const options = selectOptions(word, await listDistractorCandidates(pack, word, rounds, random), random);
    if (options !== null) {
      rounds.push({ answer: word.entry, options });
    }
    if (rounds.length === ROUND_COUNT) {
      return { content: rounds, nextPosition: word.position + 1 };
    }
  }
  return null;
}

/** Returns words of the type of `answer` in random order, with those that `earlierRounds` offered last. */
async function listDistractorCandidates(
  pack: SqlReader,
  answer: GameWord,
  earlierRounds: MatchRound[],
  random: () => number,
): Promise<GameWord[]> {
  const candidates = await listGameWords(pack, {
    startPosition: getRandomPosition(random),
    limit: DISTRACTOR_CANDIDATE_COUNT,
    type: answer.entry.type,
  });
  const offeredIds = new Set(earlierRounds.flatMap((round) => round.options.map((option) => option.id)));
  return sortBy(candidates, ({ entry }) => offeredIds.has(entry.id), random);
}

/** Returns `answer` at a random index among three of `candidates`. No two of them have a Turkish word in common. */
function selectOptions(answer: GameWord, candidates: GameWord[], random: () => number): EntrySummary[] | null {
  const usedWords = listTurkishWords(answer);
  const options: EntrySummary[] = [];
  for (const candidate of candidates) {
    const turkishWords = listTurkishWords(candidate);
    if (!turkishWords.some((word) => usedWords.includes(word))) {
      options.push(candidate.entry);
      usedWords.push(...turkishWords);
    }
    if (options.length === OPTION_COUNT - 1) {
      options.splice(Math.floor(random() * OPTION_COUNT), 0, answer.entry);
      return options;
    }
  }
  return null;
}

function listTurkishWords({ allSenses }: GameWord): string[] {
  return allSenses.flatMap(splitEquivalents).flatMap(splitWords).map(normalizeText);
}
