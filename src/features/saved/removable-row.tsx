import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityProps, StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { EntryRow } from "@/src/features/entry/entry-row";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { SCREEN_MARGIN, usePalette } from "@/src/lib/theme/theme";
import type { WithEntry } from "./attach-entries";
import type { Lookup } from "./history-queries";
import { useRepeatLookup } from "./use-repeat-lookup";

interface RemovableRowProps {
  lookup: WithEntry<Lookup>;
  onRemove: () => void;
}

/** A row that reveals a Remove button on a swipe. Screen readers get the same action on the row itself. */
export function RemovableRow({ lookup, onRemove }: RemovableRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const accessibilityProps = {
    accessibilityActions: [{ name: "remove", label: t("common.remove") }],
    onAccessibilityAction: () => onRemove(),
  };
  const removeButton = (
    <Touchable
      aria-label={t("saved.removeItem", { name: lookup.entry?.headword ?? lookup.query })}
      onPress={() => onRemove()}
      style={[styles.removeButton, { backgroundColor: palette.error }]}
    >
      <Icon name="trash-can-outline" color="surface" />
      <AppText variant="secondary" color="surface">
        {t("common.remove")}
      </AppText>
    </Touchable>
  );
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={() => removeButton}
      childrenContainerStyle={{ backgroundColor: palette.surface }}
    >
      {lookup.entry === null ? (
        <TextRow lookup={lookup} {...accessibilityProps} />
      ) : (
        <EntryRow entry={lookup.entry} {...accessibilityProps} />
      )}
    </Swipeable>
  );
}

/** The row of a submitted query, or of an entry that the installed pack lacks. */
function TextRow({ lookup, ...accessibilityProps }: AccessibilityProps & { lookup: Lookup }): ReactNode {
  const { query, direction, entryId } = lookup;
  const { t } = useTranslation();
  const repeatLookup = useRepeatLookup();
  const isQuery = entryId === null;
  const color = isQuery ? "textMuted" : "warning";
  return (
    <Touchable onPress={() => repeatLookup(lookup)} style={styles.textRow} {...accessibilityProps}>
      <View style={styles.texts}>
        <AppText variant={direction === "zza_tr" ? "listHeadword" : "bodyLarge"} numberOfLines={3}>
          {query}
        </AppText>
        <AppText color={color}>{isQuery ? t(`saved.history.query.${direction}`) : t("notes.removed.entry")}</AppText>
      </View>
      <Icon name={isQuery ? "magnify" : "book-remove-outline"} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  removeButton: { minWidth: 96, alignItems: "center", justifyContent: "center", paddingHorizontal: 12 },
  textRow: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  texts: { flex: 1 },
});
