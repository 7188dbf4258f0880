import type { ReactNode } from "react";
import { ButtonLink } from "@/server/admin/components/button";
import { Notice } from "@/server/admin/components/notice";
import { Table } from "@/server/admin/components/table";
import { FieldValue } from "@/server/admin/entries/entry-changes";
import { ENTRY_MESSAGES } from "@/server/admin/entries/entry-messages";
import { EntrySummaryList } from "@/server/admin/entries/entry-summary";
import { useMessages } from "@/server/admin/localization";
import type { PendingContribution } from "@/server/contributions/review-queue";
import type { StoredEntry } from "@/server/dictionary/dictionary-types";
import type { Selection } from "./load-review";
import { REVIEW_MESSAGES } from "./review-messages";
import { getReviewUrl, type ReviewQuery } from "./review-urls";

/** Shows the entry that accepting changes or, when there is none, the entries that the editor can choose from. */
export function DictionaryContext({ selection, query }: { selection: Selection; query: ReviewQuery }): ReactNode {
  const messages = useMessages(REVIEW_MESSAGES);
  const { contribution, target, similarEntries } = selection;

  function renderTargetLink(label: string, entryId?: string): ReactNode {
    return (
      <ButtonLink
        variant="plain"
        href={getReviewUrl(contribution.id, { kind: query.kind, page: query.page, entry: entryId })}
      >
        {label}
      </ButtonLink>
    );
  }

  if (target !== null) {
    return (
      <>
        <EntrySummaryList
          label={messages.targetEntry}
          entries={[target]}
          renderAction={({ id }) => id !== contribution.entryId && renderTargetLink(messages.undoSelection)}
        />
        {contribution.kind === "correction" && <CorrectionTable contribution={contribution} entry={target} />}
      </>
    );
  }
  return (
    <>
      {(query.entry ?? contribution.entryId) !== null && <Notice tone="warning">{messages.entryRemoved}</Notice>}
      {similarEntries.length === 0 ? (
        <Notice tone="success">{messages.noSimilarEntry}</Notice>
      ) : (
        <>
          <Notice tone="warning">{messages.hasSimilarEntries}</Notice>
          <EntrySummaryList
            label={messages.similarEntries}
            entries={similarEntries}
            renderAction={({ id }) => renderTargetLink(messages.addToEntry, id)}
          />
        </>
      )}
    </>
  );
}

function CorrectionTable({
  contribution,
  entry,
}: {
  contribution: PendingContribution;
  entry: StoredEntry;
}): ReactNode {
  const { comparison } = useMessages(REVIEW_MESSAGES);
  const { fields } = useMessages(ENTRY_MESSAGES);
  const rows = [
    {
      name: "headword",
      language: "zza",
      proposal: contribution.headword === entry.headword ? null : contribution.headword,
    },
    { name: "senses", language: "tr", proposal: contribution.turkish },
    { name: "examples", language: "zza", proposal: contribution.example },
  ] as const;
  return (
    <Table label={comparison.label} headers={[comparison.field, comparison.current, comparison.proposed]}>
      {rows.map(({ name, language, proposal }) => (
        <tr key={name}>
          <th scope="row">{fields[name]}</th>
          <td>
            <FieldValue entry={entry} name={name} />
          </td>
          <td>
            {proposal === null ? (
              <span className="hint">{comparison.unchanged}</span>
            ) : (
              <strong lang={language}>{proposal}</strong>
            )}
          </td>
        </tr>
      ))}
    </Table>
  );
}
