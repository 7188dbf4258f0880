import { listGuideSections } from "@/core/guide/guide-queries";
import { getEntrySummaries } from "@/core/pack/entry-queries";
import type { SqlReader } from "@/core/sql-database";
import type { Note } from "./note-queries";

export interface DescribedNote extends Note {
  /** The entry's first sense or the section's chapter; null when the pack lacks the target. */
  subtitle: string | null;
}

/** Gives each note the current title of its target. A note whose target is gone keeps the stored title. */
export async function describeNoteTargets(pack: SqlReader, notes: Note[]): Promise<DescribedNote[]> {
  const targetIds = notes.map((note) => note.target.id);
  const [entries, sections] = await Promise.all([getEntrySummaries(pack, targetIds), listGuideSections(pack)]);
  return notes.map((note) => {
    const { type, id, title } = note.target;
    const entry = type === "entry" ? entries.get(id) : undefined;
    const section = type === "guideSection" ? sections.find((candidate) => candidate.id === id) : undefined;
    return {
      ...note,
      target: { type, id, title: entry?.headword ?? section?.title ?? title },
      subtitle: entry?.firstSense ?? section?.chapter ?? null,
    };
  });
}
