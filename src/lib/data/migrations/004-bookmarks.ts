/** `title` names a bookmark whose section a later pack no longer contains. */
export const CREATE_BOOKMARK_TABLES = `
  CREATE TABLE bookmark (
    section_id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    added_at TEXT NOT NULL
  )`;
