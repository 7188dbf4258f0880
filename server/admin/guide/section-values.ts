import { type GuideSection, guideSectionSchema, listChildSections } from "@/core/guide/guide-section";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import type { FieldTexts, ParsedForm } from "@/server/admin/documents/document-form-state";
import { describeIssues } from "@/server/admin/documents/document-messages";
import type { Language } from "@/server/admin/page-context";
import { MarkdownError } from "@/server/content/markdown/markdown-error";
import { parseGuideMarkdown } from "@/server/content/markdown/parse-guide-markdown";
import { GUIDE_MESSAGES } from "./guide-messages";

/** The form of a chapter has no `parentId` field. */
export function getSectionValues({ parentId, title, body }: GuideSection): FieldTexts {
  return { parentId: parentId ?? undefined, title, body };
}

/** Validates the form of the new or existing section `id` against the rest of `guide`. */
export function parseSectionValues(
  guide: GuideSection[],
  id: string,
  values: FieldTexts,
  language: Language,
): ParsedForm<"guide_section"> {
  const { title, parentId = null } = values;
  const body = parentId === null ? "" : values.body;
  const order = getOrder(guide, id, parentId);
  const { data: content, error } = guideSectionSchema.safeParse({ id, parentId, order, title, body });
  if (content === undefined) {
    return { errors: describeIssues(error, language) };
  }
  if (!hasValidParent(guide, content)) {
    return { errors: { parentId: COMMON_MESSAGES[language].fieldIssues.invalid } };
  }
  const bodyError = parentId === null ? undefined : findBodyError(content.body, language);
  return bodyError === undefined ? { content, errors: {} } : { errors: { body: bodyError } };
}

/** A section keeps its position, unless it is new to its parent: then it comes last. */
function getOrder(guide: GuideSection[], id: string, parentId: string | null): number {
  const siblings = listChildSections(guide, parentId);
  return siblings.find((sibling) => sibling.id === id)?.order ?? (siblings.at(-1)?.order ?? -1) + 1;
}

/** The guide has two levels: a section's parent is a chapter, and neither can become the other. */
function hasValidParent(guide: GuideSection[], { id, parentId }: GuideSection): boolean {
  const chapterIds = listChildSections(guide, null).map((chapter) => chapter.id);
  const isNew = guide.every((section) => section.id !== id);
  return parentId === null
    ? isNew || chapterIds.includes(id)
    : chapterIds.includes(parentId) && !chapterIds.includes(id);
}

function findBodyError(body: string, language: Language): string | undefined {
  try {
    return parseGuideMarkdown(body).length === 0 ? COMMON_MESSAGES[language].fieldIssues.required : undefined;
  } catch (error) {
    if (error instanceof MarkdownError) {
      return `${GUIDE_MESSAGES[language].markdownErrors[error.code]}: “${error.excerpt}”`;
    }
    throw error;
  }
}
