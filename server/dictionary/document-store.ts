import { sql } from "kysely";
import type { Database } from "@/server/database/database";
import type { DocumentContents, DocumentKind } from "./dictionary-types";
import type { SaveResult } from "./entry-store";

export interface StoredDocument<Kind extends DocumentKind> {
  kind: Kind;
  id: string;
  revision: number;
  content: DocumentContents[Kind];
  isDeleted: boolean;
  updatedBy: string;
  updatedAt: Date;
}

type DocumentKey<Kind extends DocumentKind> = Pick<StoredDocument<Kind>, "kind" | "id">;

/** The document to change, with the revision that the editor saw. */
type DocumentVersion<Kind extends DocumentKind> = DocumentKey<Kind> & { revision: number };

const COLUMNS = ["kind", "id", "revision", "content", "isDeleted", "updatedBy", "updatedAt"] as const;

/** Returns the documents of `kind` in order of creation, deleted ones included. */
export async function listDocuments<Kind extends DocumentKind>(
  database: Database,
  kind: Kind,
): Promise<StoredDocument<Kind>[]> {
  const rows = await database
    .selectFrom("document")
    .select(COLUMNS)
    .where("kind", "=", kind)
    .orderBy("position")
    .execute();
  return rows as StoredDocument<Kind>[];
}

/** Also finds a deleted document. */
export async function findDocument<Kind extends DocumentKind>(
  database: Database,
  { kind, id }: DocumentKey<Kind>,
): Promise<StoredDocument<Kind> | null> {
  const row = await database
    .selectFrom("document")
    .select(COLUMNS)
    .where("kind", "=", kind)
    .where("id", "=", id)
    .executeTakeFirst();
  return (row ?? null) as StoredDocument<Kind> | null;
}

/** Conflicts when the id exists, even if that document is deleted. */
export async function createDocument<Kind extends DocumentKind>(
  database: Database,
  { kind, id }: DocumentKey<Kind>,
  content: DocumentContents[Kind],
  editorName: string,
): Promise<SaveResult> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto("document")
    .values({ kind, id, content: JSON.stringify(content), updatedBy: editorName })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n ? "saved" : "conflict";
}

/** Replaces the content, or deletes or restores the document. */
export async function updateDocument<Kind extends DocumentKind>(
  database: Database,
  { kind, id, revision }: DocumentVersion<Kind>,
  change: { content: DocumentContents[Kind] } | { isDeleted: boolean },
  editorName: string,
): Promise<SaveResult> {
  const { numUpdatedRows } = await database
    .updateTable("document")
    .set("content" in change ? { content: JSON.stringify(change.content) } : change)
    .set({ revision: revision + 1, updatedBy: editorName, updatedAt: sql`now()` })
    .where("kind", "=", kind)
    .where("id", "=", id)
    .where("revision", "=", revision)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n ? "saved" : "conflict";
}
