/**
 * `guide_section.number` is the section's index in reading order. A passage is one searchable title, paragraph,
 * example or table row; the passage of a title has no `block_index`.
 */
export const GUIDE_SCHEMA = `
  CREATE TABLE guide_section (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    chapter TEXT NOT NULL,
    title TEXT NOT NULL,
    blocks_json TEXT NOT NULL
  );
  CREATE TABLE guide_passage (
    section_number INTEGER NOT NULL,
    block_index INTEGER,
    text TEXT NOT NULL,
    word_keys TEXT NOT NULL,
    excerpt_json TEXT NOT NULL
  );
`;
