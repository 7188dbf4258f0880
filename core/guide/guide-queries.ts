import type { SqlReader } from "@/core/sql-database";
import type { GuideBlock } from "./guide-blocks";

export interface GuideSectionSummary {
  id: string;
  title: string;
  /** The title of the section's chapter. */
  chapter: string;
}

export interface GuidePage extends GuideSectionSummary {
  blocks: GuideBlock[];
  previousSection: GuideSectionSummary | null;
  nextSection: GuideSectionSummary | null;
}

/** Returns the sections in reading order; none when the pack has no guide. */
export function listGuideSections(pack: SqlReader): Promise<GuideSectionSummary[]> {
  return pack.getAllAsync("SELECT id, title, chapter FROM guide_section ORDER BY number", []);
}

export async function getGuidePage(pack: SqlReader, sectionId: string): Promise<GuidePage | null> {
  const row = await pack.getFirstAsync<GuideSectionSummary & { number: number; blocksJson: string }>(
    "SELECT id, title, chapter, number, blocks_json AS blocksJson FROM guide_section WHERE id = ?",
    [sectionId],
  );
  if (row === null) {
    return null;
  }
  const { number, blocksJson, ...summary } = row;
  return {
    ...summary,
    blocks: JSON.parse(blocksJson) as GuideBlock[],
    previousSection: await getSummaryByNumber(pack, number - 1),
    nextSection: await getSummaryByNumber(pack, number + 1),
  };
}

function getSummaryByNumber(pack: SqlReader, sectionNumber: number): Promise<GuideSectionSummary | null> {
  return pack.getFirstAsync("SELECT id, title, chapter FROM guide_section WHERE number = ?", [sectionNumber]);
}
