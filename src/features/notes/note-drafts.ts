import memoize from "lodash/memoize";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Runtime } from "@/src/lib/runtime";
import { formatNoteKey, type NoteKey, type NoteTarget, saveNote } from "./note-queries";

interface NoteDraft {
  text: string;
  hasSaveFailed: boolean;
}

type NoteDraftStore = StoreApi<Partial<Record<string, NoteDraft>>>;

/** Holds typed text until it is stored. It outlives the editor, so that leaving after a failed save loses nothing. */
export const getDraftStore = memoize<(runtime: Runtime) => NoteDraftStore>(() => createStore(() => ({})));

export function getNoteTextQueryKey({ type, id }: NoteKey): string[] {
  return ["notes", "text", type, id];
}

export function updateDraft(runtime: Runtime, target: NoteKey, text: string): void {
  const key = formatNoteKey(target);
  getDraftStore(runtime).setState((drafts) => ({ [key]: { hasSaveFailed: false, ...drafts[key], text } }));
}

/** Stores and discards the draft of `target`, if there is one. On failure, marks the draft and rejects. */
export async function saveDraft(runtime: Runtime, target: NoteTarget): Promise<void> {
  const store = getDraftStore(runtime);
  const key = formatNoteKey(target);
  const draft = store.getState()[key];
  if (draft === undefined) {
    return;
  }
  try {
    await saveNote(runtime.userDatabase, { target, text: draft.text, updatedAt: new Date().toISOString() });
  } catch (error) {
    store.setState((drafts) => ({ [key]: { ...(drafts[key] ?? draft), hasSaveFailed: true } }));
    throw error;
  }
  runtime.queryClient.setQueryData(getNoteTextQueryKey(target), draft.text);
  // Text that was typed during the write remains a draft.
  if (store.getState()[key] === draft) {
    store.setState({ [key]: undefined });
  }
  await runtime.queryClient.invalidateQueries({ queryKey: ["notes", "list"] });
}
