import type { ReactNode } from "react";
import { RelativeTime } from "@/server/admin/components/relative-time";
import { Table } from "@/server/admin/components/table";
import { useMessages } from "@/server/admin/localization";
import { DOCUMENT_MESSAGES } from "./document-messages";
import { getDocumentUrl } from "./document-urls";

interface Change {
  updatedBy: string;
  updatedAt: Date;
}

export function LastChange({ change }: { change: Change }): ReactNode {
  return (
    <span className="hint no-wrap">
      {change.updatedBy}, <RelativeTime time={change.updatedAt} />
    </span>
  );
}

interface DeletedDocumentsProps {
  listPath: string;
  documents: (Change & { id: string; title: string })[];
}

export function DeletedDocuments({ listPath, documents }: DeletedDocumentsProps): ReactNode {
  const { deletedItems, lastChange } = useMessages(DOCUMENT_MESSAGES);
  if (documents.length === 0) {
    return null;
  }
  return (
    <Table label={deletedItems} headers={[deletedItems, lastChange]}>
      {documents.map((document) => (
        <tr key={document.id}>
          <td>
            <a href={getDocumentUrl(listPath, document.id)}>{document.title}</a>
          </td>
          <td>
            <LastChange change={document} />
          </td>
        </tr>
      ))}
    </Table>
  );
}
