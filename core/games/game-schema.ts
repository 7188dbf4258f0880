/**
 * `game_word` lists the eligible entries in shuffled order; `position` counts from 0 without gaps.
 * `game_homograph` groups all entries that share a spelling. `homograph_group` is null for a unique spelling.
 */
export const GAME_SCHEMA = `
  CREATE TABLE game_word (
    position INTEGER PRIMARY KEY,
    entry_number INTEGER NOT NULL,
    type TEXT NOT NULL,
    homograph_group INTEGER
  );
  CREATE INDEX game_word_by_type ON game_word (type);
  CREATE TABLE game_homograph (
    homograph_group INTEGER NOT NULL,
    entry_number INTEGER NOT NULL,
    PRIMARY KEY (homograph_group, entry_number)
  ) WITHOUT ROWID;
`;
