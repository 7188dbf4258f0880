import { buildUrl } from "@/server/admin/admin-paths";

export function getDocumentUrl(listPath: string, documentId: string): string {
  return `${listPath}/${documentId}`;
}

/** The query string fills in the fields of the empty form. */
export function getNewDocumentUrl(listPath: string, values: Record<string, string> = {}): string {
  return buildUrl(`${listPath}/new`, values);
}

/** The revision in the URL lets the route refuse an action on a version that the editor has not seen. */
export function getActionUrl(
  listPath: string,
  { id, revision }: { id: string; revision: number },
  action: string,
): string {
  return buildUrl(`${getDocumentUrl(listPath, id)}/${action}`, { revision });
}
