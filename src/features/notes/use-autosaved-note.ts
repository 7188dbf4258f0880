import { useQuery } from "@tanstack/react-query";
import debounce from "lodash/debounce";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useAppStateChange } from "@/src/lib/hooks/use-app-state-change";
import { i18n } from "@/src/lib/i18n/i18n";
import { logError } from "@/src/lib/log";
import { type Runtime, useRuntime } from "@/src/lib/runtime";
import { showSnackbar } from "@/src/lib/snackbar-store";
import { getDraftStore, getNoteTextQueryKey, saveDraft, updateDraft } from "./note-drafts";
import { formatNoteKey, getNote, type NoteTarget } from "./note-queries";

const SAVE_DELAY_MS = 500;
// Bounds the text that a crash during continuous typing can lose.
const MAX_SAVE_DELAY_MS = 3000;

interface AutosavedNote {
  /** Undefined until the stored note has been read. */
  text: string | undefined;
  status: "saved" | "saving" | "failed";
  changeText: (text: string) => void;
  saveNow: () => void;
}

/** Saves when typing pauses, when the app leaves the foreground and when the component unmounts. */
export function useAutosavedNote({ type, id, title }: NoteTarget): AutosavedNote {
  const runtime = useRuntime();
  const target = useMemo(() => ({ type, id, title }), [type, id, title]);
  const draft = useStore(getDraftStore(runtime), (drafts) => drafts[formatNoteKey(target)]);
  const { data: storedText } = useQuery({
    queryKey: getNoteTextQueryKey(target),
    queryFn: async () => (await getNote(runtime.userDatabase, target))?.text ?? "",
  });
  const scheduleSave = useMemo(
    () =>
      debounce(() => void saveDraft(runtime, target).catch(logError), SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS }),
    [runtime, target],
  );

  function changeText(text: string): void {
    updateDraft(runtime, target, text);
    scheduleSave();
  }

  function saveNow(): void {
    scheduleSave();
    scheduleSave.flush();
  }

  useAppStateChange(saveNow);
  useEffect(() => {
    return () => {
      scheduleSave.cancel();
      saveAfterLeaving(runtime, target);
    };
  }, [runtime, target, scheduleSave]);

  if (draft === undefined) {
    return { text: storedText, status: "saved", changeText, saveNow };
  }
  return { text: draft.text, status: draft.hasSaveFailed ? "failed" : "saving", changeText, saveNow };
}

/** No editor is left to display a failure, so a snackbar offers the retry. */
function saveAfterLeaving(runtime: Runtime, target: NoteTarget): void {
  saveDraft(runtime, target).catch((error: unknown) => {
    logError(error);
    showSnackbar({
      message: i18n.t("notes.saveFailedFor", { title: target.title }),
      action: { label: i18n.t("common.retry"), onPress: () => saveAfterLeaving(runtime, target) },
    });
  });
}
