import without from "lodash/without";
import type { LexiconEntry } from "@/core/lexicon/entry";
import { assignEntryIds } from "./assign-entry-ids";
import { addRows, combineRows, type RowGroup } from "./combine-rows";
import { groupByKey } from "./group-by-key";
import { type ExistingEntry, mergeIdentifiedRows } from "./merge-identified-rows";
import { getText, type LexiconRow } from "./parse-row";
import type { ParsedRows } from "./parse-tables";
import { createRowError, type RowError } from "./row-error";
import type { SourceRow } from "./table-layout";

interface MergedEntry {
  entry: LexiconEntry;
  rows: RowGroup;
}

export interface MergeResult {
  /** Each entry that a valid row refers to, by id, whether or not the rows change it. */
  mergedEntries: Map<string, MergedEntry>;
  errors: RowError[];
}

/** Merges rows into `existingEntries`, which is keyed by id. Rows with an id replace; rows without one only add. */
export function mergeRows({ rows, errors }: ParsedRows, existingEntries: Map<string, ExistingEntry>): MergeResult {
  const result: MergeResult = { mergedEntries: new Map(), errors: [...errors] };
  const groups = groupByKey(rows, (row) => row.id);
  const invalidIds = new Set(errors.map((error) => getText(error.row, "id")));

  for (const [id, group] of groups) {
    if (id === null) {
      continue;
    }
    // The valid rows alone would replace the entry, and so remove the sense of the invalid row.
    if (invalidIds.has(id)) {
      rejectSiblings(result, group);
      continue;
    }
    const outcome = mergeIdentifiedRows(id, group, existingEntries.get(id));
    if ("code" in outcome) {
      result.errors.push(outcome);
      rejectSiblings(result, without(group, outcome.row));
    } else {
      result.mergedEntries.set(id, { entry: outcome, rows: group });
    }
  }
  addUnidentifiedRows(result, groups.get(null) ?? [], existingEntries);
  return result;
}

function rejectSiblings(result: MergeResult, rows: SourceRow[]): void {
  for (const row of rows) {
    result.errors.push(createRowError(row, "id", "invalid_sibling"));
  }
}

function addUnidentifiedRows(
  result: MergeResult,
  rows: LexiconRow[],
  existingEntries: Map<string, ExistingEntry>,
): void {
  const activeEntries = [...existingEntries.values()].filter(({ isDeleted }) => !isDeleted);
  const entriesById = new Map(
    [...activeEntries, ...result.mergedEntries.values()].map(({ entry }) => [entry.id, entry]),
  );
  const isIdTaken = (id: string): boolean => existingEntries.has(id) || entriesById.has(id);
  const idsByRow = assignEntryIds(rows, entriesById.values(), isIdTaken);

  for (const [id, group] of groupByKey(rows, (row) => idsByRow.get(row))) {
    if (id === undefined) {
      result.errors = result.errors.concat(group.map((row) => createRowError(row, "headword", "ambiguous_entry")));
      continue;
    }
    const entry = entriesById.get(id);
    const identifiedRows = result.mergedEntries.get(id)?.rows;
    result.mergedEntries.set(id, {
      entry: entry === undefined ? combineRows(id, group) : addRows(entry, group),
      rows: identifiedRows === undefined ? group : [...identifiedRows, ...group],
    });
  }
}

/** Returns the rows whose clip is not used, because their entry has an earlier one. */
export function listUnusedClipRows({ mergedEntries }: MergeResult): LexiconRow[] {
  return [...mergedEntries.values()].flatMap(({ entry, rows }) =>
    rows.filter((row) => row.audioId !== null && row.audioId !== entry.audioId),
  );
}
