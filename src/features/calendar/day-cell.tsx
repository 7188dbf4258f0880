import compact from "lodash/compact";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Occurrence } from "@/core/calendar/calendar-queries";
import { type LocalDate, parseLocalDate } from "@/core/dates/local-date";
import { AppText } from "@/src/lib/components/app-text";
import { Touchable } from "@/src/lib/components/touchable";
import { formatDate } from "@/src/lib/i18n/format";
import { RADIUS, TONES, TOUCH_TARGET_SIZE, usePalette } from "@/src/lib/theme/theme";

const SELECTED_COLORS = { foreground: "onAccent", background: "accent" } as const;
const PLAIN_COLORS = { foreground: "text", background: "surface" } as const;

interface DayCellProps {
  date: LocalDate;
  occurrences: Occurrence[];
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

/** A diamond marks a special day, an outline today, and a fill the selection. */
export function DayCell({ date, occurrences, isToday, isSelected, onSelect }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isSpecial = occurrences.length > 0;
  const unselectedColors = isSpecial ? TONES.accent : PLAIN_COLORS;
  const { foreground, background } = isSelected ? SELECTED_COLORS : unselectedColors;
  const labelParts = [
    formatDate(date, "d MMMM EEEE"),
    isToday && t("common.today"),
    ...occurrences.map((occurrence) => occurrence.zazakiName ?? occurrence.turkishName),
  ];

  return (
    <Touchable
      aria-label={compact(labelParts).join(", ")}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.tile,
          { backgroundColor: palette[background], borderColor: palette[isToday ? "accent" : background] },
        ]}
      >
        <AppText
          variant={isSpecial || isSelected || isToday ? "bodyStrong" : "body"}
          color={foreground}
          maxFontSizeMultiplier={1.4}
        >
          {parseLocalDate(date).getDate()}
        </AppText>
        {isSpecial && (
          <Svg width={8} height={8} style={styles.diamond}>
            <Path d="M4 0 8 4 4 8 0 4z" fill={palette[foreground]} />
          </Svg>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { height: TOUCH_TARGET_SIZE + 2, padding: 2, borderRadius: RADIUS.card },
  tile: { flex: 1, alignItems: "center", justifyContent: "center", borderWidth: 1.5, borderRadius: RADIUS.card },
  diamond: { position: "absolute", bottom: 2 },
});
