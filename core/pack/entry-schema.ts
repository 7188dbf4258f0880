/** `entry.number` is the entry's index in alphabet order. It is valid within one pack only. */
export const ENTRY_SCHEMA = `
  CREATE TABLE entry (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    headword TEXT NOT NULL,
    type TEXT NOT NULL,
    gender TEXT NOT NULL,
    audio_id TEXT,
    variants_json TEXT NOT NULL,
    tags_json TEXT NOT NULL,
    source_ids_json TEXT NOT NULL
  );
  CREATE TABLE sense (
    entry_number INTEGER NOT NULL,
    position INTEGER NOT NULL,
    turkish TEXT NOT NULL,
    PRIMARY KEY (entry_number, position)
  ) WITHOUT ROWID;
  CREATE TABLE example (
    entry_number INTEGER NOT NULL,
    position INTEGER NOT NULL,
    zazaki TEXT NOT NULL,
    turkish TEXT NOT NULL,
    source_id INTEGER,
    PRIMARY KEY (entry_number, position)
  ) WITHOUT ROWID;
  CREATE TABLE source (id INTEGER PRIMARY KEY, name TEXT NOT NULL, entry_count INTEGER NOT NULL);
`;
