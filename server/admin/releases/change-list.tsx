import type { ReactNode } from "react";
import { ADMIN_PATHS, buildUrl } from "@/server/admin/admin-paths";
import { FilterChips } from "@/server/admin/components/filter-chips";
import { Badge } from "@/server/admin/components/notice";
import { Pagination } from "@/server/admin/components/pagination";
import { RelativeTime } from "@/server/admin/components/relative-time";
import { Table } from "@/server/admin/components/table";
import { getEntryUrl } from "@/server/admin/entries/entry-urls";
import { formatNumber, useLanguage, useMessages } from "@/server/admin/localization";
import type { Tone } from "@/server/admin/page-context";
import { CHANGE_TYPES, type ChangeCounts, type ChangeType } from "@/server/dictionary/dictionary-types";
import { CHANGES_PER_PAGE, sumChanges, type UnpublishedChange } from "@/server/dictionary/unpublished-changes";
import { RELEASE_MESSAGES } from "./release-messages";

const CHANGE_TONES: Record<ChangeType, Tone> = { added: "success", changed: "info", deleted: "error" };

export interface ChangeListProps {
  changes: UnpublishedChange[];
  counts: ChangeCounts;
  selectedType: ChangeType | undefined;
  pageNumber: number;
}

export function ChangeList({ changes, counts, selectedType, pageNumber }: ChangeListProps): ReactNode {
  const messages = useMessages(RELEASE_MESSAGES);
  const language = useLanguage();
  const getCount = (type: ChangeType | undefined): number => (type === undefined ? sumChanges(counts) : counts[type]);
  const chips = [undefined, ...CHANGE_TYPES.filter((type) => counts[type] > 0)].map((type) => ({
    label: `${type === undefined ? messages.allChanges : messages.changeTypes[type]} ${formatNumber(getCount(type), language)}`,
    href: buildUrl(ADMIN_PATHS.releases, { type }),
    isSelected: type === selectedType,
  }));
  return (
    <>
      <FilterChips label={messages.filterLabel} chips={chips} />
      <Table label={messages.changesLabel} headers={messages.changeHeaders}>
        {changes.map((change) => (
          <ChangeRow key={`${change.kind} ${change.id}`} change={change} />
        ))}
      </Table>
      <Pagination
        pageNumber={pageNumber}
        pageCount={Math.ceil(getCount(selectedType) / CHANGES_PER_PAGE)}
        getPageUrl={(page) => buildUrl(ADMIN_PATHS.releases, { type: selectedType, page })}
      />
    </>
  );
}

function ChangeRow({ change }: { change: UnpublishedChange }): ReactNode {
  const messages = useMessages(RELEASE_MESSAGES);
  return (
    <tr>
      <td>
        <Badge tone={CHANGE_TONES[change.type]}>{messages.changeTypes[change.type]}</Badge>
      </td>
      <td>
        <a className="change-link" href={getChangeUrl(change)}>
          <strong lang={change.kind === "entry" ? "zza" : undefined}>{change.title ?? messages.calendarNames}</strong>{" "}
          <span className="muted">{change.firstSense ?? messages.kinds[change.kind]}</span>
        </a>
      </td>
      <td className="muted">{change.updatedBy ?? messages.deletionRequest}</td>
      <td className="muted no-wrap">
        <RelativeTime time={change.updatedAt} />
      </td>
    </tr>
  );
}

function getChangeUrl({ kind, id }: UnpublishedChange): string {
  switch (kind) {
    case "entry":
      return getEntryUrl(id);
    case "guide_section":
      return `${ADMIN_PATHS.guide}/${id}`;
    case "special_day":
    case "calendar_names":
      return `${ADMIN_PATHS.calendar}/${id}`;
  }
}
