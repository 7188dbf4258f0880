import type { PropsWithChildren, ReactNode } from "react";
import { Brand, HtmlDocument } from "./html-document";
import { LanguageLink } from "./language-link";
import { RedirectNotice } from "./notice";

/** A centred page without the sidebar, for signing in and for errors. */
export function StandalonePage({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <HtmlDocument title={title}>
      <main className="standalone stack">
        <h1>
          <Brand />
        </h1>
        <RedirectNotice />
        {children}
        <LanguageLink />
      </main>
    </HtmlDocument>
  );
}
