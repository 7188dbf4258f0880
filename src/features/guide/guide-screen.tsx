import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type GuideSectionSummary, listGuideSections } from "@/core/guide/guide-queries";
import { StackHeader } from "@/src/lib/components/header";
import { MissingContentScreen } from "@/src/lib/components/missing-content-screen";
import { Screen } from "@/src/lib/components/screen";
import { SearchPill } from "@/src/lib/components/search-pill";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { useBackButton } from "@/src/lib/hooks/use-back-button";
import { usePackQuery } from "@/src/lib/hooks/use-pack";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import { BookmarkList } from "./bookmark-list";
import { GuideSearchResults } from "./guide-search-results";
import { TableOfContents } from "./table-of-contents";
import { useBookmarks } from "./use-bookmarks";
import { useGuideSearch } from "./use-guide-search";

const TABS = ["contents", "bookmarks"] as const;

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  const { focus } = useLocalSearchParams();
  const [text, setText] = useState("");
  const outcome = useGuideSearch(text);
  const sections = usePackQuery(["guideSections"], listGuideSections);

  useBackButton(text === "" ? null : () => setText(""));

  if (sections?.length === 0) {
    return <MissingContentScreen content="guide" icon="spellcheck" />;
  }
  const searchPill = (
    <SearchPill
      text={text}
      placeholder={t("guide.search.label")}
      autoFocus={focus === "search"}
      onChangeText={setText}
    />
  );
  return (
    <Screen header={<StackHeader title={t("learn.guide.title")} />} footer={searchPill}>
      {outcome === null ? <GuideTabs sections={sections ?? []} /> : <GuideSearchResults {...outcome} />}
    </Screen>
  );
}

function GuideTabs({ sections }: { sections: GuideSectionSummary[] }): ReactNode {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>("contents");
  const bookmarks = useBookmarks() ?? [];
  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl
          values={TABS}
          selectedValue={selectedTab}
          getLabel={(tab) => t(`guide.tabs.${tab}`)}
          onSelect={setSelectedTab}
        />
      </View>
      {selectedTab === "contents" ? (
        <TableOfContents sections={sections} bookmarks={bookmarks} />
      ) : (
        <BookmarkList sections={sections} bookmarks={bookmarks} onShowContents={() => setSelectedTab("contents")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
