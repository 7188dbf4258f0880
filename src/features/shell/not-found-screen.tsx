import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { StackHeader } from "@/src/lib/components/header";
import { Screen } from "@/src/lib/components/screen";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader />}>
      <EmptyState icon="link-variant-off" title={t("notFound.title")} message={t("notFound.message")}>
        <Button label={t("common.searchWord")} onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
