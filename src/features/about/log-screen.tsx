import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { EmptyState } from "@/src/lib/components/empty-state";
import { StackHeader } from "@/src/lib/components/header";
import { FooterBar, Screen, ScrollScreen } from "@/src/lib/components/screen";
import { useCopyText } from "@/src/lib/hooks/use-copy-text";
import { readLogLines } from "@/src/lib/log";

export function LogScreen(): ReactNode {
  const { t } = useTranslation();
  // The newest line comes first, so that it survives being pasted into a message with a length limit.
  const { data: lines } = useQuery({ queryKey: ["log"], queryFn: async () => (await readLogLines()).reverse() });
  const copyText = useCopyText();
  const header = <StackHeader title={t("about.log.title")} />;

  if (lines === undefined) {
    return <Screen header={header} />;
  }
  if (lines.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon="check" title={t("about.log.emptyTitle")} message={t("about.log.emptyMessage")} />
      </Screen>
    );
  }
  const footer = (
    <FooterBar>
      <Button icon="content-copy" label={t("error.copyLog")} onPress={() => copyText(lines.join("\n"))} />
    </FooterBar>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <AppText variant="secondary" color="textMuted">
        {t("about.log.summary")}
      </AppText>
      <Card>
        <AppText selectable variant="secondary">
          {lines.join("\n\n")}
        </AppText>
      </Card>
    </ScrollScreen>
  );
}
