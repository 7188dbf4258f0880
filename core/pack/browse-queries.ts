import type { EntrySummary } from "@/core/lexicon/entry";
import type { SqlReader } from "@/core/sql-database";
import { ENTRY_SUMMARY_COLUMNS } from "./entry-queries";

const PAGE_SIZE = 60;

export const BROWSE_SCHEMA = `
  CREATE TABLE browse_group (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    entry_count INTEGER NOT NULL,
    UNIQUE (kind, name)
  );
  CREATE TABLE browse_entry (
    group_id INTEGER NOT NULL,
    entry_number INTEGER NOT NULL,
    PRIMARY KEY (group_id, entry_number)
  ) WITHOUT ROWID;
`;

export interface BrowseGroup {
  kind: "letter" | "tag";
  /** A tag as written, a lower-case letter, or "#" for headwords that start outside the alphabet. */
  name: string;
  entryCount: number;
}

interface BrowsePage {
  entries: EntrySummary[];
  /** Null on the last page. A cursor is valid within one pack only. */
  nextCursor: number | null;
}

/** Returns the letters or tags that have entries, in alphabet order. */
export function listBrowseGroups(pack: SqlReader, kind: BrowseGroup["kind"]): Promise<BrowseGroup[]> {
  return pack.getAllAsync("SELECT kind, name, entry_count AS entryCount FROM browse_group WHERE kind = ? ORDER BY id", [
    kind,
  ]);
}

/** Returns one page of a group in alphabet order. `cursor` is null for the first page. */
export async function getBrowsePage(
  pack: SqlReader,
  group: Pick<BrowseGroup, "kind" | "name">,
  cursor: number | null,
): Promise<BrowsePage> {
  const rows = await pack.getAllAsync<EntrySummary & { number: number }>(
    `SELECT ${ENTRY_SUMMARY_COLUMNS}, entry.number
     FROM browse_entry CROSS JOIN entry ON entry.number = browse_entry.entry_number
     WHERE group_id = (SELECT id FROM browse_group WHERE kind = ? AND name = ?) AND browse_entry.entry_number >= ?
     ORDER BY browse_entry.entry_number LIMIT ${PAGE_SIZE + 1}`,
    [group.kind, group.name, cursor ?? 0],
  );
  return {
    entries: rows.slice(0, PAGE_SIZE).map(({ number, ...summary }) => summary),
    nextCursor: rows[PAGE_SIZE]?.number ?? null,
  };
}
