import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";
import { ADMIN_PATHS } from "./admin-paths";
import { type Language, LANGUAGES } from "./page-context";

declare module "fastify" {
  interface FastifyRequest {
    language: Language;
  }
}

const COOKIE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

const selectionSchema = z.object({ language: z.enum(LANGUAGES) });

/** Sets `request.language` from `?language=`, the cookie that remembers it, or the browser's first language. */
export function registerLanguageSelection(admin: FastifyInstance): void {
  admin.decorateRequest("language", "tr");
  admin.addHook("onRequest", async (request, reply) => {
    const selectedLanguage = selectionSchema.safeParse(request.query).data?.language;
    if (selectedLanguage !== undefined) {
      reply.setCookie("language", selectedLanguage, { maxAge: COOKIE_MAX_AGE_SECONDS });
    }
    const storedLanguage = selectionSchema.safeParse(request.cookies).data?.language;
    const browserLanguage = request.headers["accept-language"]?.startsWith("en") ? "en" : "tr";
    request.language = selectedLanguage ?? storedLanguage ?? browserLanguage;
  });
}

export function getLanguageSwitchUrl(request: FastifyRequest): string {
  const url = new URL(request.method === "GET" ? request.url : ADMIN_PATHS.root, "http://localhost");
  url.searchParams.set("language", request.language === "tr" ? "en" : "tr");
  return url.pathname + url.search;
}
