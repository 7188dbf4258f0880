import { useInfiniteQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, type ListRenderItem } from "react-native";
import type { EntrySummary } from "@/core/lexicon/entry";
import { getBrowsePage } from "@/core/pack/browse-queries";
import { EntryRow } from "@/src/features/entry/entry-row";
import { NotFoundScreen } from "@/src/features/shell/not-found-screen";
import { StackHeader } from "@/src/lib/components/header";
import { Screen } from "@/src/lib/components/screen";
import { Separator } from "@/src/lib/components/separator";
import { readPack } from "@/src/lib/data/pack-store";
import { useRuntime } from "@/src/lib/runtime";

const renderEntry: ListRenderItem<EntrySummary> = ({ item }) => <EntryRow entry={item} />;

/** The entries of one letter or topic. */
export function WordListScreen(): ReactNode {
  const { t } = useTranslation();
  const { packStore } = useRuntime();
  const parameters = useLocalSearchParams();
  const group = { kind: parameters.kind === "tag" ? "tag" : "letter", name: String(parameters.name) } as const;
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ["browsePage", group],
    queryFn: ({ pageParam }) => readPack(packStore, (pack) => getBrowsePage(pack, group, pageParam)),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const entries = data?.pages.flatMap((page) => page.entries);

  if (entries?.length === 0) {
    return <NotFoundScreen />;
  }
  const title = group.kind === "tag" ? group.name : t("browse.letterTitle", { letter: group.name });
  return (
    <Screen header={<StackHeader title={title} />}>
      <FlatList
        data={entries}
        renderItem={renderEntry}
        initialNumToRender={14}
        ItemSeparatorComponent={Separator}
        onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
      />
    </Screen>
  );
}
