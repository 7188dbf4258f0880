import { hash } from "node:crypto";
import type { Gender, LexiconEntry } from "@/core/lexicon/entry";
import type { EntryFields } from "@/core/lexicon/entry-fields";
import { groupByKey } from "./group-by-key";
import type { LexiconRow } from "./parse-row";

const ID_HASH_LENGTH = 14;

/**
 * Returns the entry id of each row without one: the id of the matching entry, or else a derived id.
 * A row that matches several entries is absent from the map.
 */
export function assignEntryIds(
  rows: LexiconRow[],
  entries: Iterable<LexiconEntry>,
  isIdTaken: (id: string) => boolean,
): Map<LexiconRow, string> {
  const entriesByHeadword = groupByKey(entries, (entry) => entry.headword);
  const idsByRow = new Map<LexiconRow, string>();

  for (const group of groupByKey(rows, ({ fields }) => `${fields.headword}\n${fields.type}`).values()) {
    const homographs = entriesByHeadword.get(group[0].fields.headword) ?? [];
    const sameTypeEntries = homographs.filter((entry) => entry.type === group[0].fields.type);
    const onlyGender = findOnlyGender([...sameTypeEntries, ...group.map((row) => row.fields)]);
    for (const row of group) {
      const matches = matchEntries(row.fields, homographs, onlyGender);
      const gender = resolveGender(row.fields.gender, onlyGender);
      if (matches.length <= 1) {
        idsByRow.set(row, matches[0]?.id ?? deriveEntryId(row.fields, gender, isIdTaken));
      }
    }
  }
  return idsByRow;
}

/** Returns the only gender among `words`, or "none" when they have both genders or neither. */
function findOnlyGender(words: { gender: Gender }[]): Gender {
  const genders = new Set(words.map(({ gender }) => gender).filter((gender) => gender !== "none"));
  const [gender] = genders;
  return gender !== undefined && genders.size === 1 ? gender : "none";
}

/** Returns the `homographs` that a row may belong to. `onlyGender` stands in for a missing gender on either side. */
function matchEntries(
  { type, gender, senses }: EntryFields,
  homographs: LexiconEntry[],
  onlyGender: Gender,
): LexiconEntry[] {
  const sameWordEntries = homographs.filter(
    (entry) => entry.type === type && resolveGender(entry.gender, onlyGender) === resolveGender(gender, onlyGender),
  );
  // An entry that already has the row's senses also matches a row that leaves the type or gender out.
  const sameSenseEntries = homographs
    .filter((entry) => senses.every((sense) => entry.senses.includes(sense)))
    .filter(
      (entry) =>
        sameWordEntries.includes(entry) ||
        ([entry.type, "unspecified"].includes(type) && [entry.gender, "none"].includes(gender)),
    );
  const candidates = sameSenseEntries.length > 0 ? sameSenseEntries : sameWordEntries;
  const closestByType = preferEntries(candidates, (entry) => entry.type === type);
  return preferEntries(closestByType, (entry) => entry.gender === gender);
}

function resolveGender(gender: Gender, onlyGender: Gender): Gender {
  return gender === "none" ? onlyGender : gender;
}

/** Narrows `entries` to those that satisfy `isPreferred`, unless none does. */
function preferEntries(entries: LexiconEntry[], isPreferred: (entry: LexiconEntry) => boolean): LexiconEntry[] {
  return entries.some(isPreferred) ? entries.filter(isPreferred) : entries;
}

/** The letter prefix keeps a spreadsheet from reading an id as a number. */
function deriveEntryId({ headword, type }: EntryFields, gender: Gender, isIdTaken: (id: string) => boolean): string {
  let id = `${headword}\n${type}\n${gender}`;
  do {
    id = `w${hash("sha256", id).slice(0, ID_HASH_LENGTH)}`;
  } while (isIdTaken(id));
  return id;
}
