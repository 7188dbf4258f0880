import type { Game } from "@/core/games/game-result";
import { getRandomPosition } from "@/core/games/game-word-queries";
import type { WordSelection } from "@/core/games/select-words";
import type { SqlExecutor } from "@/src/lib/data/user-database";

/** Runs `select` from the position where the previous `game` stopped. The first game starts at a random position. */
export async function selectNextWords<Content>(
  database: SqlExecutor,
  game: Game,
  select: (startPosition: number) => Promise<WordSelection<Content> | null>,
): Promise<Content | null> {
  const cursor = await database.getFirstAsync<{ position: number }>("SELECT position FROM game_cursor WHERE game = ?", [
    game,
  ]);
  const selection = await select(cursor?.position ?? getRandomPosition(Math.random));
  if (selection === null) {
    return null;
  }
  await database.runAsync("INSERT OR REPLACE INTO game_cursor VALUES (?, ?)", [game, selection.nextPosition]);
  return selection.content;
}
