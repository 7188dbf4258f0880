// Each row keeps its headword or title, so that it can be named after a pack update removes its target.
// In a history item with an `entry_id`, `query` is the headword.
export const CREATE_SAVED_TABLES = `
  CREATE TABLE favorite (
    entry_id TEXT NOT NULL PRIMARY KEY,
    headword TEXT NOT NULL,
    added_at TEXT NOT NULL
  );
  CREATE INDEX favorite_by_time ON favorite (added_at);

  CREATE TABLE history_item (
    lookup_key TEXT NOT NULL,
    date TEXT NOT NULL,
    query TEXT NOT NULL,
    direction TEXT NOT NULL,
    entry_id TEXT,
    looked_up_at TEXT NOT NULL,
    PRIMARY KEY (lookup_key, date)
  );
  CREATE INDEX history_item_by_time ON history_item (date, looked_up_at);

  CREATE TABLE note (
    target_type TEXT NOT NULL,
    target_id TEXT NOT NULL,
    target_title TEXT NOT NULL,
    text TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    PRIMARY KEY (target_type, target_id)
  );
  CREATE INDEX note_by_time ON note (updated_at)
`;
