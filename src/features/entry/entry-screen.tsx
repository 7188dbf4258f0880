import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { getEntry } from "@/core/pack/entry-queries";
import { listSynonyms } from "@/core/search/list-synonyms";
import { RemovedEntryScreen } from "@/src/features/saved/removed-entry-screen";
import { StackHeader } from "@/src/lib/components/header";
import { Screen } from "@/src/lib/components/screen";
import { usePackQuery } from "@/src/lib/hooks/use-pack";
import { EntryPage } from "./entry-page";

export function EntryScreen(): ReactNode {
  const entryId = String(useLocalSearchParams().entryId);
  const details = usePackQuery(["entry", entryId], async (pack) => {
    const entry = await getEntry(pack, entryId);
    return entry === null ? null : { entry, synonyms: await listSynonyms(pack, entry) };
  });

  if (details === undefined) {
    return <Screen background="surface" header={<StackHeader />} />;
  }
  return details === null ? <RemovedEntryScreen entryId={entryId} /> : <EntryPage key={entryId} {...details} />;
}
