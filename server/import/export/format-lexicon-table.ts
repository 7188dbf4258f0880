import times from "lodash/times";
import type { Gender, LexiconEntry, WordType } from "@/core/lexicon/entry";
import { LIST_SEPARATOR } from "@/core/lexicon/entry-fields";
import { LEXICON_FIELDS, type LexiconField } from "@/server/import/lexicon-fields";

/** The words of an export in the editor's language. Each must be an import alias. */
export interface ExportLabels {
  fields: Record<LexiconField, string>;
  wordTypes: Record<WordType, string>;
  genders: Record<Gender, string>;
  yes: string;
}

interface RevisedEntry {
  entry: LexiconEntry;
  revision: number | null;
}

// Without an `audio` column, importing the table keeps every clip.
const EXPORTED_FIELDS = LEXICON_FIELDS.filter((field) => field !== "audio");
const JOINER = ` ${LIST_SEPARATOR} `;

/** Returns a header and the rows of `entries` in the import format. */
export function formatLexiconTable(entries: RevisedEntry[], labels: ExportLabels): string[][] {
  return [
    EXPORTED_FIELDS.map((field) => labels.fields[field]),
    ...entries.flatMap((entry) => formatRows(entry, labels)),
  ];
}

/** Writes the entry's lists on its first row only, so that an editor can remove an item in one place. */
function formatRows({ entry, revision }: RevisedEntry, labels: ExportLabels): string[][] {
  return times(Math.max(entry.senses.length, entry.examples.length), (index) => {
    const example = entry.examples[index];
    const cells: Partial<Record<LexiconField, string | null>> = {
      id: entry.id,
      revision: revision?.toString(),
      headword: entry.headword,
      type: entry.type === "unspecified" ? null : labels.wordTypes[entry.type],
      gender: entry.gender === "none" ? null : labels.genders[entry.gender],
      // Every row needs a sense, and a repeated one collapses on import.
      turkish: entry.senses[index] ?? entry.senses.at(-1),
      example_zazaki: example?.zazaki,
      example_turkish: example?.turkish,
      example_source: example?.source,
      ...(index === 0 && {
        variants: entry.variants.join(JOINER),
        tags: entry.tags.join(JOINER),
        source: entry.sources.join(JOINER),
        exclude_from_games: entry.excludeFromGames ? labels.yes : null,
      }),
    };
    return EXPORTED_FIELDS.map((field) => cells[field] ?? "");
  });
}
