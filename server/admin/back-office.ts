import cookie, { type CookieSerializeOptions } from "@fastify/cookie";
import csrfProtection from "@fastify/csrf-protection";
import formBody from "@fastify/formbody";
import multipart from "@fastify/multipart";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";
import { PageNotFoundError } from "./admin-error";
import type { AdminOptions } from "./admin-options";
import { ADMIN_PATHS } from "./admin-paths";
import { registerAssetRoutes } from "./assets/asset-routes";
import { sendErrorPage } from "./error-page";
import { loadPageCounts } from "./page-counts";
import { registerLanguageSelection } from "./request-language";
import { registerSectionRoutes } from "./section-routes";
import { requireSession } from "./sign-in/session-guard";
import { registerSignInRoutes } from "./sign-in/sign-in-routes";

const COOKIE_OPTIONS: CookieSerializeOptions = {
  path: ADMIN_PATHS.root,
  httpOnly: true,
  sameSite: "lax",
  secure: "auto",
};

const csrfFieldSchema = z.object({ _csrf: z.string() });

/** A Fastify plugin with every route under `/admin`. */
export async function registerBackOffice(admin: FastifyInstance, options: AdminOptions): Promise<void> {
  await admin.register(cookie, { parseOptions: COOKIE_OPTIONS });
  await admin.register(formBody);
  await admin.register(multipart);
  await admin.register(csrfProtection, { cookieOpts: COOKIE_OPTIONS, getToken: getCsrfToken });

  admin.decorate("loadPageCounts", () => loadPageCounts(options.database));
  admin.decorateRequest("editorName", "");
  admin.setErrorHandler(sendErrorPage);
  registerLanguageSelection(admin);
  admin.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "private, no-cache");
  });
  admin.addHook("preValidation", (request, reply, done) => {
    if (request.method === "GET" || request.method === "HEAD") {
      done();
    } else {
      admin.csrfProtection(request, reply, done);
    }
  });

  await admin.register(registerAssetRoutes);
  registerSignInRoutes(admin, options);
  await admin.register(registerGuardedRoutes, options);
}

async function registerGuardedRoutes(admin: FastifyInstance, options: AdminOptions): Promise<void> {
  requireSession(admin, options.database);
  admin.get(ADMIN_PATHS.root, (_request, reply) => reply.redirect(ADMIN_PATHS.review));
  admin.get(`${ADMIN_PATHS.root}/`, (_request, reply) => reply.redirect(ADMIN_PATHS.review));
  registerSectionRoutes(admin, options);
  admin.get(`${ADMIN_PATHS.root}/*`, () => {
    throw new PageNotFoundError();
  });
}

function getCsrfToken(request: FastifyRequest): string | undefined {
  return csrfFieldSchema.safeParse(request.isMultipart() ? request.query : request.body).data?._csrf;
}
