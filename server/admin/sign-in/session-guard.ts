import type { FastifyInstance } from "fastify";
import { ADMIN_PATHS, buildUrl } from "@/server/admin/admin-paths";
import { redirectWithNotice } from "@/server/admin/notice-cookie";
import type { Database } from "@/server/database/database";
import { renewSession } from "@/server/editors/sessions";
import { SIGN_IN_MESSAGES } from "./sign-in-messages";

declare module "fastify" {
  interface FastifyRequest {
    /** Empty on the routes that need no session. */
    editorName: string;
  }
}

export const SESSION_COOKIE_NAME = "session";

/** Makes every route of `admin` redirect to the sign-in page, before its body is read, unless it has a session. */
export function requireSession(admin: FastifyInstance, database: Database): void {
  admin.addHook("onRequest", async (request, reply) => {
    const token = request.cookies[SESSION_COOKIE_NAME];
    const editorName = token === undefined ? null : await renewSession(database, token, new Date());
    if (editorName !== null) {
      request.editorName = editorName;
      return;
    }
    return request.method === "GET"
      ? reply.redirect(buildUrl(ADMIN_PATHS.signIn, { next: request.url }), 303)
      : redirectWithNotice(reply, ADMIN_PATHS.signIn, SIGN_IN_MESSAGES[request.language].sessionExpired, "warning");
  });
}
