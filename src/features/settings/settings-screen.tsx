import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteSubmissionsRow } from "@/src/features/contribute/delete-submissions-row";
import { ClearHistoryDialog } from "@/src/features/saved/clear-history-dialog";
import { RowGroup } from "@/src/lib/components/card";
import { StackHeader } from "@/src/lib/components/header";
import { Icon } from "@/src/lib/components/icon";
import { LinkRow } from "@/src/lib/components/link-row";
import { ListRow } from "@/src/lib/components/list-row";
import { ScrollScreen } from "@/src/lib/components/screen";
import { SectionHeader } from "@/src/lib/components/section-header";
import { DictionarySettings } from "./dictionary-settings";
import { PreferenceSettings } from "./preference-settings";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t("common.settings")} />}>
      <SectionHeader title={t("settings.sections.dictionary")} />
      <DictionarySettings />
      <SectionHeader title={t("settings.sections.preferences")} />
      <PreferenceSettings />
      <SectionHeader title={t("settings.sections.data")} />
      <RowGroup>
        <LinkRow icon="tray-arrow-up" title={t("backup.title")} href="/backup" />
        <ClearHistoryRow />
        <DeleteSubmissionsRow />
      </RowGroup>
      <SectionHeader title={t("settings.sections.app")} />
      <RowGroup>
        <LinkRow icon="message-text-outline" title={t("contribute.formTitle.contact")} href="/contribution/contact" />
        <LinkRow icon="information-outline" title={t("about.title")} href="/about" />
      </RowGroup>
    </ScrollScreen>
  );
}

function ClearHistoryRow(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        leading={<Icon name="history" />}
        title={t("saved.history.clear")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <ClearHistoryDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
