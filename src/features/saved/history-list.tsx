import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { usePagedQuery } from "@/src/lib/hooks/use-paged-query";
import { useToday } from "@/src/lib/hooks/use-today";
import { useUndoableRemoval } from "@/src/lib/hooks/use-undoable-removal";
import { formatRelativeDate } from "@/src/lib/i18n/format";
import { useRuntime } from "@/src/lib/runtime";
import { attachEntries, type WithEntry } from "./attach-entries";
import { ClearHistoryDialog } from "./clear-history-dialog";
import { EmptyList } from "./empty-list";
import { GroupedList } from "./grouped-list";
import {
  deleteHistoryItem,
  getLookupKey,
  type HistoryItem,
  listHistoryItems,
  mergeHistoryItems,
} from "./history-queries";
import { RemovableRow } from "./removable-row";

export function HistoryList(): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const { userDatabase, packStore } = useRuntime();
  const today = useToday();
  const { items, loadNextPage } = usePagedQuery(["history", "list"], async (page) =>
    attachEntries(packStore, await listHistoryItems(userDatabase, page)),
  );
  const removeItem = useUndoableRemoval<WithEntry<HistoryItem>>({
    queryKey: ["history"],
    removeItem: deleteHistoryItem,
    restoreItem: (database, item) => mergeHistoryItems(database, [item]),
    getMessage: ({ entry, query }) => t("saved.itemRemoved", { name: entry?.headword ?? query }),
  });

  if (items?.length === 0) {
    return <EmptyList icon="history" title={t("saved.history.emptyTitle")} message={t("saved.history.emptyMessage")} />;
  }
  return (
    <>
      <GroupedList
        items={items ?? []}
        getKey={(item) => `${item.date}:${getLookupKey(item)}`}
        getGroupTitle={(item) => formatRelativeDate(item.date, today)}
        renderRow={(item) => <RemovableRow lookup={item} onRemove={() => removeItem(item)} />}
        action={{ label: t("saved.history.clear"), onPress: () => setIsConfirmingClear(true) }}
        onEndReached={loadNextPage}
      />
      {isConfirmingClear && <ClearHistoryDialog onClose={() => setIsConfirmingClear(false)} />}
    </>
  );
}
