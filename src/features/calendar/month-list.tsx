import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Occurrence } from "@/core/calendar/calendar-queries";
import type { DateRange } from "@/core/calendar/date-range";
import type { LocalDate } from "@/core/dates/local-date";
import { AppText } from "@/src/lib/components/app-text";
import { RowGroup } from "@/src/lib/components/card";
import { ListRow } from "@/src/lib/components/list-row";
import { SectionHeader } from "@/src/lib/components/section-header";
import { formatDate } from "@/src/lib/i18n/format";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";
import { formatOccurrenceSubtitle } from "./format-occurrence";

interface MonthListProps {
  month: DateRange;
  occurrences: Occurrence[];
  /** The first occurrence after `month`. */
  nextOccurrence: Occurrence | undefined;
  onSelectDate: (date: LocalDate) => void;
}

export function MonthList({ month, occurrences, nextOccurrence, onSelectDate }: MonthListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("calendar.thisMonth")} />
      <RowGroup>
        {occurrences.length === 0 && <ListRow title={t("calendar.emptyMonth")} titleColor="textMuted" />}
        {occurrences.map((occurrence) => (
          <OccurrenceRow
            key={occurrence.id + occurrence.startDate}
            occurrence={occurrence}
            date={occurrence.startDate < month.startDate ? month.startDate : occurrence.startDate}
            onSelectDate={onSelectDate}
          />
        ))}
      </RowGroup>
      {nextOccurrence !== undefined && (
        <>
          <SectionHeader title={t("calendar.later")} detail={formatDate(nextOccurrence.startDate, "MMMM yyyy")} />
          <RowGroup>
            <OccurrenceRow occurrence={nextOccurrence} date={nextOccurrence.startDate} onSelectDate={onSelectDate} />
          </RowGroup>
        </>
      )}
    </>
  );
}

interface OccurrenceRowProps extends Pick<MonthListProps, "onSelectDate"> {
  occurrence: Occurrence;
  date: LocalDate;
}

function OccurrenceRow({ occurrence, date, onSelectDate }: OccurrenceRowProps): ReactNode {
  const dayTile = (
    <View style={[styles.dayTile, { backgroundColor: usePalette().accentSurface }]}>
      <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.4}>
        {formatDate(date, "d")}
      </AppText>
    </View>
  );
  return (
    <ListRow
      leading={dayTile}
      title={occurrence.zazakiName ?? occurrence.turkishName}
      titleVariant={occurrence.zazakiName === null ? "heading" : "listHeadword"}
      subtitle={formatOccurrenceSubtitle(occurrence)}
      onPress={() => onSelectDate(date)}
    />
  );
}

const styles = StyleSheet.create({
  dayTile: { width: 40, height: 40, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.card },
});
