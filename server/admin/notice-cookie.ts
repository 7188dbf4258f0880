import type { FastifyReply } from "fastify";
import { type Tone, TONES } from "./page-context";

const COOKIE_NAME = "notice";

/** Redirects to `path`, whose page shows `text` once. */
export function redirectWithNotice(
  reply: FastifyReply,
  path: string,
  text: string,
  tone: Tone = "success",
): FastifyReply {
  return reply.setCookie(COOKIE_NAME, `${tone}:${text}`).redirect(path, 303);
}

export function consumeNotice(reply: FastifyReply): { tone: Tone; text: string } | null {
  const cookieValue = reply.request.cookies[COOKIE_NAME] ?? "";
  const tone = TONES.find((candidate) => cookieValue.startsWith(`${candidate}:`));
  if (tone === undefined) {
    return null;
  }
  reply.clearCookie(COOKIE_NAME);
  return { tone, text: cookieValue.slice(`${tone}:`.length) };
}
