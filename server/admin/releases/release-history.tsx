import type { ReactNode } from "react";
import { Card } from "@/server/admin/components/containers";
import { Badge } from "@/server/admin/components/notice";
import { RelativeTime } from "@/server/admin/components/relative-time";
import { Table } from "@/server/admin/components/table";
import { formatSize } from "@/server/admin/format-size";
import { formatNumber, useLanguage, useMessages } from "@/server/admin/localization";
import { CHANGE_TYPES } from "@/server/dictionary/dictionary-types";
import type { Release } from "@/server/release/release-store";
import { RELEASE_MESSAGES } from "./release-messages";

export function ReleaseHistory({ releases }: { releases: Release[] }): ReactNode {
  const messages = useMessages(RELEASE_MESSAGES);
  return (
    <Card title={messages.historyTitle}>
      <Table label={messages.historyTitle} headers={messages.historyHeaders}>
        {releases.map((release, index) => (
          <ReleaseRow key={release.manifest.version} release={release} isCurrent={index === 0} />
        ))}
      </Table>
    </Card>
  );
}

function ReleaseRow({ release, isCurrent }: { release: Release; isCurrent: boolean }): ReactNode {
  const messages = useMessages(RELEASE_MESSAGES);
  const { manifest, changeCounts, publishedBy, publishedAt } = release;
  const changes = CHANGE_TYPES.filter((type) => changeCounts[type] > 0).map((type) =>
    messages.changeCount(type, changeCounts[type]),
  );
  return (
    <tr>
      <td>
        <span className="status-line">
          <strong>{manifest.version}</strong>
          {isCurrent && <Badge tone="success">{messages.current}</Badge>}
        </span>
      </td>
      <td>{changes.length === 0 ? messages.noChanges : changes.join(", ")}</td>
      <PackCell itemCount={manifest.entryCount} sizeBytes={manifest.sizeBytes} />
      <PackCell itemCount={manifest.audioCount} sizeBytes={manifest.audioPack?.sizeBytes} />
      <td className="muted">{publishedBy}</td>
      <td className="muted no-wrap">
        <RelativeTime time={publishedAt} />
      </td>
    </tr>
  );
}

function PackCell({ itemCount, sizeBytes }: { itemCount: number; sizeBytes?: number }): ReactNode {
  const language = useLanguage();
  return (
    <td className="no-wrap">
      {formatNumber(itemCount, language)}
      {sizeBytes !== undefined && <span className="hint"> ({formatSize(sizeBytes, language)})</span>}
    </td>
  );
}
