import { z } from "zod";
import { pageNumberSchema } from "@/server/admin/components/pagination";
import type { Database } from "@/server/database/database";
import { type InvalidRow, type Outcome, OUTCOMES } from "@/server/import/staging/import-types";
import { listInvalidRows, listPreviewItems, type PreviewItem } from "@/server/import/staging/preview-store";

const PAGE_SIZE = 25;
/** The list that needs the editor's attention most is shown first. */
const DEFAULT_OUTCOME_ORDER: Outcome[] = ["invalid", "changed", "new"];

const listQuerySchema = z.object({ outcome: z.enum(OUTCOMES).optional(), page: pageNumberSchema });

export type PreviewList = { pageNumber: number; pageCount: number } & (
  { outcome: "invalid"; invalidRows: InvalidRow[] } | { outcome: Exclude<Outcome, "invalid">; items: PreviewItem[] }
);

/** Loads the page of a preview that the URL's `query` selects. */
export async function loadPreviewList(
  database: Database,
  importId: number,
  counts: Record<Outcome, number>,
  query: unknown,
): Promise<PreviewList> {
  const defaultOutcome = DEFAULT_OUTCOME_ORDER.find((outcome) => counts[outcome] > 0) ?? "unchanged";
  const { outcome = defaultOutcome, page } = listQuerySchema.parse(query);
  const pageCount = Math.max(1, Math.ceil(counts[outcome] / PAGE_SIZE));
  const pageNumber = Math.min(page, pageCount);
  const range = { offset: (pageNumber - 1) * PAGE_SIZE, limit: PAGE_SIZE };
  return outcome === "invalid"
    ? { pageNumber, pageCount, outcome, invalidRows: await listInvalidRows(database, importId, range) }
    : { pageNumber, pageCount, outcome, items: await listPreviewItems(database, importId, outcome, range) };
}
