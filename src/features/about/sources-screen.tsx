import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { listSources } from "@/core/pack/entry-queries";
import { AppText } from "@/src/lib/components/app-text";
import { RowGroup } from "@/src/lib/components/card";
import { EmptyState } from "@/src/lib/components/empty-state";
import { StackHeader } from "@/src/lib/components/header";
import { IconTile } from "@/src/lib/components/icon-tile";
import { ListRow } from "@/src/lib/components/list-row";
import { Screen } from "@/src/lib/components/screen";
import { usePackInfo, usePackQuery } from "@/src/lib/hooks/use-pack";
import { formatDate } from "@/src/lib/i18n/format";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";

export function SourcesScreen(): ReactNode {
  const { t } = useTranslation();
  const sources = usePackQuery(["sources"], listSources);
  return (
    <Screen header={<StackHeader title={t("about.sources.title")} />}>
      {sources?.length === 0 ? (
        <EmptyState icon="bookshelf" title={t("about.sources.emptyTitle")} message={t("about.sources.emptyMessage")} />
      ) : (
        <FlatList
          data={sources}
          keyExtractor={(source) => source.name}
          ListHeaderComponent={PackSummary}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <RowGroup>
              <ListRow
                leading={<IconTile icon="bookshelf" />}
                title={item.name}
                subtitle={t("about.sources.entryCount", { count: item.entryCount })}
              />
            </RowGroup>
          )}
        />
      )}
    </Screen>
  );
}

function PackSummary(): ReactNode {
  const { t } = useTranslation();
  const packInfo = usePackInfo();
  return (
    packInfo !== null && (
      <AppText variant="secondary" color="textMuted">
        {t("about.sources.summary", { version: packInfo.version, date: formatDate(packInfo.publishedAt) })}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
