import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AudioPackRow } from "@/src/features/audio/audio-pack-row";
import { getStorageBytes, STORAGE_QUERY_KEY } from "@/src/features/install/get-storage-bytes";
import { UpdateCheckRow } from "@/src/features/install/update-check-row";
import { RowGroup } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { usePackInfo } from "@/src/lib/hooks/use-pack";
import { formatBytes } from "@/src/lib/i18n/format";
import { useRuntime } from "@/src/lib/runtime";

export function DictionarySettings(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const packInfo = usePackInfo();
  const { data: storageBytes } = useQuery({ queryKey: [STORAGE_QUERY_KEY], queryFn: () => getStorageBytes(runtime) });
  return (
    <RowGroup>
      {packInfo !== null && (
        <ListRow
          leading={<Icon name="book-open-variant" />}
          title={t("settings.contentVersion")}
          value={t("settings.contentSummary", { version: packInfo.version, count: packInfo.entryCount })}
        />
      )}
      <UpdateCheckRow />
      <AudioPackRow />
      <ListRow
        leading={<Icon name="harddisk" />}
        title={t("settings.storageUsed")}
        value={storageBytes === undefined ? undefined : formatBytes(storageBytes)}
      />
    </RowGroup>
  );
}
