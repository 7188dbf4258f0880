import type { FastifyInstance } from "fastify";
import type { AdminOptions } from "@/server/admin/admin-options";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { DOCUMENT_MESSAGES } from "@/server/admin/documents/document-messages";
import { registerDocumentRoutes } from "@/server/admin/documents/document-routes";
import { loadRequestedDocument } from "@/server/admin/documents/load-requested-document";
import { revisionFieldSchema } from "@/server/admin/entries/entry-form-state";
import { redirectWithNotice } from "@/server/admin/notice-cookie";
import { sendPage } from "@/server/admin/send-page";
import { getRowId, GuideListPage } from "./guide-list-page";
import { SectionPage } from "./section-page";
import { getSectionValues, parseSectionValues } from "./section-values";
import { listStoredSections, MOVE_OFFSETS, moveSection } from "./stored-sections";

export function registerGuideRoutes(admin: FastifyInstance, { database }: AdminOptions): void {
  admin.get(ADMIN_PATHS.guide, async (_request, reply) =>
    sendPage(reply, <GuideListPage guide={await listStoredSections(database)} />),
  );

  registerDocumentRoutes(admin, {
    database,
    kind: "guide_section",
    listPath: ADMIN_PATHS.guide,
    getValues: getSectionValues,
    parseValues: async (id, values, language) =>
      parseSectionValues(await listStoredSections(database), id, values, language),
    renderPage: async (state) => <SectionPage state={state} guide={await listStoredSections(database)} />,
  });

  for (const [direction, offset] of Object.entries(MOVE_OFFSETS)) {
    admin.post(`${ADMIN_PATHS.guide}/:id/move-${direction}`, async (request, reply) => {
      const { id } = await loadRequestedDocument(database, "guide_section", request);
      const { revision } = revisionFieldSchema.parse(request.query);
      return (await moveSection(database, { id, revision, offset }, request.editorName)) === "saved"
        ? reply.redirect(`${ADMIN_PATHS.guide}#${getRowId(id)}`, 303)
        : redirectWithNotice(reply, ADMIN_PATHS.guide, DOCUMENT_MESSAGES[request.language].staleAction, "error");
    });
  }
}
