import type { ReactNode } from "react";
import type { Entry } from "@/core/lexicon/entry";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { useMessages } from "@/server/admin/localization";
import { getEntryUrl } from "./entry-urls";

export function EntryLink({ entry }: { entry: Entry }): ReactNode {
  return (
    <a className="entry-link" lang="zza" href={getEntryUrl(entry.id)}>
      {entry.headword}
    </a>
  );
}

export function EntryGrammar({ entry }: { entry: Entry }): ReactNode {
  const { wordTypes, genders } = useMessages(COMMON_MESSAGES);
  return (
    <i className="hint">
      {wordTypes[entry.type]}
      {entry.gender !== "none" && `, ${genders[entry.gender]}`}
    </i>
  );
}

interface EntrySummaryListProps {
  label: string;
  entries: Entry[];
  renderAction?: (entry: Entry) => ReactNode;
}

export function EntrySummaryList({ label, entries, renderAction }: EntrySummaryListProps): ReactNode {
  return (
    <ul className="entry-summaries" aria-label={label}>
      {entries.map((entry) => (
        <li key={entry.id}>
          <div>
            <EntryLink entry={entry} /> <EntryGrammar entry={entry} />
            <p>{entry.senses.join("; ")}</p>
          </div>
          {renderAction?.(entry)}
        </li>
      ))}
    </ul>
  );
}
