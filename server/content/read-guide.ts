import { readdir } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { contentIdSchema } from "@/core/content-id";
import { type GuideSection, guideSectionSchema } from "@/core/guide/guide-section";
import { ContentError } from "./content-error";
import { parseGuideMarkdown } from "./markdown/parse-guide-markdown";
import { readContentFile } from "./read-content-file";

const TITLE_AND_BODY = /^# (?<title>[^\n]+)\n(?<body>.+)$/s;

const contentsSchema = z.array(
  z.strictObject({ id: contentIdSchema, title: guideSectionSchema.shape.title, sectionIds: z.array(contentIdSchema) }),
);

/** Reads the chapters that `contents.json` lists, and the file `<id>.md` of each of their sections. */
export async function readGuide(guideDirectory: string): Promise<GuideSection[]> {
  const contentsPath = path.join(guideDirectory, "contents.json");
  const chapters = await readContentFile(contentsPath, (text) => contentsSchema.parse(JSON.parse(text)));

  const guide: GuideSection[] = [];
  for (const [chapterOrder, chapter] of chapters.entries()) {
    guide.push({ id: chapter.id, parentId: null, order: chapterOrder, title: chapter.title, body: "" });
    for (const [order, id] of chapter.sectionIds.entries()) {
      const texts = await readContentFile(path.join(guideDirectory, `${id}.md`), parseSectionFile);
      guide.push({ id, parentId: chapter.id, order, ...texts });
    }
  }

  const duplicateId = guide.map(({ id }) => id).find((id, index, ids) => ids.indexOf(id) < index);
  if (duplicateId !== undefined) {
    throw new ContentError(contentsPath, `duplicate id "${duplicateId}"`);
  }
  const listedFileNames = chapters.flatMap(({ sectionIds }) => sectionIds.map((id) => `${id}.md`));
  const fileNames = await readdir(guideDirectory);
  const unlistedFileName = fileNames.find((name) => name.endsWith(".md") && !listedFileNames.includes(name));
  if (unlistedFileName !== undefined) {
    throw new ContentError(contentsPath, `no chapter lists ${unlistedFileName}`);
  }
  return guide;
}

function parseSectionFile(text: string): Pick<GuideSection, "title" | "body"> {
  const match = TITLE_AND_BODY.exec(text.trim());
  if (match === null) {
    throw new Error('expected a first line "# <title>" followed by a body');
  }
  const { title, body } = guideSectionSchema.pick({ title: true, body: true }).parse(match.groups);
  // The pack builder parses the body again, but could not name the file in an error.
  parseGuideMarkdown(body);
  return { title, body };
}
