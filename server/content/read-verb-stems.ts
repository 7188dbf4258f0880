import { readFile } from "node:fs/promises";
import { CsvError, parse } from "csv-parse/sync";
import { z } from "zod";
import type { VerbStem } from "@/core/search/verb-stem";
import { INFINITIVE_ENDING } from "@/core/search/zazaki/verb-stemmer";
import { toSpelling } from "@/core/text/alphabet";
import { ContentError } from "./content-error";

const spellingListSchema = z.string().transform((list) => list.split("|").map(toSpelling).filter(Boolean));

const rowSchema = z.object({
  infinitive: spellingListSchema.pipe(z.array(z.string().regex(INFINITIVE_ENDING, "Expected an infinitive")).min(1)),
  present_stems: spellingListSchema,
  past_stems: spellingListSchema,
});

export async function readVerbStems(filePath: string): Promise<VerbStem[]> {
  const records = parseRecords(filePath, await readFile(filePath, "utf8"));
  return records.flatMap((record) => {
    const { data: row, error } = rowSchema.safeParse(record);
    if (error !== undefined) {
      throw new ContentError(filePath, `invalid row ${JSON.stringify(record)}\n${z.prettifyError(error)}`);
    }
    return row.infinitive.flatMap((infinitive) => [
      ...row.present_stems.map((stem): VerbStem => ({ stem, tense: "present", infinitive })),
      ...row.past_stems.map((stem): VerbStem => ({ stem, tense: "past", infinitive })),
    ]);
  });
}

function parseRecords(filePath: string, text: string): unknown[] {
  try {
    return parse(text, {
      bom: true,
      columns: (headers) => headers.map((header) => header.trim().toLowerCase()),
      delimiter: [",", ";", "\t"],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    });
  } catch (error) {
    throw error instanceof CsvError ? new ContentError(filePath, error.message) : error;
  }
}
