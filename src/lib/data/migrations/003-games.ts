/** The unique `puzzle_date` allows one completed daily puzzle per local date. It is null for the other games. */
export const CREATE_GAME_TABLES = `
  CREATE TABLE game_result (
    id TEXT PRIMARY KEY,
    game TEXT NOT NULL,
    score INTEGER NOT NULL,
    max_score INTEGER NOT NULL,
    played_at TEXT NOT NULL,
    puzzle_date TEXT UNIQUE,
    grid_json TEXT NOT NULL,
    entries_json TEXT NOT NULL
  );
  CREATE INDEX game_result_by_score ON game_result (game, score);
  CREATE TABLE puzzle_progress (date TEXT PRIMARY KEY, answer_json TEXT NOT NULL, guesses_json TEXT NOT NULL);
  CREATE TABLE game_cursor (game TEXT PRIMARY KEY, position INTEGER NOT NULL)
`;
