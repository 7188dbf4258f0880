import { mdiAlertCircleOutline } from "@mdi/js";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import type { ReactNode } from "react";
import { getErrorStatusCode } from "@/server/api/send-error-reply";
import { ADMIN_PATHS } from "./admin-paths";
import { ButtonLink } from "./components/button";
import { EmptyState } from "./components/empty-state";
import { StandalonePage } from "./components/standalone-page";
import { defineMessages, useMessages } from "./localization";
import { sendStandalonePage } from "./send-page";

const ERROR_MESSAGES = defineMessages({
  tr: {
    openStartPage: "Katkılara dön",
    invalid: { title: "Bu istek anlaşılamadı", advice: "Geri dön, sayfayı yenile ve bir daha dene." },
    expired: {
      title: "Formun süresi doldu",
      advice: "Geri dön, yazdıklarını kopyala, sayfayı yenile ve yeniden gönder.",
    },
    notFound: { title: "Böyle bir sayfa yok", advice: "Adres yanlış olabilir ya da aradığın kayıt silinmiş olabilir." },
    tooLarge: {
      title: "Gönderdiğin çok büyük",
      advice: "Geri dön; daha küçük bir dosya ya da daha kısa bir metin gönder.",
    },
    throttled: { title: "Çok fazla istek geldi", advice: "Bir dakika bekle, sonra yeniden dene." },
    failed: {
      title: "Bir şeyler ters gitti",
      advice: "Biraz sonra sayfayı yenile. Sorun sürerse sunucuyu yöneten kişiye haber ver.",
    },
  },
  en: {
    openStartPage: "Back to contributions",
    invalid: { title: "This request was not understood", advice: "Go back, reload the page and try again." },
    expired: {
      title: "The form has expired",
      advice: "Go back, copy what you wrote, reload the page and send it again.",
    },
    notFound: {
      title: "There is no such page",
      advice: "The address may be wrong, or the record may have been deleted.",
    },
    tooLarge: { title: "That is too large", advice: "Go back and send a smaller file or a shorter text." },
    throttled: { title: "Too many requests", advice: "Wait a minute, then try again." },
    failed: {
      title: "Something went wrong",
      advice: "Reload the page in a moment. If it keeps happening, tell whoever runs the server.",
    },
  },
});

type ErrorKind = Exclude<keyof typeof ERROR_MESSAGES.tr, "openStartPage">;

const ERROR_KINDS: Record<number, ErrorKind> = { 403: "expired", 404: "notFound", 413: "tooLarge", 429: "throttled" };

/** The error handler of the back office. */
export function sendErrorPage(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const statusCode = getErrorStatusCode(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, "Back office request failed");
  }
  const kind = ERROR_KINDS[statusCode] ?? (statusCode < 500 ? "invalid" : "failed");
  sendStandalonePage(reply.code(statusCode), <ErrorPage kind={kind} />);
}

function ErrorPage({ kind }: { kind: ErrorKind }): ReactNode {
  const messages = useMessages(ERROR_MESSAGES);
  const { title, advice } = messages[kind];
  return (
    <StandalonePage title={title}>
      <EmptyState icon={mdiAlertCircleOutline} title={title} description={advice}>
        <ButtonLink href={ADMIN_PATHS.review}>{messages.openStartPage}</ButtonLink>
      </EmptyState>
    </StandalonePage>
  );
}
