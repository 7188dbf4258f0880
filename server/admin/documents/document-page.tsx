import { mdiDeleteOutline, mdiEyeOutline, mdiRestore } from "@mdi/js";
import type { PropsWithChildren, ReactNode } from "react";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { Button, ButtonLink } from "@/server/admin/components/button";
import { Actions, Card } from "@/server/admin/components/containers";
import { Form } from "@/server/admin/components/form";
import { Notice } from "@/server/admin/components/notice";
import { Page } from "@/server/admin/components/page";
import { useMessages } from "@/server/admin/localization";
import type { DocumentContents, DocumentKind } from "@/server/dictionary/dictionary-types";
import type { StoredDocument } from "@/server/dictionary/document-store";
import type { DocumentFormState } from "./document-form-state";
import { DOCUMENT_MESSAGES } from "./document-messages";
import { getActionUrl, getDocumentUrl, getNewDocumentUrl } from "./document-urls";

interface DocumentPageProps<Kind extends DocumentKind> extends PropsWithChildren {
  title: string;
  listPath: string;
  state: DocumentFormState<Kind>;
  canDelete?: boolean;
  renderPreview: (content: DocumentContents[Kind]) => ReactNode;
}

/** A form, whose fields are `children`, beside its preview. After a conflict, the preview shows the saved version. */
export function DocumentPage<Kind extends DocumentKind>(props: DocumentPageProps<Kind>): ReactNode {
  const { title, listPath, state, canDelete = true, renderPreview, children } = props;
  const { status, stored, revision } = state;
  const messages = useMessages(DOCUMENT_MESSAGES);
  const { save, cancel, invalidForm } = useMessages(COMMON_MESSAGES);
  const conflict = status === "conflict" ? stored : null;
  const previewContent = conflict?.content ?? state.content;

  return (
    <Page
      title={title}
      backPath={listPath}
      actions={canDelete && stored !== null && <DeletionToggle listPath={listPath} stored={stored} />}
    >
      {stored?.isDeleted && <Notice tone="warning">{messages.deletedNotice}</Notice>}
      <div className="document-layout">
        <Card>
          <Form action={stored === null ? getNewDocumentUrl(listPath) : getDocumentUrl(listPath, stored.id)}>
            {status === "invalid" && <Notice tone="error">{invalidForm}</Notice>}
            {conflict !== null && <Notice tone="error">{messages.conflict(conflict.updatedBy)}</Notice>}
            {status === "preview" && (
              // The role also makes forms.js ask before the editor leaves the page.
              <div role="alert">
                <Notice tone="info">{messages.unsaved}</Notice>
              </div>
            )}
            <input type="hidden" name="revision" value={revision} />
            {children}
            <Actions>
              <ButtonLink variant="plain" href={listPath}>
                {cancel}
              </ButtonLink>
              <Button variant="tonal" icon={mdiEyeOutline} name="intent" value="preview">
                {messages.showPreview}
              </Button>
              <Button>{save}</Button>
            </Actions>
          </Form>
        </Card>
        <Card title={conflict === null ? messages.preview : messages.storedVersion}>
          {previewContent === undefined ? (
            <p className="muted">{messages.emptyPreview}</p>
          ) : (
            renderPreview(previewContent)
          )}
        </Card>
      </div>
    </Page>
  );
}

function DeletionToggle({ listPath, stored }: { listPath: string; stored: StoredDocument<DocumentKind> }): ReactNode {
  const { restore } = useMessages(DOCUMENT_MESSAGES);
  const commonMessages = useMessages(COMMON_MESSAGES);
  return (
    <Form action={getActionUrl(listPath, stored, stored.isDeleted ? "restore" : "delete")}>
      {stored.isDeleted ? (
        <Button icon={mdiRestore}>{restore}</Button>
      ) : (
        <Button variant="danger" icon={mdiDeleteOutline}>
          {commonMessages.delete}
        </Button>
      )}
    </Form>
  );
}
