import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { RowGroup } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { SectionHeader } from "@/src/lib/components/section-header";
import { Touchable } from "@/src/lib/components/touchable";
import { useRuntime } from "@/src/lib/runtime";
import { attachEntries, type WithEntry } from "./attach-entries";
import { getLookupKey, listRecentLookups, type Lookup } from "./history-queries";
import { useRepeatLookup } from "./use-repeat-lookup";

const RECENT_LOOKUP_COUNT = 5;

export function RecentLookups({ emptyContent }: { emptyContent: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { userDatabase, packStore } = useRuntime();
  const { data: lookups } = useQuery({
    queryKey: ["history", "recent"],
    queryFn: async () => attachEntries(packStore, await listRecentLookups(userDatabase, RECENT_LOOKUP_COUNT)),
  });

  if (lookups === undefined) {
    return null;
  }
  if (lookups.length === 0) {
    return emptyContent;
  }
  return (
    <>
      <SectionHeader
        title={t("saved.history.recent")}
        action={{ label: t("saved.history.showAll"), onPress: openHistory }}
      />
      <RowGroup>
        {lookups.map((lookup) => (
          <RecentLookupRow key={getLookupKey(lookup)} lookup={lookup} />
        ))}
      </RowGroup>
    </>
  );
}

function RecentLookupRow({ lookup }: { lookup: WithEntry<Lookup> }): ReactNode {
  const { query, direction, entryId, entry } = lookup;
  const { t } = useTranslation();
  const repeatLookup = useRepeatLookup();
  const isQuery = entryId === null;
  return (
    <Touchable onPress={() => repeatLookup(lookup)} style={styles.row}>
      <Icon name={isQuery ? "magnify" : "history"} size={20} />
      <View style={styles.texts}>
        <AppText variant={direction === "zza_tr" ? "listHeadword" : "bodyLarge"} numberOfLines={1} style={styles.text}>
          {entry?.headword ?? query}
        </AppText>
        <AppText variant={entry === null ? "italic" : "body"} color="textMuted" numberOfLines={1} style={styles.text}>
          {entry?.firstSense ?? t(isQuery ? `saved.history.query.${direction}` : "notes.removed.entry")}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

function openHistory(): void {
  router.navigate({ pathname: "/saved", params: { list: "history" } });
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 16 },
  texts: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 12, paddingVertical: 8 },
  text: { flexShrink: 1 },
});
