import type { FastifyInstance, FastifyReply } from "fastify";
import type { AdminOptions } from "@/server/admin/admin-options";
import { redirectWithNotice } from "@/server/admin/notice-cookie";
import { AudioConversionError } from "@/server/audio/convert-audio";
import { storeClip } from "@/server/dictionary/clip-store";
import { deleteEntry, restoreEntry, type SaveResult, updateEntry } from "@/server/dictionary/entry-store";
import { revisionFieldSchema } from "./entry-form-state";
import { ENTRY_MESSAGES } from "./entry-messages";
import { getEntryUrl } from "./entry-urls";
import { ENTRY_ROUTE, loadRequestedEntry } from "./load-requested-entry";
import { readUploadedClip } from "./read-uploaded-clip";

/** Registers the routes of `getEntryActionUrl`. Each returns to the entry's page with its result. */
export function registerEntryActionRoutes(admin: FastifyInstance, { database }: AdminOptions): void {
  async function runAction(
    reply: FastifyReply,
    successText: string,
    action: (version: { id: string; revision: number }) => Promise<SaveResult>,
  ): Promise<FastifyReply> {
    const { request } = reply;
    const messages = ENTRY_MESSAGES[request.language];
    const { id } = await loadRequestedEntry(database, request);
    try {
      return (await action({ id, ...revisionFieldSchema.parse(request.query) })) === "saved"
        ? await redirectWithNotice(reply, getEntryUrl(id), successText)
        : await redirectWithNotice(reply, getEntryUrl(id), messages.staleAction, "error");
    } catch (error) {
      if (error instanceof AudioConversionError) {
        return redirectWithNotice(reply, getEntryUrl(id), messages.audio.errors[error.code], "error");
      }
      throw error;
    }
  }

  admin.post(`${ENTRY_ROUTE}/delete`, ({ language, editorName }, reply) =>
    runAction(reply, ENTRY_MESSAGES[language].deleted, (version) => deleteEntry(database, version, editorName)),
  );

  admin.post(`${ENTRY_ROUTE}/restore`, ({ language, editorName }, reply) =>
    runAction(reply, ENTRY_MESSAGES[language].restored, (version) => restoreEntry(database, version, editorName)),
  );

  admin.post(`${ENTRY_ROUTE}/remove-audio`, ({ language, editorName }, reply) =>
    runAction(reply, ENTRY_MESSAGES[language].audio.removed, (version) =>
      updateEntry(database, version, { audioId: null }, editorName),
    ),
  );

  admin.post(`${ENTRY_ROUTE}/audio`, (request, reply) =>
    runAction(reply, ENTRY_MESSAGES[request.language].audio.saved, async (version) => {
      const audioId = await storeClip(database, await readUploadedClip(request));
      return updateEntry(database, version, { audioId }, request.editorName);
    }),
  );
}
