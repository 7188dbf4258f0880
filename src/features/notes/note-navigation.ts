import { router } from "expo-router";
import { openEntry } from "@/src/features/entry/open-entry";
import { getSectionHref } from "@/src/features/guide/section-href";
import type { NoteKey } from "./note-queries";

export function openNote({ type, id }: NoteKey): void {
  router.push({ pathname: "/note/[targetType]/[targetId]", params: { targetType: type, targetId: id } });
}

export function openNoteTarget({ type, id }: NoteKey): void {
  if (type === "entry") {
    openEntry(id);
  } else {
    router.push(getSectionHref(id));
  }
}
