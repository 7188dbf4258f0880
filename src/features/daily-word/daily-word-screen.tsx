import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import type { LocalDate } from "@/core/dates/local-date";
import { EntryRow } from "@/src/features/entry/entry-row";
import { openEntry } from "@/src/features/entry/open-entry";
import { attachEntries, type WithEntry } from "@/src/features/saved/attach-entries";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { RowGroup } from "@/src/lib/components/card";
import { StackHeader } from "@/src/lib/components/header";
import { Screen } from "@/src/lib/components/screen";
import { SectionHeader } from "@/src/lib/components/section-header";
import { Separator } from "@/src/lib/components/separator";
import { usePagedQuery } from "@/src/lib/hooks/use-paged-query";
import { useToday } from "@/src/lib/hooks/use-today";
import { formatRelativeDate } from "@/src/lib/i18n/format";
import { useRuntime } from "@/src/lib/runtime";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import { DailyWordCard } from "./daily-word-card";
import { type DailyWord, listDailyWords } from "./daily-word-queries";
import { ReminderRows } from "./reminder-rows";
import { useDailyWord } from "./use-daily-word";

export function DailyWordScreen(): ReactNode {
  const { t } = useTranslation();
  const { userDatabase, packStore } = useRuntime();
  const today = useToday();
  const dailyWord = useDailyWord();
  const { items, loadNextPage } = usePagedQuery(["dailyWordArchive", today], async (page) =>
    attachEntries(packStore, await listDailyWords(userDatabase, page)),
  );
  const earlierWords = items?.filter((word) => word.date < today);

  const listHeader = (
    <View style={styles.listHeader}>
      <DailyWordCard onPress={({ entryId }) => openEntry(entryId)} />
      {dailyWord && (
        <Button variant="tonal" label={t("common.openEntry")} onPress={() => openEntry(dailyWord.entryId)} />
      )}
      <RowGroup>
        <ReminderRows />
      </RowGroup>
      <SectionHeader title={t("dailyWord.archive")} />
      {earlierWords?.length === 0 && <AppText color="textMuted">{t("dailyWord.emptyArchive")}</AppText>}
    </View>
  );
  return (
    <Screen header={<StackHeader title={t("dailyWord.title")} />}>
      <FlatList
        data={earlierWords}
        keyExtractor={(word) => word.date}
        renderItem={({ item }) => <ArchiveRow word={item} today={today} />}
        ListHeaderComponent={listHeader}
        ItemSeparatorComponent={Separator}
        onEndReached={loadNextPage}
      />
    </Screen>
  );
}

function ArchiveRow({ word, today }: { word: WithEntry<DailyWord>; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { date, entryId, headword, entry } = word;
  return (
    <EntryRow
      entry={
        entry ?? {
          id: entryId,
          headword,
          type: "unspecified",
          gender: "none",
          audioId: null,
          firstSense: t("notes.removed.entry"),
        }
      }
      badge={
        <AppText variant="secondary" color="textMuted">
          {formatRelativeDate(date, today)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
