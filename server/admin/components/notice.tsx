import { mdiAlertCircleOutline, mdiAlertOutline, mdiCheck, mdiInformationOutline } from "@mdi/js";
import type { PropsWithChildren, ReactNode } from "react";
import { type Tone, usePageState } from "@/server/admin/page-context";
import { Icon } from "./icon";

const TONE_ICONS: Record<Tone, string> = {
  success: mdiCheck,
  warning: mdiAlertOutline,
  error: mdiAlertCircleOutline,
  info: mdiInformationOutline,
};

export function Notice({ tone, children }: PropsWithChildren<{ tone: Tone }>): ReactNode {
  return (
    <div className={`notice tone-${tone}`} role={tone === "error" ? "alert" : "status"}>
      <Icon path={TONE_ICONS[tone]} />
      <div>{children}</div>
    </div>
  );
}

/** Shows the text that was passed to `redirectWithNotice`. */
export function RedirectNotice(): ReactNode {
  const { notice } = usePageState();
  return notice !== null && <Notice tone={notice.tone}>{notice.text}</Notice>;
}

export function Badge({ tone = "info", children }: PropsWithChildren<{ tone?: Tone }>): ReactNode {
  return <span className={`badge tone-${tone}`}>{children}</span>;
}
