import { z } from "zod";
import { GENDERS, WORD_TYPES } from "@/core/lexicon/entry";
import { LETTER_STATES } from "./letters";

export const GAMES = ["daily", "guess", "match"] as const;
export type Game = (typeof GAMES)[number];

export const MAX_SCORES: Record<Game, number> = { daily: 6, guess: 6, match: 10 };
const MIN_WINNING_SCORES: Record<Game, number> = { daily: 1, guess: 1, match: 7 };

const entrySummarySchema = z.object({
  id: z.string(),
  headword: z.string(),
  type: z.enum(WORD_TYPES),
  gender: z.enum(GENDERS),
  audioId: z.hex().nullable(),
  firstSense: z.string(),
});

export const gameResultSchema = z
  .object({
    id: z.string().min(1),
    game: z.enum(GAMES),
    /** Higher is better in every game. */
    score: z.int().min(0),
    maxScore: z.int(),
    playedAt: z.iso.datetime(),
    puzzleDate: z.iso.date().nullable(),
    /** The rows of coloured squares on the result card. */
    grid: z
      .array(z.array(z.enum(LETTER_STATES)).min(1).max(10))
      .min(1)
      .max(10),
    /** The answer, or the missed words of a meaning match. They are copies, so that they outlive a pack update. */
    entries: z.array(entrySummarySchema).max(MAX_SCORES.match),
  })
  .refine(({ game, score, maxScore }) => maxScore === MAX_SCORES[game] && score <= maxScore)
  .refine(({ game, puzzleDate }) => (game === "daily") === (puzzleDate !== null));

export type GameResult = z.infer<typeof gameResultSchema>;

/** The part of a result that the rules of a game determine. */
export type GameOutcome = Omit<GameResult, "id" | "playedAt" | "maxScore">;

export function isWinningScore({ game, score }: Pick<GameResult, "game" | "score">): boolean {
  return score >= MIN_WINNING_SCORES[game];
}
