import type { QueryKey } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { UserDatabase } from "@/src/lib/data/user-database";
import { showSnackbar } from "@/src/lib/snackbar-store";
import { useUserDataMutation } from "./use-user-data-mutation";

interface RemovalOptions<Item> {
  queryKey: QueryKey;
  removeItem: (database: UserDatabase, item: Item) => Promise<unknown>;
  restoreItem: (database: UserDatabase, item: Item) => Promise<unknown>;
  getMessage: (item: Item) => string;
}

/** Returns a function that removes an item from the user database and offers to undo that in a snackbar. */
export function useUndoableRemoval<Item>(options: RemovalOptions<Item>): (item: Item) => void {
  const { queryKey, removeItem, restoreItem, getMessage } = options;
  const { t } = useTranslation();
  const undoRemoval = useUserDataMutation(queryKey, restoreItem);
  return useUserDataMutation(queryKey, async (database, item: Item) => {
    await removeItem(database, item);
    showSnackbar({ message: getMessage(item), action: { label: t("common.undo"), onPress: () => undoRemoval(item) } });
  });
}
