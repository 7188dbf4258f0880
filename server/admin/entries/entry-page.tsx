import { mdiDeleteOutline, mdiRestore } from "@mdi/js";
import type { ReactNode } from "react";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { AudioPlayer } from "@/server/admin/components/audio-player";
import { Button, ButtonLink } from "@/server/admin/components/button";
import { Actions, Card } from "@/server/admin/components/containers";
import { TextField } from "@/server/admin/components/fields";
import { Form } from "@/server/admin/components/form";
import { Notice } from "@/server/admin/components/notice";
import { Page } from "@/server/admin/components/page";
import { RelativeTime } from "@/server/admin/components/relative-time";
import { useMessages } from "@/server/admin/localization";
import type { StoredEntry } from "@/server/dictionary/dictionary-types";
import type { EntryRevision } from "@/server/dictionary/entry-history";
import { EntryChanges } from "./entry-changes";
import { EntryFormFields } from "./entry-form-fields";
import type { EntryFormState } from "./entry-form-state";
import { ENTRY_MESSAGES } from "./entry-messages";
import { EntrySummaryList } from "./entry-summary";
import { getClipUrl, getEntryActionUrl, getEntryUrl, NEW_ENTRY_PATH } from "./entry-urls";

const REMOVE_AUDIO_FORM_ID = "remove-audio";

interface EntryPageProps {
  entry: StoredEntry;
  form: EntryFormState;
  revisions: EntryRevision[];
  /** Other entries with the same headword, which may be duplicates. */
  homographs: StoredEntry[];
}

export function NewEntryPage({ form }: { form: EntryFormState }): ReactNode {
  const messages = useMessages(ENTRY_MESSAGES);
  return (
    <Page title={messages.newEntry} backPath={ADMIN_PATHS.entries}>
      <EntryFormCard action={NEW_ENTRY_PATH} form={form} />
    </Page>
  );
}

export function EntryPage({ entry, form, revisions, homographs }: EntryPageProps): ReactNode {
  const messages = useMessages(ENTRY_MESSAGES);
  return (
    <Page
      title={entry.headword}
      titleLanguage="zza"
      backPath={ADMIN_PATHS.entries}
      actions={<DeletionToggle entry={entry} />}
    >
      {entry.isDeleted && <Notice tone="warning">{messages.deletedNotice}</Notice>}
      <div className="entry-layout">
        <EntryFormCard action={getEntryUrl(entry.id)} form={form} />
        <div className="stack">
          <AudioCard entry={entry} />
          <HistoryCard revisions={revisions} />
          {homographs.length > 0 && (
            <Card title={messages.homographs}>
              <EntrySummaryList label={messages.homographs} entries={homographs} />
            </Card>
          )}
        </div>
      </div>
    </Page>
  );
}

function EntryFormCard({ action, form }: { action: string; form: EntryFormState }): ReactNode {
  const { save, cancel } = useMessages(COMMON_MESSAGES);
  return (
    <Card>
      <Form action={action}>
        <EntryFormFields form={form} />
        <Actions>
          <ButtonLink variant="plain" href={ADMIN_PATHS.entries}>
            {cancel}
          </ButtonLink>
          <Button>{save}</Button>
        </Actions>
      </Form>
    </Card>
  );
}

function DeletionToggle({ entry }: { entry: StoredEntry }): ReactNode {
  const messages = useMessages(ENTRY_MESSAGES);
  return entry.isDeleted ? (
    <Form action={getEntryActionUrl(entry, "restore")}>
      <Button icon={mdiRestore}>{messages.restoreEntry}</Button>
    </Form>
  ) : (
    <Form action={getEntryActionUrl(entry, "delete")}>
      <Button variant="danger" icon={mdiDeleteOutline}>
        {messages.deleteEntry}
      </Button>
    </Form>
  );
}

function AudioCard({ entry }: { entry: StoredEntry }): ReactNode {
  const { fields, audio } = useMessages(ENTRY_MESSAGES);
  const { audioId } = entry;
  return (
    <Card title={fields.audioId}>
      {audioId === null ? (
        <p className="muted">{audio.none}</p>
      ) : (
        <AudioPlayer label={audio.current} url={getClipUrl(audioId)} />
      )}
      <Form action={getEntryActionUrl(entry, "audio")} multipart>
        <TextField type="file" name="audio" accept="audio/*,.webm" label={audio.file} hint={audio.fileHint} required />
        <Actions>
          {audioId !== null && (
            <Button variant="plain" form={REMOVE_AUDIO_FORM_ID}>
              {audio.remove}
            </Button>
          )}
          <Button variant="tonal">{audioId === null ? audio.add : audio.replace}</Button>
        </Actions>
      </Form>
      <Form id={REMOVE_AUDIO_FORM_ID} action={getEntryActionUrl(entry, "remove-audio")} />
    </Card>
  );
}

function HistoryCard({ revisions }: { revisions: EntryRevision[] }): ReactNode {
  const messages = useMessages(ENTRY_MESSAGES);
  return (
    <Card title={messages.history}>
      <ol className="entry-history" aria-label={messages.history}>
        {revisions.map(({ action, before, after }) => (
          <li key={after.revision}>
            <strong>{messages.actions[action]}</strong>
            <p className="hint">
              {after.updatedBy ?? messages.contributor}, <RelativeTime time={after.updatedAt} />
            </p>
            {before !== null && <EntryChanges before={before} after={after} />}
          </li>
        ))}
      </ol>
    </Card>
  );
}
