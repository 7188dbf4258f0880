import type { SearchDirection } from "./search-types";

/** The values of column `kind`. */
export const TERM_KINDS = {
  /** A headword or a variant. */
  zazaki: 0,
  /** One Turkish equivalent of a sense. */
  equivalent: 1,
  wholeSense: 2,
  presentStem: 3,
  pastStem: 4,
} as const;
export type TermKind = (typeof TERM_KINDS)[keyof typeof TERM_KINDS];

/** The terms in which each direction finds prefix and near matches. */
export const PRIMARY_TERM_KINDS: Record<SearchDirection, TermKind> = {
  zza_tr: TERM_KINDS.zazaki,
  tr_zza: TERM_KINDS.equivalent,
};

/**
 * - `key` is `normalizeText` of a term, `length` is the key's length, and `sort_key` is `getSortKey` of the term.
 * - `position` is the index of the term's source in the entry's senses, or in its headword followed by its variants.
 * - `min_prefix_length` is the length of the shortest prefix that no better-ranked term of the entry shares. It lets a
 *   prefix query return each entry once without grouping, and therefore stop at its limit.
 * - `dialect_group.term_keys` lists the keys of the Zazaki terms with that dialect key, separated by spaces.
 * - `phrase_start.key` is the key of a Zazaki term of several words, without its last word.
 */
export const SEARCH_SCHEMA = `
  CREATE TABLE term (
    kind INTEGER NOT NULL,
    length INTEGER NOT NULL,
    key TEXT NOT NULL,
    entry_number INTEGER NOT NULL,
    sort_key TEXT NOT NULL,
    position INTEGER NOT NULL,
    min_prefix_length INTEGER NOT NULL,
    PRIMARY KEY (kind, length, key, entry_number, sort_key)
  ) WITHOUT ROWID;
  CREATE TABLE term_length (
    kind INTEGER NOT NULL,
    length INTEGER NOT NULL,
    PRIMARY KEY (kind, length)
  ) WITHOUT ROWID;
  CREATE TABLE term_segment (
    kind INTEGER NOT NULL,
    length INTEGER NOT NULL,
    segment_index INTEGER NOT NULL,
    segment TEXT NOT NULL,
    letter_mask INTEGER NOT NULL,
    key TEXT NOT NULL,
    PRIMARY KEY (kind, length, segment_index, segment, letter_mask, key)
  ) WITHOUT ROWID;
  CREATE TABLE dialect_group (dialect_key TEXT PRIMARY KEY, term_keys TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE phrase_start (key TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TABLE sense_word (
    key TEXT NOT NULL,
    sense_length INTEGER NOT NULL,
    entry_number INTEGER NOT NULL,
    sort_key TEXT NOT NULL,
    position INTEGER NOT NULL,
    PRIMARY KEY (key, sense_length, entry_number)
  ) WITHOUT ROWID;
`;
