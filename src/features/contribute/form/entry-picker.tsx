import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard, StyleSheet, View } from "react-native";
import type { SearchDirection } from "@/core/search/search-types";
import { EntryRow } from "@/src/features/entry/entry-row";
import { SearchDock } from "@/src/features/search/search-dock";
import { OPPOSITE_DIRECTIONS, type SearchOutcome } from "@/src/features/search/run-search";
import { useSearch } from "@/src/features/search/use-search";
import { Button } from "@/src/lib/components/button";
import { Chip } from "@/src/lib/components/chip";
import { EmptyState } from "@/src/lib/components/empty-state";
import { StackHeader } from "@/src/lib/components/header";
import { Screen } from "@/src/lib/components/screen";
import { SectionHeader } from "@/src/lib/components/section-header";
import { Separator } from "@/src/lib/components/separator";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";

interface EntryPickerProps {
  kind: "correction" | "pronunciation";
}

/** The first step of a form that was opened without an entry. Choosing one sets the route's `entryId`. */
export function EntryPicker({ kind }: EntryPickerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [direction, setDirection] = useState<SearchDirection>("zza_tr");
  const outcome = useSearch(text, direction);

  function switchDirection(): void {
    setDirection(OPPOSITE_DIRECTIONS[direction]);
  }

  const searchDock = (
    <SearchDock
      text={text}
      direction={direction}
      onChangeText={setText}
      onSubmit={() => Keyboard.dismiss()}
      onSwitchDirection={switchDirection}
    />
  );
  return (
    <Screen header={<StackHeader title={t(`contribute.formTitle.${kind}`)} />} footer={searchDock}>
      {outcome === null ? (
        <EmptyState
          icon={kind === "pronunciation" ? "microphone-outline" : "pencil-outline"}
          title={t(`contribute.picker.title.${kind}`)}
          message={t("contribute.picker.message")}
        />
      ) : (
        <PickerResults key={outcome.query} kind={kind} outcome={outcome} onSwitchDirection={switchDirection} />
      )}
    </Screen>
  );
}

interface PickerResultsProps extends EntryPickerProps {
  outcome: SearchOutcome;
  onSwitchDirection: () => void;
}

function PickerResults({ kind, outcome, onSwitchDirection }: PickerResultsProps): ReactNode {
  const { t } = useTranslation();
  const { results, direction, oppositeResultCount } = outcome;
  const switchLabel = t(`search.switchTo.${OPPOSITE_DIRECTIONS[direction]}`, { count: oppositeResultCount });
  const switchButton = oppositeResultCount > 0 && (
    <Button variant="tonal" icon="swap-horizontal" label={switchLabel} onPress={onSwitchDirection} />
  );
  if (results.length === 0) {
    return (
      <EmptyState icon="magnify" title={t("search.noMatch")} message={t("contribute.picker.noMatch")}>
        {switchButton}
        <Button
          variant="tonal"
          label={t("contribute.formTitle.new_word")}
          onPress={() => router.replace("/contribution/new_word")}
        />
      </EmptyState>
    );
  }
  return (
    <FlatList
      data={results}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={styles.listHeader}>
          {switchButton}
          <SectionHeader title={t(`contribute.picker.title.${kind}`)} />
        </View>
      }
      ItemSeparatorComponent={Separator}
      renderItem={({ item }) => (
        <EntryRow
          entry={item}
          badge={
            kind === "pronunciation" &&
            item.audioId === null && <Chip tone="neutral" label={t("contribute.picker.needsRecording")} />
          }
          onPress={() => router.setParams({ entryId: item.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
