import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { describeNoteTargets } from "@/src/features/notes/describe-note-targets";
import { NoteCard } from "@/src/features/notes/note-card";
import { deleteNote, formatNoteKey, listNotes, mergeNotes, type Note } from "@/src/features/notes/note-queries";
import { readPack } from "@/src/lib/data/pack-store";
import { usePagedQuery } from "@/src/lib/hooks/use-paged-query";
import { useToday } from "@/src/lib/hooks/use-today";
import { useUndoableRemoval } from "@/src/lib/hooks/use-undoable-removal";
import { useRuntime } from "@/src/lib/runtime";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import { EmptyList } from "./empty-list";
import { SNACKBAR_CLEARANCE } from "./grouped-list";

export function NoteList(): ReactNode {
  const { t } = useTranslation();
  const { userDatabase, packStore } = useRuntime();
  const today = useToday();
  const { items: notes, loadNextPage } = usePagedQuery(["notes", "list"], async (page) => {
    const storedNotes = await listNotes(userDatabase, page);
    return readPack(packStore, (pack) => describeNoteTargets(pack, storedNotes));
  });
  const removeNote = useUndoableRemoval<Note>({
    queryKey: ["notes"],
    removeItem: (database, note) => deleteNote(database, note.target),
    restoreItem: (database, note) => mergeNotes(database, [note]),
    getMessage: () => t("notes.deleted"),
  });

  if (notes?.length === 0) {
    return <EmptyList icon="pencil-outline" title={t("notes.emptyTitle")} message={t("notes.emptyMessage")} />;
  }
  return (
    <FlatList
      data={notes}
      keyExtractor={(note) => formatNoteKey(note.target)}
      renderItem={({ item }) => <NoteCard note={item} today={today} onDelete={() => removeNote(item)} />}
      onEndReached={loadNextPage}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SNACKBAR_CLEARANCE },
});
