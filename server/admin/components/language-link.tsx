import { mdiTranslate } from "@mdi/js";
import type { ReactNode } from "react";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { useMessages } from "@/server/admin/localization";
import { usePageState } from "@/server/admin/page-context";
import { Icon } from "./icon";

export function LanguageLink(): ReactNode {
  const { otherLanguage } = useMessages(COMMON_MESSAGES);
  const { languageSwitchUrl } = usePageState();
  return (
    <a className="menu-item" href={languageSwitchUrl}>
      <Icon path={mdiTranslate} />
      <span>{otherLanguage}</span>
    </a>
  );
}
