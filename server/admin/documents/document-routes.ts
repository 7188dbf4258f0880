import { randomUUID } from "node:crypto";
import type { FastifyInstance, FastifyReply } from "fastify";
import type { ReactNode } from "react";
import { z } from "zod";
import { revisionFieldSchema } from "@/server/admin/entries/entry-form-state";
import { redirectWithNotice } from "@/server/admin/notice-cookie";
import type { Language } from "@/server/admin/page-context";
import { sendPage } from "@/server/admin/send-page";
import type { Database } from "@/server/database/database";
import type { DocumentContents, DocumentKind } from "@/server/dictionary/dictionary-types";
import { createDocument, type StoredDocument, updateDocument } from "@/server/dictionary/document-store";
import type { DocumentFormState, FieldTexts, ParsedForm } from "./document-form-state";
import { DOCUMENT_MESSAGES } from "./document-messages";
import { getDocumentUrl, getNewDocumentUrl } from "./document-urls";
import { loadRequestedDocument } from "./load-requested-document";

// Browsers submit the line breaks of a text area as CRLF.
const fieldTextsSchema = z.record(
  z.string(),
  z.string().transform((text) => text.replaceAll("\r\n", "\n")),
);

/** What the form of one kind of document adds to the shared routes. */
export interface DocumentForm<Kind extends DocumentKind> {
  database: Database;
  kind: Kind;
  listPath: string;
  getValues: (content: DocumentContents[Kind]) => FieldTexts;
  parseValues: (id: string, values: FieldTexts, language: Language) => ParsedForm<Kind> | Promise<ParsedForm<Kind>>;
  renderPage: (state: DocumentFormState<Kind>) => ReactNode | Promise<ReactNode>;
}

/** Registers the routes that create, edit, delete and restore the documents of `form.kind`. */
export function registerDocumentRoutes<Kind extends DocumentKind>(
  admin: FastifyInstance,
  form: DocumentForm<Kind>,
): void {
  const newDocumentUrl = getNewDocumentUrl(form.listPath);
  admin.get(newDocumentUrl, async (request, reply) => {
    const values = fieldTextsSchema.parse({ ...(request.query as object) });
    return sendPage(reply, await form.renderPage({ status: "unchanged", stored: null, values, errors: {} }));
  });
  admin.post(newDocumentUrl, (_request, reply) => submitForm(reply, form, null));
  registerEditRoutes(admin, form, `${form.listPath}/:id`);

  for (const [action, isDeleted] of Object.entries({ delete: true, restore: false })) {
    admin.post(`${form.listPath}/:id/${action}`, async (request, reply) => {
      const messages = DOCUMENT_MESSAGES[request.language];
      const stored = await loadRequestedDocument(form.database, form.kind, request);
      const version = { ...stored, ...revisionFieldSchema.parse(request.query) };
      const url = getDocumentUrl(form.listPath, stored.id);
      return (await updateDocument(form.database, version, { isDeleted }, request.editorName)) === "saved"
        ? redirectWithNotice(reply, url, isDeleted ? messages.deleted : messages.restored)
        : redirectWithNotice(reply, url, messages.staleAction, "error");
    });
  }
}

/** `route` must have the parameter `id`. */
export function registerEditRoutes<Kind extends DocumentKind>(
  admin: FastifyInstance,
  form: DocumentForm<Kind>,
  route: string,
): void {
  admin.get(route, async (request, reply) => {
    const stored = await loadRequestedDocument(form.database, form.kind, request);
    const { content, revision } = stored;
    const values = form.getValues(content);
    return sendPage(
      reply,
      await form.renderPage({ status: "unchanged", stored, revision, values, content, errors: {} }),
    );
  });
  admin.post(route, async (request, reply) =>
    submitForm(reply, form, await loadRequestedDocument(form.database, form.kind, request)),
  );
}

/** Saves the submitted values, or sends the form back with them: for a preview, with errors, or on a conflict. */
async function submitForm<Kind extends DocumentKind>(
  reply: FastifyReply,
  form: DocumentForm<Kind>,
  stored: StoredDocument<Kind> | null,
): Promise<FastifyReply> {
  const { database, kind, listPath } = form;
  const { body, language, editorName } = reply.request;
  const values = fieldTextsSchema.parse({ ...(body as object) });
  const id = stored?.id ?? randomUUID();
  const revision = stored === null ? undefined : revisionFieldSchema.parse(values).revision;
  const { content, errors } = await form.parseValues(id, values, language);
  const state = { stored, revision, values, content, errors };

  if (content === undefined) {
    return sendPage(reply.code(400), await form.renderPage({ ...state, status: "invalid" }));
  }
  if (values.intent === "preview") {
    return sendPage(reply, await form.renderPage({ ...state, status: "preview" }));
  }
  const result =
    revision === undefined
      ? await createDocument(database, { kind, id }, content, editorName)
      : await updateDocument(database, { kind, id, revision }, { content }, editorName);
  if (result === "conflict") {
    const latest = await loadRequestedDocument(database, kind, reply.request);
    const page = await form.renderPage({ ...state, status: "conflict", stored: latest, revision: latest.revision });
    return sendPage(reply.code(409), page);
  }
  return redirectWithNotice(reply, getDocumentUrl(listPath, id), DOCUMENT_MESSAGES[language].saved);
}
