import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";

/** The empty state of a list on the Saved tab. Its action opens Search. */
export function EmptyList(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState {...props}>
      <Button
        variant="tonal"
        label={t("common.searchWord")}
        onPress={() => router.navigate("/")}
        style={styles.button}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "center", maxWidth: "100%" },
});
