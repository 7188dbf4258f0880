import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { StackHeader } from "./header";
import type { IconName } from "./icon";
import { Screen } from "./screen";

/** Explains that the installed pack was published without `content`. */
export function MissingContentScreen({ content, icon }: { content: "calendar" | "guide"; icon: IconName }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t(`learn.${content}.title`)} />}>
      <EmptyState icon={icon} title={t(`missingContent.${content}`)} message={t("missingContent.message")}>
        <Button variant="tonal" label={t("common.openSettings")} onPress={() => router.push("/settings")} />
      </EmptyState>
    </Screen>
  );
}
