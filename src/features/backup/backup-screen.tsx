import { useMutation } from "@tanstack/react-query";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { StackHeader } from "@/src/lib/components/header";
import type { IconName } from "@/src/lib/components/icon";
import { IconTile } from "@/src/lib/components/icon-tile";
import { ScrollScreen } from "@/src/lib/components/screen";
import { useRuntime } from "@/src/lib/runtime";
import { restorePickedBackup } from "./restore-backup";
import { RestoreReport } from "./restore-report";
import { shareBackup } from "./share-backup";

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const backup = useMutation({ mutationFn: () => shareBackup(runtime, new Date()) });
  const restore = useMutation({ mutationFn: () => restorePickedBackup(runtime) });
  return (
    <ScrollScreen header={<StackHeader title={t("backup.title")} />}>
      <TitledCard icon="tray-arrow-up" title={t("backup.create.title")}>
        <AppText color="textMuted">{t("backup.create.message")}</AppText>
        <Button label={t("backup.create.action")} isBusy={backup.isPending} onPress={backup.mutate} />
      </TitledCard>
      <TitledCard icon="tray-arrow-down" title={t("backup.restore.title")}>
        {restore.data === undefined || restore.data.status === "cancelled" ? (
          <AppText color="textMuted">{t("backup.restore.message")}</AppText>
        ) : (
          <RestoreReport outcome={restore.data} />
        )}
        <Button
          variant="tonal"
          label={t("backup.restore.action")}
          isBusy={restore.isPending}
          onPress={restore.mutate}
        />
      </TitledCard>
      <AppText variant="secondary" color="textMuted">
        {t("backup.footnote")}
      </AppText>
    </ScrollScreen>
  );
}

function TitledCard({ icon, title, children }: PropsWithChildren<{ icon: IconName; title: string }>): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.titleLine}>
        <IconTile icon={icon} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flex: 1 },
});
