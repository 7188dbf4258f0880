import isEqual from "lodash/isEqual";
import type { LexiconEntry } from "@/core/lexicon/entry";
import { combineRows, replaceMappedFields, type RowGroup } from "./combine-rows";
import { createRowError, type RowError } from "./row-error";

const ROW_NUMBER = /^\d+$/;

/** An entry of the dictionary that rows are merged into. */
export interface ExistingEntry {
  entry: LexiconEntry;
  revision: number;
  isDeleted: boolean;
}

/** Returns the entry `id` as `rows` create or replace it, or the error that rejects all of `rows`. */
export function mergeIdentifiedRows(
  id: string,
  rows: RowGroup,
  existing: ExistingEntry | undefined,
): LexiconEntry | RowError {
  const combinedEntry = combineRows(id, rows);
  const inconsistency = findInconsistency(combinedEntry, rows);
  if (inconsistency !== undefined || existing === undefined) {
    return inconsistency ?? combinedEntry;
  }
  if (isDifferentWord(existing, combinedEntry, rows)) {
    return createRowError(rows[0], "id", "id_taken");
  }

  const entry = replaceMappedFields(existing.entry, rows);
  const staleRow = rows.find((row) => row.revision !== null && row.revision !== existing.revision);
  // A stale row that changes nothing is no conflict: an import makes the revisions in its own file stale.
  const hasConflict = staleRow !== undefined && (existing.isDeleted || !isEqual(entry, existing.entry));
  return hasConflict ? createRowError(staleRow, "revision", "stale_revision") : entry;
}

/** A new headword is a correction, unless the id is a deleted entry's or the row number of an unrelated table. */
function isDifferentWord(existing: ExistingEntry, { id, headword, senses }: LexiconEntry, rows: RowGroup): boolean {
  if (existing.entry.headword === headword) {
    return false;
  }
  const isRowNumber = ROW_NUMBER.test(id) && rows.every((row) => row.revision === null);
  const hasSharedSense = senses.some((sense) => existing.entry.senses.includes(sense));
  return existing.isDeleted || (isRowNumber && !hasSharedSense);
}

/** Rows of one id may leave the type and gender empty, but must not contradict each other. */
function findInconsistency(entry: LexiconEntry, rows: RowGroup): RowError | undefined {
  for (const row of rows) {
    const { headword, type, gender } = row.fields;
    if (headword !== entry.headword) {
      return createRowError(row, "headword", "inconsistent_entry");
    }
    if (type !== "unspecified" && type !== entry.type) {
      return createRowError(row, "type", "inconsistent_entry");
    }
    if (gender !== "none" && gender !== entry.gender) {
      return createRowError(row, "gender", "inconsistent_entry");
    }
  }
  return undefined;
}
