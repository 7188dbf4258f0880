import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { type BrowseGroup, listBrowseGroups } from "@/core/pack/browse-queries";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { StackHeader } from "@/src/lib/components/header";
import { Screen } from "@/src/lib/components/screen";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { Touchable } from "@/src/lib/components/touchable";
import { usePackQuery } from "@/src/lib/hooks/use-pack";
import { formatNumber } from "@/src/lib/i18n/format";
import { RADIUS, SCREEN_MARGIN, usePalette } from "@/src/lib/theme/theme";

const GROUP_KINDS = ["letter", "tag"] as const;

export function BrowseScreen(): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<BrowseGroup["kind"]>("letter");
  const letters = usePackQuery(["browseLetters"], (pack) => listBrowseGroups(pack, "letter"));
  const tags = usePackQuery(["browseTags"], (pack) => listBrowseGroups(pack, "tag"));
  return (
    <Screen header={<StackHeader title={t("learn.browse.title")} />}>
      <View style={styles.control}>
        <SegmentedControl
          values={GROUP_KINDS}
          selectedValue={kind}
          getLabel={(value) => t(`browse.${value}`)}
          onSelect={setKind}
        />
      </View>
      {kind === "letter" && letters !== undefined && <LetterGrid letters={letters} />}
      {kind === "tag" && tags !== undefined && <TagList tags={tags} onShowLetters={() => setKind("letter")} />}
    </Screen>
  );
}

function LetterGrid({ letters }: { letters: BrowseGroup[] }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ScrollView contentContainerStyle={[styles.grid, styles.letterGrid]}>
      {letters.map((letter) => (
        <View key={letter.name} style={styles.letterCell}>
          <Touchable
            aria-label={`${letter.name}, ${t("common.wordCount", { count: letter.entryCount })}`}
            onPress={() => openGroup(letter)}
            style={[styles.letterTile, { backgroundColor: palette.surface }]}
          >
            <AppText variant="zazakiTitle" color="accent" maxFontSizeMultiplier={1.5}>
              {letter.name}
            </AppText>
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              {formatNumber(letter.entryCount)}
            </AppText>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

function TagList({ tags, onShowLetters }: { tags: BrowseGroup[]; onShowLetters: () => void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  if (tags.length === 0) {
    return (
      <EmptyState icon="tag-outline" title={t("browse.noTags.title")} message={t("browse.noTags.message")}>
        <Button variant="tonal" label={t("browse.noTags.action")} onPress={onShowLetters} />
      </EmptyState>
    );
  }
  return (
    <FlatList
      data={tags}
      keyExtractor={(tag) => tag.name}
      numColumns={2}
      contentContainerStyle={styles.grid}
      renderItem={({ item: tag }) => (
        <View style={styles.tagCell}>
          <Touchable onPress={() => openGroup(tag)} style={[styles.tagTile, { backgroundColor: palette.surface }]}>
            <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.4}>
              {tag.name}
            </AppText>
            <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.4}>
              {t("common.wordCount", { count: tag.entryCount })}
            </AppText>
          </Touchable>
        </View>
      )}
    />
  );
}

function openGroup({ kind, name }: BrowseGroup): void {
  router.push({ pathname: "/browse/words", params: { kind, name } });
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  grid: { paddingHorizontal: SCREEN_MARGIN - 4, paddingBottom: 12 },
  letterGrid: { flexDirection: "row", flexWrap: "wrap" },
  letterCell: { width: "20%", padding: 4 },
  letterTile: { alignItems: "center", paddingVertical: 12, borderRadius: RADIUS.card },
  tagCell: { width: "50%", padding: 4 },
  tagTile: { flexGrow: 1, gap: 2, padding: 16, paddingRight: 8, borderRadius: RADIUS.card },
});
