import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { contentIdSchema } from "@/core/content-id";
import { PageNotFoundError } from "@/server/admin/admin-error";
import type { Database } from "@/server/database/database";
import type { DocumentKind } from "@/server/dictionary/dictionary-types";
import { findDocument, type StoredDocument } from "@/server/dictionary/document-store";

const parametersSchema = z.object({ id: contentIdSchema });

/** Returns the document that the route parameter `id` names, even if it is deleted. */
export async function loadRequestedDocument<Kind extends DocumentKind>(
  database: Database,
  kind: Kind,
  request: FastifyRequest,
): Promise<StoredDocument<Kind>> {
  const id = parametersSchema.safeParse(request.params).data?.id;
  const stored = id === undefined ? null : await findDocument(database, { kind, id });
  if (stored === null) {
    throw new PageNotFoundError();
  }
  return stored;
}
