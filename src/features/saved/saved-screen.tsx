import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TabHeader } from "@/src/lib/components/header";
import { Screen } from "@/src/lib/components/screen";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import { FavoriteList } from "./favorite-list";
import { HistoryList } from "./history-list";
import { NoteList } from "./note-list";

const LIST_NAMES = ["favorites", "history", "notes"] as const;

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  const { list } = useLocalSearchParams();
  const linkedList = LIST_NAMES.find((name) => name === list);
  const [selectedList, setSelectedList] = useState(linkedList ?? "favorites");

  // The parameter is cleared after use, so that the same list can be requested again.
  useEffect(() => {
    if (linkedList !== undefined) {
      setSelectedList(linkedList);
      router.setParams({ list: undefined });
    }
  }, [linkedList]);

  return (
    <Screen header={<TabHeader title={t("tabs.saved")} />}>
      <View style={styles.selector}>
        <SegmentedControl
          values={LIST_NAMES}
          selectedValue={selectedList}
          getLabel={(name) => t(`saved.lists.${name}`)}
          onSelect={setSelectedList}
        />
      </View>
      {selectedList === "favorites" && <FavoriteList />}
      {selectedList === "history" && <HistoryList />}
      {selectedList === "notes" && <NoteList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
});
