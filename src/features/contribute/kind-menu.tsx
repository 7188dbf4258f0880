import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { RowGroup } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { IconTile } from "@/src/lib/components/icon-tile";
import { ListRow } from "@/src/lib/components/list-row";
import { Touchable } from "@/src/lib/components/touchable";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";
import { openContributionForm } from "./open-contribution-form";

const TILES = [
  { kind: "new_word", icon: "plus-box-outline" },
  { kind: "pronunciation", icon: "microphone-outline" },
  { kind: "missing", icon: "book-search-outline" },
  { kind: "correction", icon: "pencil-outline" },
] as const;
const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

/** Opens the form of each kind of contribution. */
export function KindMenu(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const flexBasis = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? "100%" : "40%";
  return (
    <View style={styles.menu}>
      <View style={styles.grid}>
        {TILES.map(({ kind, icon }) => (
          <Touchable
            key={kind}
            onPress={() => openContributionForm({ kind })}
            style={[styles.tile, { flexBasis, backgroundColor: palette.surface }]}
          >
            <IconTile icon={icon} />
            <AppText variant="bodyStrong">{t(`contribute.kind.${kind}`)}</AppText>
          </Touchable>
        ))}
      </View>
      <RowGroup>
        <ListRow
          hasChevron
          leading={<Icon name="message-text-outline" />}
          title={t("contribute.formTitle.contact")}
          onPress={() => openContributionForm({ kind: "contact" })}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { gap: 8 },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: { flexGrow: 1, gap: 8, padding: 16, paddingRight: 4, borderRadius: RADIUS.card },
});
