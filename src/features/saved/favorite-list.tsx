import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toLocalDate } from "@/core/dates/local-date";
import { usePagedQuery } from "@/src/lib/hooks/use-paged-query";
import { useToday } from "@/src/lib/hooks/use-today";
import { useUndoableRemoval } from "@/src/lib/hooks/use-undoable-removal";
import { useRuntime } from "@/src/lib/runtime";
import { attachEntries, type WithEntry } from "./attach-entries";
import { EmptyList } from "./empty-list";
import { addFavorites, deleteFavorite, type Favorite, listFavorites } from "./favorite-queries";
import { GroupedList } from "./grouped-list";
import { RemovableRow } from "./removable-row";

export function FavoriteList(): ReactNode {
  const { t } = useTranslation();
  const { userDatabase, packStore } = useRuntime();
  const today = useToday();
  const { items: favorites, loadNextPage } = usePagedQuery(["favorites", "list"], async (page) =>
    attachEntries(packStore, await listFavorites(userDatabase, page)),
  );
  const removeFavorite = useUndoableRemoval<WithEntry<Favorite>>({
    queryKey: ["favorites"],
    removeItem: (database, favorite) => deleteFavorite(database, favorite.entryId),
    restoreItem: (database, favorite) => addFavorites(database, [favorite]),
    getMessage: ({ entry, headword }) => t("saved.itemRemoved", { name: entry?.headword ?? headword }),
  });

  if (favorites?.length === 0) {
    return (
      <EmptyList
        icon="star-outline"
        title={t("saved.favorites.emptyTitle")}
        message={t("saved.favorites.emptyMessage")}
      />
    );
  }
  return (
    <GroupedList
      items={favorites ?? []}
      getKey={(favorite) => favorite.entryId}
      getGroupTitle={({ addedAt }) =>
        t(toLocalDate(new Date(addedAt)) < today ? "saved.favorites.earlier" : "common.today")
      }
      renderRow={(favorite) => (
        <RemovableRow
          lookup={{ ...favorite, query: favorite.headword, direction: "zza_tr" }}
          onRemove={() => removeFavorite(favorite)}
        />
      )}
      onEndReached={loadNextPage}
    />
  );
}
