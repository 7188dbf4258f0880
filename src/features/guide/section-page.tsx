import { router } from "expo-router";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import type { GuidePage } from "@/core/guide/guide-queries";
import { NoteEditor } from "@/src/features/notes/note-editor";
import { AppText } from "@/src/lib/components/app-text";
import { StackHeader } from "@/src/lib/components/header";
import { IconButton } from "@/src/lib/components/icon-button";
import { ScrollScreen } from "@/src/lib/components/screen";
import { BlockView } from "./blocks/block-view";
import { HighlightContext } from "./blocks/span-text";
import { BookmarkButton } from "./bookmark-button";
import type { SectionMatch } from "./section-href";
import { SectionPager } from "./section-pager";

// Keeps the lines that introduce a matching block in view.
const MATCH_TOP_MARGIN = 96;

export function SectionPage({ page, match }: { page: GuidePage; match: SectionMatch | undefined }): ReactNode {
  const { id, chapter, title, blocks } = page;
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasScrolledRef = useRef(false);

  function scrollToMatch(event: LayoutChangeEvent): void {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollRef.current?.scrollTo({ y: Math.max(event.nativeEvent.layout.y - MATCH_TOP_MARGIN, 0), animated: false });
    }
  }

  const header = (
    <StackHeader>
      <IconButton icon="magnify" label={t("guide.search.label")} onPress={() => router.push("/guide?focus=search")} />
      <BookmarkButton sectionId={id} title={title} />
    </StackHeader>
  );
  return (
    <ScrollScreen background="surface" header={header} footer={<SectionPager page={page} />} scrollRef={scrollRef}>
      <View>
        <AppText variant="label" color="accent">
          {chapter}
        </AppText>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </AppText>
      </View>
      {blocks.map((block, blockIndex) =>
        blockIndex === match?.blockIndex ? (
          <View key={blockIndex} onLayout={scrollToMatch}>
            <HighlightContext value={match.query}>
              <BlockView block={block} />
            </HighlightContext>
          </View>
        ) : (
          <BlockView key={blockIndex} block={block} />
        ),
      )}
      <View style={styles.note}>
        <NoteEditor target={{ type: "guideSection", id, title }} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 36 },
  note: { marginTop: 12 },
});
