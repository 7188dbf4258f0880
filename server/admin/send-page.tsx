import type { FastifyReply } from "fastify";
import type { ReactNode } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { consumeNotice } from "./notice-cookie";
import { PageContext, type PageCounts } from "./page-context";
import { getLanguageSwitchUrl } from "./request-language";

declare module "fastify" {
  interface FastifyInstance {
    loadPageCounts: () => Promise<PageCounts>;
  }
}

/** Sends a page that is built on `<Page>`. */
export async function sendPage(reply: FastifyReply, page: ReactNode): Promise<FastifyReply> {
  return sendHtml(reply, page, await reply.server.loadPageCounts());
}

/** Sends a page that is built on `<StandalonePage>`. It needs neither a session nor the database. */
export function sendStandalonePage(reply: FastifyReply, page: ReactNode): FastifyReply {
  return sendHtml(reply, page, { pendingCount: 0, unpublishedCount: 0 });
}

function sendHtml(reply: FastifyReply, page: ReactNode, counts: PageCounts): FastifyReply {
  const { request } = reply;
  const pageState = {
    language: request.language,
    csrfToken: reply.generateCsrf(),
    editorName: request.editorName,
    path: request.url,
    languageSwitchUrl: getLanguageSwitchUrl(request),
    notice: consumeNotice(reply),
    counts,
  };
  const markup = renderToStaticMarkup(<PageContext value={pageState}>{page}</PageContext>);
  return reply.type("text/html; charset=utf-8").send(`<!doctype html>${markup}`);
}
