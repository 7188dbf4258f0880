import { readReferenceContent, type ReferenceContent } from "@/server/content/read-reference-content";
import type { Database } from "@/server/database/database";
import type { DocumentContents, DocumentKind } from "./dictionary-types";
import { createDocument, findDocument, listDocuments } from "./document-store";

const CALENDAR_NAMES_KEY = { kind: "calendar_names", id: "names" } as const;

/** Copies the guide and the calendar from `content/` into the database. Existing documents stay as they are. */
export async function loadGuideAndCalendar(database: Database, editorName: string): Promise<void> {
  const { guide, calendar } = await readReferenceContent();
  const { specialDays, ...names } = calendar;
  for (const section of guide) {
    await createDocument(database, { kind: "guide_section", id: section.id }, section, editorName);
  }
  for (const specialDay of specialDays) {
    await createDocument(database, { kind: "special_day", id: specialDay.id }, specialDay, editorName);
  }
  await createDocument(database, CALENDAR_NAMES_KEY, names, editorName);
}

export async function hasLoadedGuideAndCalendar(database: Database): Promise<boolean> {
  return (await findDocument(database, CALENDAR_NAMES_KEY)) !== null;
}

export async function readGuideAndCalendar(database: Database): Promise<Pick<ReferenceContent, "guide" | "calendar">> {
  const [names] = await listActiveContents(database, "calendar_names");
  return {
    guide: await listActiveContents(database, "guide_section"),
    calendar: names === undefined ? null : { ...names, specialDays: await listActiveContents(database, "special_day") },
  };
}

async function listActiveContents<Kind extends DocumentKind>(
  database: Database,
  kind: Kind,
): Promise<DocumentContents[Kind][]> {
  const documents = await listDocuments(database, kind);
  return documents.filter(({ isDeleted }) => !isDeleted).map(({ content }) => content);
}
