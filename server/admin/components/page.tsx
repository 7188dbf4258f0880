import { mdiArrowLeft } from "@mdi/js";
import type { PropsWithChildren, ReactNode } from "react";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { useMessages } from "@/server/admin/localization";
import { usePageState } from "@/server/admin/page-context";
import { ButtonLink } from "./button";
import { Actions } from "./containers";
import { HtmlDocument } from "./html-document";
import { RedirectNotice } from "./notice";
import { Sidebar } from "./sidebar";

interface PageProps {
  title: string;
  /** The language tag of `title`, when it differs from the page's. */
  titleLanguage?: string;
  backPath?: string;
  /** Buttons at the end of the title row. */
  actions?: ReactNode;
}

export function Page({ title, titleLanguage, backPath, actions, children }: PropsWithChildren<PageProps>): ReactNode {
  const messages = useMessages(COMMON_MESSAGES);
  return (
    <HtmlDocument title={title}>
      <div className="shell">
        <Sidebar />
        <main id="content" className="stack">
          <div className="title-row">
            {backPath !== undefined && (
              <ButtonLink variant="plain" href={backPath} icon={mdiArrowLeft} aria-label={messages.back} />
            )}
            <h1 lang={titleLanguage}>{title}</h1>
            <Actions>
              <PublishReminder />
              {actions}
            </Actions>
          </div>
          <RedirectNotice />
          {children}
        </main>
      </div>
      <script type="module" src={`${ADMIN_PATHS.assets}/forms.js`} />
    </HtmlDocument>
  );
}

function PublishReminder(): ReactNode {
  const messages = useMessages(COMMON_MESSAGES);
  const { counts, path } = usePageState();
  if (counts.unpublishedCount === 0 || path.startsWith(ADMIN_PATHS.releases)) {
    return null;
  }
  return (
    <>
      <span className="hint">{messages.unpublishedChanges(counts.unpublishedCount)}</span>
      <ButtonLink href={ADMIN_PATHS.releases}>{messages.reviewAndPublish}</ButtonLink>
    </>
  );
}
