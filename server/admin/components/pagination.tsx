import type { ReactNode } from "react";
import { z } from "zod";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { formatNumber, useLanguage, useMessages } from "@/server/admin/localization";
import { ButtonLink } from "./button";

/** Parses the `page` query parameter; an absent or invalid value selects the first page. */
export const pageNumberSchema = z.coerce.number().pipe(z.int32().min(1)).catch(1);

interface PaginationProps {
  /** Starts at 1. */
  pageNumber: number;
  pageCount: number;
  getPageUrl: (pageNumber: number) => string;
}

export function Pagination({ pageNumber, pageCount, getPageUrl }: PaginationProps): ReactNode {
  const messages = useMessages(COMMON_MESSAGES);
  const language = useLanguage();
  if (pageCount <= 1) {
    return null;
  }
  return (
    <nav className="pagination" aria-label={messages.pagination}>
      {pageNumber > 1 && (
        <ButtonLink variant="plain" rel="prev" href={getPageUrl(pageNumber - 1)}>
          {messages.previousPage}
        </ButtonLink>
      )}
      <span className="muted">
        {formatNumber(pageNumber, language)} / {formatNumber(pageCount, language)}
      </span>
      {pageNumber < pageCount && (
        <ButtonLink variant="plain" rel="next" href={getPageUrl(pageNumber + 1)}>
          {messages.nextPage}
        </ButtonLink>
      )}
    </nav>
  );
}
