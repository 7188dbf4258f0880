import { type RawBuilder, sql } from "kysely";
import mapKeys from "lodash/mapKeys";
import memoize from "lodash/memoize";
import pick from "lodash/pick";
import snakeCase from "lodash/snakeCase";
import type { LexiconEntry } from "@/core/lexicon/entry";
import { entryFieldsSchema } from "@/core/lexicon/entry-fields";
import { getSortKey } from "@/core/text/alphabet";
import { normalizeText } from "@/core/text/normalize-text";
import { splitEquivalents } from "@/core/text/split-equivalents";
import type { EntryState, StoredEntry } from "./dictionary-types";

const FIELD_NAMES = entryFieldsSchema.keyof().options;
const getColumnName = memoize(snakeCase);

export const STATE_COLUMNS = sql`id, revision, fields, audio_id, is_deleted, sort_key, spelling_keys, sense_keys`;

/** The columns that `toStoredEntry` takes. */
export const STORED_ENTRY_COLUMNS = [
  "id",
  "revision",
  "fields",
  "audioId",
  "isDeleted",
  "updatedBy",
  "updatedAt",
] as const;

type StoredEntryRow = Omit<StoredEntry, keyof EntryState["fields"]> & Pick<EntryState, "fields">;

export function toStoredEntry({ fields, ...columns }: StoredEntryRow): StoredEntry {
  return { ...fields, ...columns };
}

export function toLexiconEntry({ id, fields, audioId }: Pick<EntryState, "id" | "fields" | "audioId">): LexiconEntry {
  return { id, ...fields, audioId };
}

export function createEntryState(entry: LexiconEntry, revision: number, isDeleted = false): EntryState {
  return {
    id: entry.id,
    revision,
    fields: pick(entry, FIELD_NAMES),
    audioId: entry.audioId,
    isDeleted,
    sortKey: getSortKey(entry.headword),
    spellingKeys: joinKeys([entry.headword, ...entry.variants]),
    senseKeys: joinKeys(entry.senses.flatMap((sense) => [sense, ...splitEquivalents(sense)])),
  };
}

function joinKeys(texts: string[]): string {
  return `|${[...new Set(texts)].map(normalizeText).join("|")}|`;
}

/** Returns `rows` as a table expression with the columns of `tableName`, passed in a single query parameter. */
export function selectJsonRows(tableName: "entry" | "import_item", rows: object[]): RawBuilder<unknown> {
  const json = JSON.stringify(rows.map((row) => mapKeys(row, (_, key) => getColumnName(key))));
  return sql`jsonb_populate_recordset(NULL::${sql.table(tableName)}, ${json})`;
}
