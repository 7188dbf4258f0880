import union from "lodash/union";
import type { Example, LexiconEntry } from "@/core/lexicon/entry";
import { collapseExamples, getExampleKey } from "@/core/lexicon/entry-fields";
import type { LexiconField } from "./lexicon-fields";
import type { LexiconRow } from "./parse-row";

/** The rows of one entry, in file order. */
export type RowGroup = [LexiconRow, ...LexiconRow[]];

/** Returns the entry that `rows` describe. Repeated values collapse, and the first clip is used. */
export function combineRows(id: string, rows: RowGroup): LexiconEntry {
  const rowFields = rows.map((row) => row.fields);
  return {
    id,
    headword: rows[0].fields.headword,
    type: rowFields.find((fields) => fields.type !== "unspecified")?.type ?? "unspecified",
    gender: rowFields.find((fields) => fields.gender !== "none")?.gender ?? "none",
    variants: union(rowFields.flatMap((fields) => fields.variants)),
    tags: union(rowFields.flatMap((fields) => fields.tags)),
    senses: union(rowFields.flatMap((fields) => fields.senses)),
    examples: collapseExamples(rowFields.flatMap((fields) => fields.examples)),
    sources: union(rowFields.flatMap((fields) => fields.sources)),
    audioId: rows.find((row) => row.audioId !== null)?.audioId ?? null,
    excludeFromGames: rowFields.some((fields) => fields.excludeFromGames),
  };
}

/** Returns `entry` with the values of `rows` added. No value of `entry` is removed or replaced. */
export function addRows(entry: LexiconEntry, rows: RowGroup): LexiconEntry {
  const addition = combineRows(entry.id, rows);
  return {
    ...entry,
    gender: entry.gender === "none" ? addition.gender : entry.gender,
    variants: union(entry.variants, addition.variants),
    tags: union(entry.tags, addition.tags),
    senses: union(entry.senses, addition.senses),
    examples: collapseExamples([...entry.examples, ...addition.examples]),
    sources: union(entry.sources, addition.sources),
    audioId: entry.audioId ?? addition.audioId,
    excludeFromGames: entry.excludeFromGames || addition.excludeFromGames,
  };
}

/** Returns `entry` with each field that has a column replaced by `rows`. An empty `audio` cell keeps the clip. */
export function replaceMappedFields(entry: LexiconEntry, rows: RowGroup): LexiconEntry {
  const replacement = combineRows(entry.id, rows);
  const hasColumn = (field: LexiconField): boolean => rows.some((row) => row.layout.columnIndexes.has(field));
  const selectEntry = (field: LexiconField): LexiconEntry => (hasColumn(field) ? replacement : entry);
  const { examples } = selectEntry("example_zazaki");
  return {
    ...replacement,
    type: selectEntry("type").type,
    gender: selectEntry("gender").gender,
    variants: selectEntry("variants").variants,
    // The gender column also yields a tag, for plurals.
    tags: union(selectEntry("tags").tags, replacement.tags),
    examples: hasColumn("example_source") ? examples : restoreExampleSources(examples, entry.examples),
    sources: selectEntry("source").sources,
    audioId: replacement.audioId ?? entry.audioId,
    excludeFromGames: selectEntry("exclude_from_games").excludeFromGames,
  };
}

function restoreExampleSources(examples: Example[], previousExamples: Example[]): Example[] {
  return examples.map(
    (example) => previousExamples.find((previous) => getExampleKey(previous) === getExampleKey(example)) ?? example,
  );
}
