import type { FastifyInstance, FastifyReply } from "fastify";
import { z } from "zod";
import { entryFieldsSchema } from "@/core/lexicon/entry-fields";
import { normalizeText } from "@/core/text/normalize-text";
import { PageNotFoundError } from "@/server/admin/admin-error";
import type { AdminOptions } from "@/server/admin/admin-options";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { pageNumberSchema } from "@/server/admin/components/pagination";
import { redirectWithNotice } from "@/server/admin/notice-cookie";
import { sendAudio } from "@/server/admin/send-audio";
import { sendPage } from "@/server/admin/send-page";
import { findClip } from "@/server/dictionary/clip-store";
import type { StoredEntry } from "@/server/dictionary/dictionary-types";
import { listEntryRevisions } from "@/server/dictionary/entry-history";
import { ENTRY_FILTERS, findSimilarEntries, searchEntries } from "@/server/dictionary/entry-search";
import { createEntry, updateEntry } from "@/server/dictionary/entry-store";
import {
  createConflictState,
  EMPTY_ENTRY_FIELDS,
  entryFormSchema,
  type EntryFormState,
  getEntryErrors,
  revisionFieldSchema,
} from "./entry-form-state";
import { EntryListPage } from "./entry-list-page";
import { ENTRY_MESSAGES } from "./entry-messages";
import { EntryPage, NewEntryPage } from "./entry-page";
import { CLIPS_PATH, getEntryUrl, NEW_ENTRY_PATH } from "./entry-urls";
import { ENTRY_ROUTE, loadRequestedEntry } from "./load-requested-entry";

const searchSchema = z.object({
  query: z.string().catch(""),
  filter: z.enum(ENTRY_FILTERS).catch("all"),
  page: pageNumberSchema,
});
const clipParametersSchema = z.object({ audioId: z.hex() });

export function registerEntryRoutes(admin: FastifyInstance, { database }: AdminOptions): void {
  async function sendEntryPage(reply: FastifyReply, entry: StoredEntry, form: EntryFormState): Promise<FastifyReply> {
    const [revisions, matches] = await Promise.all([
      listEntryRevisions(database, entry.id),
      findSimilarEntries(database, entry.headword),
    ]);
    const homographs = matches.filter(
      ({ id, headword }) => id !== entry.id && normalizeText(headword) === normalizeText(entry.headword),
    );
    return sendPage(reply, <EntryPage entry={entry} form={form} revisions={revisions} homographs={homographs} />);
  }

  admin.get(ADMIN_PATHS.entries, async (request, reply) => {
    const { query, filter, page } = searchSchema.parse(request.query);
    const search = { query, filter, pageNumber: page };
    return sendPage(reply, <EntryListPage search={search} result={await searchEntries(database, search)} />);
  });

  admin.get(NEW_ENTRY_PATH, (_request, reply) =>
    sendPage(reply, <NewEntryPage form={{ values: EMPTY_ENTRY_FIELDS }} />),
  );

  admin.post(NEW_ENTRY_PATH, async (request, reply) => {
    const values = entryFormSchema.parse(request.body);
    const result = entryFieldsSchema.safeParse(values);
    if (!result.success) {
      return sendPage(reply.code(400), <NewEntryPage form={{ values, errors: getEntryErrors(result.error) }} />);
    }
    const entryId = await createEntry(database, { ...result.data, audioId: null }, request.editorName);
    return redirectWithNotice(reply, getEntryUrl(entryId), ENTRY_MESSAGES[request.language].saved);
  });

  admin.get(ENTRY_ROUTE, async (request, reply) => {
    const entry = await loadRequestedEntry(database, request);
    return sendEntryPage(reply, entry, { values: entry, revision: entry.revision });
  });

  admin.post(ENTRY_ROUTE, async (request, reply) => {
    const entry = await loadRequestedEntry(database, request);
    const { revision } = revisionFieldSchema.parse(request.body);
    const values = entryFormSchema.parse(request.body);
    const result = entryFieldsSchema.safeParse(values);
    if (!result.success) {
      return sendEntryPage(reply.code(400), entry, { values, revision, errors: getEntryErrors(result.error) });
    }
    const version = { id: entry.id, revision };
    if ((await updateEntry(database, version, result.data, request.editorName)) === "conflict") {
      return sendEntryPage(reply.code(409), entry, await createConflictState(database, version, result.data));
    }
    return redirectWithNotice(reply, getEntryUrl(entry.id), ENTRY_MESSAGES[request.language].saved);
  });

  admin.get(`${CLIPS_PATH}/:audioId`, async (request, reply) => {
    const clipBytes = await findClip(database, clipParametersSchema.parse(request.params).audioId);
    if (clipBytes === null) {
      throw new PageNotFoundError();
    }
    return sendAudio(reply, clipBytes, "audio/mpeg");
  });
}
