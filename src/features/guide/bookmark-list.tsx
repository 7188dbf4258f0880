import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import type { GuideSectionSummary } from "@/core/guide/guide-queries";
import { Button } from "@/src/lib/components/button";
import { RowGroup } from "@/src/lib/components/card";
import { EmptyState } from "@/src/lib/components/empty-state";
import { IconButton } from "@/src/lib/components/icon-button";
import { ListRow } from "@/src/lib/components/list-row";
import { useUndoableRemoval } from "@/src/lib/hooks/use-undoable-removal";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import { addBookmarks, type Bookmark, deleteBookmark } from "./bookmark-queries";
import { getSectionHref } from "./section-href";
import { BOOKMARKS_QUERY_KEY } from "./use-bookmarks";

interface BookmarkListProps {
  sections: GuideSectionSummary[];
  bookmarks: Bookmark[];
  onShowContents: () => void;
}

export function BookmarkList({ sections, bookmarks, onShowContents }: BookmarkListProps): ReactNode {
  const { t } = useTranslation();
  const removeBookmark = useUndoableRemoval<Bookmark>({
    queryKey: BOOKMARKS_QUERY_KEY,
    removeItem: (database, bookmark) => deleteBookmark(database, bookmark.sectionId),
    restoreItem: (database, bookmark) => addBookmarks(database, [bookmark]),
    getMessage: () => t("guide.bookmarks.removed"),
  });

  if (bookmarks.length === 0) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t("guide.bookmarks.emptyTitle")}
        message={t("guide.bookmarks.emptyMessage")}
      >
        <Button variant="tonal" label={t("guide.showContents")} onPress={onShowContents} />
      </EmptyState>
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <RowGroup>
        {bookmarks.map((bookmark) => {
          const section = sections.find(({ id }) => id === bookmark.sectionId);
          const { title } = section ?? bookmark;
          return (
            <View key={bookmark.sectionId} style={styles.row}>
              <View style={styles.link}>
                <ListRow
                  title={title}
                  titleVariant="bodyStrong"
                  subtitle={section?.chapter ?? t("notes.removed.guideSection")}
                  onPress={() => router.push(getSectionHref(bookmark.sectionId))}
                />
              </View>
              <IconButton
                icon="bookmark"
                color="accent"
                label={t("guide.bookmarks.removeNamed", { title })}
                onPress={() => removeBookmark(bookmark)}
              />
            </View>
          );
        })}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  row: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  link: { flex: 1 },
});
