import compact from "lodash/compact";
import uniq from "lodash/uniq";
import type { ReactNode } from "react";
import { AudioPlayer } from "@/server/admin/components/audio-player";
import { Button } from "@/server/admin/components/button";
import { Actions, Card, Columns } from "@/server/admin/components/containers";
import { CheckboxField } from "@/server/admin/components/fields";
import { Form } from "@/server/admin/components/form";
import { Badge, Notice } from "@/server/admin/components/notice";
import { EntryFormFields } from "@/server/admin/entries/entry-form-fields";
import { ENTRY_MESSAGES } from "@/server/admin/entries/entry-messages";
import { getClipUrl } from "@/server/admin/entries/entry-urls";
import { useMessages } from "@/server/admin/localization";
import { ContributionTitle } from "./contribution-title";
import { DictionaryContext } from "./dictionary-context";
import type { Selection } from "./load-review";
import { REVIEW_MESSAGES } from "./review-messages";
import { getRecordingUrl, getReviewActionUrl, type ReviewQuery } from "./review-urls";

const MAX_QUOTES = 10;
// Rejecting has a form of its own, so that Enter in a field accepts.
const REJECT_FORM_ID = "reject";

interface SelectionProps {
  selection: Selection;
}

export function ContributionCard({ selection, query }: SelectionProps & { query: ReviewQuery }): ReactNode {
  const messages = useMessages(REVIEW_MESSAGES);
  const { contribution, target } = selection;
  if (contribution.kind === "contact") {
    return (
      <Card>
        <ContributionHeading selection={selection} />
        <Form action={getReviewActionUrl(contribution.id, "handle", query)}>
          <Actions>
            <Button>{messages.markHandled}</Button>
          </Actions>
        </Form>
      </Card>
    );
  }
  return (
    <Card>
      <ContributionHeading selection={selection} />
      <DictionaryContext selection={selection} query={query} />
      <Form action={getReviewActionUrl(contribution.id, "accept", { ...query, entry: target?.id })}>
        {contribution.durationMs !== null && <Recordings selection={selection} />}
        <DraftFields selection={selection} />
        <Actions>
          <Button variant="danger" form={REJECT_FORM_ID}>
            {messages.reject}
          </Button>
          <Button>{messages.accept}</Button>
        </Actions>
      </Form>
      <Form id={REJECT_FORM_ID} action={getReviewActionUrl(contribution.id, "reject", query)} />
    </Card>
  );
}

function ContributionHeading({ selection: { contribution, members } }: SelectionProps): ReactNode {
  const messages = useMessages(REVIEW_MESSAGES);
  // The form starts with the first member's translation and example; those of later reports are quoted.
  const laterProposals = members.slice(1).flatMap(({ turkish, example }) => [turkish, example]);
  const quotes = uniq(compact([...members.map(({ message }) => message), ...laterProposals]));
  return (
    <div className="contribution-heading">
      <p>
        <Badge>{messages.kinds[contribution.kind]}</Badge>{" "}
        {contribution.headwordLanguage === "tr" && <Badge>{messages.turkishWord}</Badge>}{" "}
        {members.length > 1 && <Badge tone="warning">{messages.reportCount(members.length)}</Badge>}
      </p>
      <h2>
        <ContributionTitle contribution={contribution} />
      </h2>
      {quotes.slice(0, MAX_QUOTES).map((quote) => (
        <blockquote key={quote}>“{quote}”</blockquote>
      ))}
    </div>
  );
}

function Recordings({ selection: { contribution, target, omitRecording } }: SelectionProps): ReactNode {
  const messages = useMessages(REVIEW_MESSAGES);
  const { audio } = useMessages(ENTRY_MESSAGES);
  const currentAudioId = target?.audioId ?? null;
  return (
    <>
      <Columns>
        <AudioPlayer label={messages.submittedRecording} url={getRecordingUrl(contribution.id)} />
        {currentAudioId !== null && <AudioPlayer label={audio.current} url={getClipUrl(currentAudioId)} />}
      </Columns>
      {currentAudioId !== null && <Notice tone="warning">{messages.replacesRecording}</Notice>}
      {contribution.kind !== "pronunciation" && (
        <CheckboxField name="omitRecording" label={messages.omitRecording} defaultChecked={omitRecording} />
      )}
    </>
  );
}

function DraftFields({ selection: { contribution, target, form } }: SelectionProps): ReactNode {
  const messages = useMessages(REVIEW_MESSAGES);
  if (contribution.kind !== "pronunciation" || target === null) {
    const addsVariant = form.values.variants.length > (target?.variants.length ?? 0);
    return <EntryFormFields form={form} isCompact={!addsVariant} />;
  }
  return (
    <details open={form.errors !== undefined || form.conflict !== undefined}>
      <summary>{messages.editEntry}</summary>
      <div className="stack">
        <EntryFormFields form={form} />
      </div>
    </details>
  );
}
