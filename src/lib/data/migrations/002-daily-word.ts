export const CREATE_DAILY_WORD_TABLES = `
  CREATE TABLE daily_word (
    date TEXT PRIMARY KEY,
    entry_id TEXT NOT NULL,
    headword TEXT NOT NULL
  ) WITHOUT ROWID
`;
