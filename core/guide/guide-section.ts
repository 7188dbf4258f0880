import sortBy from "lodash/sortBy";
import { z } from "zod";
import { createRequiredTextSchema, createTextSchema } from "@/core/api/text-schemas";
import { contentIdSchema } from "@/core/content-id";

const MAX_GUIDE_LENGTHS = { title: 80, body: 20_000 };

export const guideSectionSchema = z.object({
  id: contentIdSchema,
  /** The id of the chapter. A chapter is a section without a parent, and has no body. */
  parentId: contentIdSchema.nullable(),
  /** Sorts the sections that share a parent. */
  order: z.int(),
  title: createRequiredTextSchema(MAX_GUIDE_LENGTHS.title),
  /** Markdown, as docs/guide-and-calendar.md describes it. */
  body: createTextSchema(MAX_GUIDE_LENGTHS.body),
});

/** A chapter or section of the spelling guide as editors write it. */
export type GuideSection = z.infer<typeof guideSectionSchema>;

/** Returns the sections of the chapter `parentId` in order, or the chapters when it is null. */
export function listChildSections<Section extends GuideSection>(guide: Section[], parentId: string | null): Section[] {
  return sortBy(
    guide.filter((section) => section.parentId === parentId),
    "order",
  );
}
