import { type GuideSection, listChildSections } from "@/core/guide/guide-section";
import type { Database } from "@/server/database/database";
import { listDocuments, type StoredDocument, updateDocument } from "@/server/dictionary/document-store";
import type { SaveResult } from "@/server/dictionary/entry-store";

export const MOVE_OFFSETS = { up: -1, down: 1 };

export type StoredSection = StoredDocument<"guide_section"> & GuideSection;

/** Returns every chapter and section, deleted ones included. */
export async function listStoredSections(database: Database): Promise<StoredSection[]> {
  const documents = await listDocuments(database, "guide_section");
  return documents.map((document) => ({ ...document, ...document.content }));
}

/** Swaps a chapter or section with the undeleted sibling at `offset`. Conflicts when `revision` is stale. */
export function moveSection(
  database: Database,
  { id, revision, offset }: { id: string; revision: number; offset: number },
  editorName: string,
): Promise<SaveResult> {
  return database.transaction().execute(async (transaction) => {
    // The row locks keep the revisions read below current until both siblings are written.
    await transaction
      .selectFrom("document")
      .select("id")
      .where("kind", "=", "guide_section")
      .orderBy("id")
      .forUpdate()
      .execute();
    const guide = await listStoredSections(transaction);
    const section = guide.find((candidate) => candidate.id === id && !candidate.isDeleted);
    if (section?.revision !== revision) {
      return "conflict";
    }
    const siblings = listChildSections(guide, section.parentId);
    const activeSiblings = siblings.filter((sibling) => !sibling.isDeleted);
    const adjacentSection = activeSiblings[activeSiblings.indexOf(section) + offset];
    if (adjacentSection === undefined) {
      return "conflict";
    }

    const reorderedSiblings = siblings
      .with(siblings.indexOf(section), adjacentSection)
      .with(siblings.indexOf(adjacentSection), section);
    for (const [order, sibling] of reorderedSiblings.entries()) {
      if (sibling.order !== order) {
        await updateDocument(transaction, sibling, { content: { ...sibling.content, order } }, editorName);
      }
    }
    return "saved";
  });
}
