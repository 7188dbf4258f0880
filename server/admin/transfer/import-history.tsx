import type { ReactNode } from "react";
import { Card } from "@/server/admin/components/containers";
import { Badge } from "@/server/admin/components/notice";
import { RelativeTime } from "@/server/admin/components/relative-time";
import { Table } from "@/server/admin/components/table";
import { formatNumber, useLanguage, useMessages } from "@/server/admin/localization";
import type { Tone } from "@/server/admin/page-context";
import type { LexiconImport } from "@/server/import/staging/import-store";
import type { ImportStatus } from "@/server/import/staging/import-types";
import { TRANSFER_MESSAGES } from "./transfer-messages";
import { getImportPath } from "./transfer-paths";

const STATUS_TONES: Record<ImportStatus, Tone> = {
  uploaded: "warning",
  previewed: "warning",
  applied: "success",
  undone: "info",
};
const LISTED_OUTCOMES = ["new", "changed", "invalid"] as const;

export function ImportHistory({ imports }: { imports: LexiconImport[] }): ReactNode {
  const messages = useMessages(TRANSFER_MESSAGES);
  const language = useLanguage();
  return (
    <Card title={messages.historyTitle}>
      <Table label={messages.historyTitle} headers={messages.historyHeaders}>
        {imports.map(({ id, fileName, status, summary, updatedBy, updatedAt }) => (
          <tr key={id}>
            <td>
              <a href={getImportPath(id)}>{fileName}</a>
            </td>
            <td>
              <ImportStatusBadge status={status} />
            </td>
            {LISTED_OUTCOMES.map((outcome) => (
              <td key={outcome}>{summary === null ? "–" : formatNumber(summary.counts[outcome], language)}</td>
            ))}
            <td className="muted">{updatedBy}</td>
            <td className="muted no-wrap">
              <RelativeTime time={updatedAt} />
            </td>
          </tr>
        ))}
      </Table>
    </Card>
  );
}

export function ImportStatusBadge({ status }: { status: ImportStatus }): ReactNode {
  return <Badge tone={STATUS_TONES[status]}>{useMessages(TRANSFER_MESSAGES).statuses[status]}</Badge>;
}
