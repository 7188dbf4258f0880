import { router } from "expo-router";
import uniq from "lodash/uniq";
import { Fragment, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { GuideSectionSummary } from "@/core/guide/guide-queries";
import { RowGroup } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { SectionHeader } from "@/src/lib/components/section-header";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import type { Bookmark } from "./bookmark-queries";
import { getSectionHref } from "./section-href";

interface TableOfContentsProps {
  sections: GuideSectionSummary[];
  bookmarks: Bookmark[];
}

export function TableOfContents({ sections, bookmarks }: TableOfContentsProps): ReactNode {
  const bookmarkedIds = new Set(bookmarks.map((bookmark) => bookmark.sectionId));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {uniq(sections.map((section) => section.chapter)).map((chapter) => (
        <Fragment key={chapter}>
          <SectionHeader title={chapter} />
          <RowGroup>
            {sections
              .filter((section) => section.chapter === chapter)
              .map(({ id, title }) => (
                <ListRow
                  key={id}
                  hasChevron
                  title={title}
                  trailing={bookmarkedIds.has(id) && <Icon name="bookmark" color="accent" size={20} />}
                  onPress={() => router.push(getSectionHref(id))}
                />
              ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
