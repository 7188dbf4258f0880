import type { FastifyInstance } from "fastify";
import { z } from "zod";
import type { AdminOptions } from "@/server/admin/admin-options";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { redirectWithNotice } from "@/server/admin/notice-cookie";
import { sendStandalonePage } from "@/server/admin/send-page";
import { normalizeEditorName, verifyCredentials } from "@/server/editors/editor-accounts";
import { createSession, deleteSession } from "@/server/editors/sessions";
import { clearSignInAttempts, consumeSignInAttempt } from "@/server/editors/sign-in-throttle";
import { SESSION_COOKIE_NAME } from "./session-guard";
import { SIGN_IN_MESSAGES } from "./sign-in-messages";
import { SignInPage } from "./sign-in-page";

/** Limits one address across all names; `consumeSignInAttempt` limits one name across all addresses. */
const ADDRESS_RATE_LIMIT = { max: 20, timeWindow: "1 minute" };

/** Only a back office URL is accepted, so that a sign-in link cannot lead to another site. */
const redirectSchema = z.object({
  next: z
    .string()
    .regex(/^\/admin\/[!-~]*$/)
    .catch(ADMIN_PATHS.review),
});
const signInSchema = redirectSchema.extend({ name: z.string().transform(normalizeEditorName), password: z.string() });

export function registerSignInRoutes(admin: FastifyInstance, { database }: AdminOptions): void {
  admin.get(ADMIN_PATHS.signIn, (request, reply) =>
    sendStandalonePage(reply, <SignInPage nextUrl={redirectSchema.parse(request.query).next} />),
  );

  admin.post(ADMIN_PATHS.signIn, { config: { rateLimit: ADDRESS_RATE_LIMIT } }, async (request, reply) => {
    const { name, password, next } = signInSchema.parse(request.body);
    if (!(await consumeSignInAttempt(database, name, new Date()))) {
      return sendStandalonePage(reply.code(429), <SignInPage nextUrl={next} name={name} failure="throttled" />);
    }
    if (!(await verifyCredentials(database, name, password))) {
      return sendStandalonePage(reply.code(401), <SignInPage nextUrl={next} name={name} failure="wrongCredentials" />);
    }
    await clearSignInAttempts(database, name);
    return reply.setCookie(SESSION_COOKIE_NAME, await createSession(database, name, new Date())).redirect(next, 303);
  });

  admin.post(ADMIN_PATHS.signOut, async (request, reply) => {
    await deleteSession(database, request.cookies[SESSION_COOKIE_NAME] ?? "");
    reply.clearCookie(SESSION_COOKIE_NAME);
    return redirectWithNotice(reply, ADMIN_PATHS.signIn, SIGN_IN_MESSAGES[request.language].signedOut);
  });
}
