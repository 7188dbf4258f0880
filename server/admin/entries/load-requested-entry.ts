import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { cleanText } from "@/core/lexicon/entry-fields";
import { PageNotFoundError } from "@/server/admin/admin-error";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import type { Database } from "@/server/database/database";
import type { StoredEntry } from "@/server/dictionary/dictionary-types";
import { findEntry } from "@/server/dictionary/entry-store";

export const ENTRY_ROUTE = `${ADMIN_PATHS.entries}/:entryId`;

const parametersSchema = z.object({ entryId: z.string().transform(cleanText) });

/** Loads the entry that a route under `ENTRY_ROUTE` names. */
export async function loadRequestedEntry(database: Database, request: FastifyRequest): Promise<StoredEntry> {
  const entry = await findEntry(database, parametersSchema.parse(request.params).entryId);
  if (entry === null) {
    throw new PageNotFoundError();
  }
  return entry;
}
