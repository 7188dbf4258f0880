import type { Database } from "better-sqlite3";
import sortBy from "lodash/sortBy";
import type { Entry } from "@/core/lexicon/entry";
import { BROWSE_SCHEMA, type BrowseGroup } from "@/core/pack/browse-queries";
import { getInitialLetter, getSortKey } from "@/core/text/alphabet";

export function writeBrowseTables(database: Database, sortedEntries: Entry[]): void {
  database.exec(BROWSE_SCHEMA);
  writeGroups(
    database,
    "letter",
    groupEntryNumbers(sortedEntries, (entry) => [getInitialLetter(entry.headword) ?? "#"]),
  );
  writeGroups(
    database,
    "tag",
    groupEntryNumbers(sortedEntries, (entry) => entry.tags),
  );
}

function groupEntryNumbers(sortedEntries: Entry[], listGroupNames: (entry: Entry) => string[]): Map<string, number[]> {
  const groups = new Map<string, number[]>();
  for (const [entryNumber, entry] of sortedEntries.entries()) {
    for (const name of new Set(listGroupNames(entry))) {
      const entryNumbers = groups.get(name) ?? [];
      entryNumbers.push(entryNumber);
      groups.set(name, entryNumbers);
    }
  }
  return groups;
}

function writeGroups(database: Database, kind: BrowseGroup["kind"], groups: Map<string, number[]>): void {
  const insertGroup = database.prepare("INSERT INTO browse_group (kind, name, entry_count) VALUES (?, ?, ?)");
  const insertEntry = database.prepare("INSERT INTO browse_entry VALUES (?, ?)");
  for (const [name, entryNumbers] of sortBy([...groups], ([groupName]) => getSortKey(groupName))) {
    const groupId = insertGroup.run(kind, name, entryNumbers.length).lastInsertRowid;
    for (const entryNumber of entryNumbers) {
      insertEntry.run(groupId, entryNumber);
    }
  }
}
