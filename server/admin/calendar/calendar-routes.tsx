import type { FastifyInstance } from "fastify";
import type { AdminOptions } from "@/server/admin/admin-options";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import {
  type DocumentForm,
  registerDocumentRoutes,
  registerEditRoutes,
} from "@/server/admin/documents/document-routes";
import { sendPage } from "@/server/admin/send-page";
import { listDocuments } from "@/server/dictionary/document-store";
import { CalendarListPage, MissingCalendarPage } from "./calendar-list-page";
import { getNameValues, getSpecialDayValues, parseNameValues, parseSpecialDayValues } from "./calendar-values";
import { NamesPage } from "./names-page";
import { SpecialDayPage } from "./special-day-page";

export function registerCalendarRoutes(admin: FastifyInstance, { database }: AdminOptions): void {
  const listPath = ADMIN_PATHS.calendar;

  admin.get(listPath, async (_request, reply) => {
    const [names] = await listDocuments(database, "calendar_names");
    if (names === undefined) {
      return sendPage(reply, <MissingCalendarPage />);
    }
    return sendPage(
      reply,
      <CalendarListPage names={names} specialDays={await listDocuments(database, "special_day")} />,
    );
  });

  registerDocumentRoutes(admin, {
    database,
    kind: "special_day",
    listPath,
    getValues: getSpecialDayValues,
    parseValues: parseSpecialDayValues,
    renderPage: (state) => <SpecialDayPage state={state} />,
  });

  const namesForm: DocumentForm<"calendar_names"> = {
    database,
    kind: "calendar_names",
    listPath,
    getValues: getNameValues,
    parseValues: (_id, values, language) => parseNameValues(values, language),
    renderPage: (state) => <NamesPage state={state} />,
  };
  registerEditRoutes(admin, namesForm, `${listPath}/:id(^names$)`);
}
