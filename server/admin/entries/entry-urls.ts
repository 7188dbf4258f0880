import { ADMIN_PATHS, buildUrl } from "@/server/admin/admin-paths";
import type { StoredEntry } from "@/server/dictionary/dictionary-types";

// An entry id can be "new", but cannot contain "~".
export const NEW_ENTRY_PATH = `${ADMIN_PATHS.entries}/~new`;
export const CLIPS_PATH = `${ADMIN_PATHS.root}/clips`;

export function getEntryUrl(entryId: string): string {
  return `${ADMIN_PATHS.entries}/${encodeURIComponent(entryId)}`;
}

export function getClipUrl(audioId: string): string {
  return `${CLIPS_PATH}/${audioId}`;
}

/** The URL names the revision that the editor saw, so that an action from an outdated page is refused. */
export function getEntryActionUrl(
  { id, revision }: StoredEntry,
  action: "delete" | "restore" | "audio" | "remove-audio",
): string {
  return buildUrl(`${getEntryUrl(id)}/${action}`, { revision });
}
