import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/src/lib/components/icon-button";
import { useUserDataMutation } from "@/src/lib/hooks/use-user-data-mutation";
import { addBookmarks, deleteBookmark } from "./bookmark-queries";
import { BOOKMARKS_QUERY_KEY, useBookmarks } from "./use-bookmarks";

export function BookmarkButton({ sectionId, title }: { sectionId: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const isBookmarked = useBookmarks()?.some((bookmark) => bookmark.sectionId === sectionId);
  const toggleBookmark = useUserDataMutation(BOOKMARKS_QUERY_KEY, (database) =>
    isBookmarked
      ? deleteBookmark(database, sectionId)
      : addBookmarks(database, [{ sectionId, title, addedAt: new Date().toISOString() }]),
  );

  return isBookmarked ? (
    <IconButton icon="bookmark" color="accent" label={t("guide.bookmarks.remove")} onPress={toggleBookmark} />
  ) : (
    <IconButton icon="bookmark-outline" label={t("guide.bookmarks.add")} onPress={toggleBookmark} />
  );
}
