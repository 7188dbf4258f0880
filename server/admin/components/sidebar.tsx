import {
  mdiBookOpenVariant,
  mdiCalendarMonthOutline,
  mdiInboxOutline,
  mdiKeyOutline,
  mdiLogout,
  mdiPackageVariantClosed,
  mdiSpellcheck,
  mdiTrayArrowDown,
} from "@mdi/js";
import type { ReactNode } from "react";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { formatNumber, useMessages } from "@/server/admin/localization";
import { usePageState } from "@/server/admin/page-context";
import { Form } from "./form";
import { Brand } from "./html-document";
import { Icon } from "./icon";
import { LanguageLink } from "./language-link";

const SECTIONS = [
  { name: "review", icon: mdiInboxOutline },
  { name: "entries", icon: mdiBookOpenVariant },
  { name: "guide", icon: mdiSpellcheck },
  { name: "calendar", icon: mdiCalendarMonthOutline },
  { name: "transfer", icon: mdiTrayArrowDown },
  { name: "releases", icon: mdiPackageVariantClosed },
] as const;

export function Sidebar(): ReactNode {
  const messages = useMessages(COMMON_MESSAGES);
  const { path, editorName, counts, language } = usePageState();
  return (
    <header className="sidebar">
      <a className="skip-link button primary" href="#content">
        {messages.skipToContent}
      </a>
      <Brand />
      <nav aria-label={messages.navigation}>
        {SECTIONS.map(({ name, icon }) => (
          <a
            key={name}
            className="menu-item"
            href={ADMIN_PATHS[name]}
            aria-current={path.startsWith(ADMIN_PATHS[name])}
          >
            <Icon path={icon} />
            {messages.sections[name]}
            {name === "review" && counts.pendingCount > 0 && (
              <span className="menu-count">{formatNumber(counts.pendingCount, language)}</span>
            )}
          </a>
        ))}
      </nav>
      <div className="account">
        <p>{editorName}</p>
        <LanguageLink />
        <a className="menu-item" href={ADMIN_PATHS.password} aria-current={path.startsWith(ADMIN_PATHS.password)}>
          <Icon path={mdiKeyOutline} />
          <span>{messages.password}</span>
        </a>
        <Form action={ADMIN_PATHS.signOut}>
          <button className="menu-item">
            <Icon path={mdiLogout} />
            <span>{messages.signOut}</span>
          </button>
        </Form>
      </div>
    </header>
  );
}
