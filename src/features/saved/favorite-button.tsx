import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/src/lib/components/icon-button";
import { useUserDataMutation } from "@/src/lib/hooks/use-user-data-mutation";
import { useRuntime } from "@/src/lib/runtime";
import { TOUCH_TARGET_SIZE } from "@/src/lib/theme/theme";
import { addFavorites, checkFavorite, deleteFavorite } from "./favorite-queries";

export function FavoriteButton({ entry }: { entry: { id: string; headword: string } }): ReactNode {
  const { id: entryId, headword } = entry;
  const { t } = useTranslation();
  const { userDatabase } = useRuntime();
  const { data: isFavorite } = useQuery({
    queryKey: ["favorites", "entry", entryId],
    queryFn: () => checkFavorite(userDatabase, entryId),
  });
  const toggleFavorite = useUserDataMutation(["favorites"], (database) =>
    isFavorite
      ? deleteFavorite(database, entryId)
      : addFavorites(database, [{ entryId, headword, addedAt: new Date().toISOString() }]),
  );

  if (isFavorite === undefined) {
    return <View style={styles.spacer} />;
  }
  return isFavorite ? (
    <IconButton icon="star" color="accent" label={t("saved.favorites.remove")} onPress={toggleFavorite} />
  ) : (
    <IconButton icon="star-outline" label={t("saved.favorites.add")} onPress={toggleFavorite} />
  );
}

const styles = StyleSheet.create({
  spacer: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});
