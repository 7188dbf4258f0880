import { mdiCheckCircle, mdiCircleOutline, mdiProgressClock } from "@mdi/js";
import type { PropsWithChildren, ReactNode } from "react";
import { Card } from "./containers";
import { Icon } from "./icon";
import { defineMessages, formatNumber, useLanguage, useMessages } from "@/server/admin/localization";
import type { JobProgress } from "@/server/jobs/job-state";

const PROGRESS_MESSAGES = defineMessages({
  tr: { hint: "Bu sayfa kendini yeniler. Başka bir sayfaya geçsen de işlem sürer." },
  en: { hint: "This page refreshes itself. The work continues if you leave it." },
});

interface JobProgressCardProps {
  title: string;
  /** The label of each step, in order. */
  steps: Record<string, string>;
  progress: JobProgress | null;
}

export function JobProgressCard({
  title,
  steps,
  progress,
  children,
}: PropsWithChildren<JobProgressCardProps>): ReactNode {
  const messages = useMessages(PROGRESS_MESSAGES);
  const language = useLanguage();
  const { step = "", completedCount = 0, totalCount = 0 } = progress ?? {};
  const labels = Object.values(steps);
  const currentIndex = Math.max(0, Object.keys(steps).indexOf(step));
  return (
    <Card title={title}>
      <progress
        aria-label={title}
        max={labels.length}
        value={currentIndex + (totalCount > 0 ? completedCount / totalCount : 0.2)}
      />
      <ol className="job-steps">
        {labels.map((label, index) => (
          <li key={label} aria-current={index === currentIndex && "step"} data-completed={index < currentIndex}>
            <Icon path={getStepIcon(index, currentIndex)} />
            {label}
            {index === currentIndex && totalCount > 0 && (
              <span className="hint">
                {formatNumber(completedCount, language)} / {formatNumber(totalCount, language)}
              </span>
            )}
          </li>
        ))}
      </ol>
      <div className="action-bar">
        <p className="hint">{messages.hint}</p>
        {children}
      </div>
    </Card>
  );
}

function getStepIcon(index: number, currentIndex: number): string {
  if (index === currentIndex) {
    return mdiProgressClock;
  }
  return index < currentIndex ? mdiCheckCircle : mdiCircleOutline;
}
