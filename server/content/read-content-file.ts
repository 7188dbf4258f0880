import { readFile } from "node:fs/promises";
import { z } from "zod";
import { ContentError } from "./content-error";

/** Returns the result of `parse` for a UTF-8 file. Any failure becomes a `ContentError` that names `filePath`. */
export async function readContentFile<Content>(filePath: string, parse: (text: string) => Content): Promise<Content> {
  try {
    return parse(new TextDecoder("utf-8", { fatal: true }).decode(await readFile(filePath)));
  } catch (error) {
    throw new ContentError(filePath, error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
  }
}
