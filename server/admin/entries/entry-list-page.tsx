import { mdiBookOpenVariant, mdiMagnify, mdiPlus, mdiVolumeHigh } from "@mdi/js";
import type { ReactNode } from "react";
import { ADMIN_PATHS, buildUrl } from "@/server/admin/admin-paths";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { Button, ButtonLink } from "@/server/admin/components/button";
import { EmptyState } from "@/server/admin/components/empty-state";
import { FilterChips } from "@/server/admin/components/filter-chips";
import { Icon } from "@/server/admin/components/icon";
import { Page } from "@/server/admin/components/page";
import { Pagination } from "@/server/admin/components/pagination";
import { RelativeTime } from "@/server/admin/components/relative-time";
import { Table } from "@/server/admin/components/table";
import { useMessages } from "@/server/admin/localization";
import type { StoredEntry } from "@/server/dictionary/dictionary-types";
import { ENTRY_FILTERS, type EntrySearch, type EntrySearchResult } from "@/server/dictionary/entry-search";
import { ENTRY_MESSAGES } from "./entry-messages";
import { EntryGrammar, EntryLink } from "./entry-summary";
import { NEW_ENTRY_PATH } from "./entry-urls";

export function EntryListPage({ search, result }: { search: EntrySearch; result: EntrySearchResult }): ReactNode {
  const { sections } = useMessages(COMMON_MESSAGES);
  const messages = useMessages(ENTRY_MESSAGES);
  const { query, filter, pageNumber } = search;
  const chips = ENTRY_FILTERS.map((chipFilter) => ({
    label: messages.filters[chipFilter],
    href: buildUrl(ADMIN_PATHS.entries, { query, filter: chipFilter }),
    isSelected: chipFilter === filter,
  }));
  return (
    <Page title={sections.entries}>
      <div className="toolbar">
        <SearchForm search={search} />
        <ButtonLink variant="primary" icon={mdiPlus} href={NEW_ENTRY_PATH}>
          {messages.newEntry}
        </ButtonLink>
      </div>
      <div className="toolbar">
        <FilterChips label={messages.filterLabel} chips={chips} />
        <p className="hint">{messages.entryCount(result.totalCount)}</p>
      </div>
      {result.entries.length > 0 ? <EntryTable entries={result.entries} /> : <NoEntries search={search} />}
      <Pagination
        pageNumber={pageNumber}
        pageCount={result.pageCount}
        getPageUrl={(page) => buildUrl(ADMIN_PATHS.entries, { query, filter, page })}
      />
    </Page>
  );
}

function SearchForm({ search }: { search: EntrySearch }): ReactNode {
  const messages = useMessages(ENTRY_MESSAGES);
  return (
    <form className="search-form" role="search" action={ADMIN_PATHS.entries}>
      <Icon path={mdiMagnify} />
      <input
        type="search"
        name="query"
        defaultValue={search.query}
        placeholder={messages.searchLabel}
        aria-label={messages.searchLabel}
        autoCapitalize="none"
        autoCorrect="off"
        spellCheck={false}
      />
      <input type="hidden" name="filter" value={search.filter} />
      <Button variant="plain">{messages.search}</Button>
    </form>
  );
}

function EntryTable({ entries }: { entries: StoredEntry[] }): ReactNode {
  const { sections } = useMessages(COMMON_MESSAGES);
  const { fields, lastChange, contributor, yes, no } = useMessages(ENTRY_MESSAGES);
  return (
    <Table label={sections.entries} headers={[fields.headword, fields.senses, fields.type, fields.audioId, lastChange]}>
      {entries.map((entry) => (
        <tr key={entry.id} className="entry-row">
          <td>
            <EntryLink entry={entry} />
          </td>
          <td>{entry.senses.join("; ")}</td>
          <td>
            <EntryGrammar entry={entry} />
          </td>
          <td className="muted">
            {entry.audioId !== null && <Icon path={mdiVolumeHigh} />}
            <span className="visually-hidden">{entry.audioId === null ? no : yes}</span>
          </td>
          <td className="hint no-wrap">
            {entry.updatedBy ?? contributor}, <RelativeTime time={entry.updatedAt} />
          </td>
        </tr>
      ))}
    </Table>
  );
}

function NoEntries({ search }: { search: EntrySearch }): ReactNode {
  const { sections } = useMessages(COMMON_MESSAGES);
  const messages = useMessages(ENTRY_MESSAGES);
  const isDictionaryEmpty = search.query === "" && search.filter === "all" && search.pageNumber === 1;
  return isDictionaryEmpty ? (
    <EmptyState icon={mdiBookOpenVariant} title={messages.emptyTitle} description={messages.emptyDescription}>
      <ButtonLink href={ADMIN_PATHS.transfer}>{sections.transfer}</ButtonLink>
    </EmptyState>
  ) : (
    <EmptyState icon={mdiMagnify} title={messages.noMatchTitle} description={messages.noMatchDescription}>
      <ButtonLink href={ADMIN_PATHS.entries}>{messages.showAll}</ButtonLink>
    </EmptyState>
  );
}
