import compact from "lodash/compact";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Calendar, Occurrence } from "@/core/calendar/calendar-queries";
import { formatZazakiDate } from "@/core/calendar/zazaki-date";
import type { LocalDate } from "@/core/dates/local-date";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { Separator } from "@/src/lib/components/separator";
import { formatDate } from "@/src/lib/i18n/format";
import { formatOccurrenceSubtitle } from "./format-occurrence";

interface DayPanelProps {
  calendar: Calendar;
  date: LocalDate;
  occurrences: Occurrence[];
}

export function DayPanel({ calendar, date, occurrences }: DayPanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card aria-live="polite" style={styles.panel}>
      <View style={styles.dates}>
        <AppText variant="zazakiStrong" color="accent">
          {formatZazakiDate(date, calendar)}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {formatDate(date, t("format.dateWithWeekday"))}
        </AppText>
      </View>
      {occurrences.length === 0 && <AppText color="textMuted">{t("calendar.emptyDay")}</AppText>}
      {occurrences.map((occurrence, index) => (
        <Fragment key={occurrence.id + occurrence.startDate}>
          {index > 0 && <Separator />}
          <SpecialDayDetails occurrence={occurrence} />
        </Fragment>
      ))}
    </Card>
  );
}

function SpecialDayDetails({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { zazakiName, turkishName, description, ruleKind, isApproximate } = occurrence;
  const { t } = useTranslation();
  const subtitle = formatOccurrenceSubtitle(occurrence);
  const dateNotes = compact([
    ruleKind === "hijri" && t("calendar.hijriNote"),
    isApproximate && t("calendar.approximateNote"),
  ]);
  return (
    <View style={styles.details}>
      <View>
        <AppText role="heading" selectable variant={zazakiName === null ? "title" : "zazakiTitle"}>
          {zazakiName ?? turkishName}
        </AppText>
        {subtitle !== undefined && <AppText variant="label">{subtitle}</AppText>}
      </View>
      <AppText selectable color="textMuted">
        {description}
      </AppText>
      {dateNotes.length > 0 && (
        <View style={styles.note}>
          <Icon name="information-outline" size={18} />
          <AppText variant="italic" color="textMuted" style={styles.noteText}>
            {dateNotes.join(" ")}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8 },
  dates: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  details: { gap: 8, paddingBottom: 4 },
  note: { flexDirection: "row", gap: 6 },
  noteText: { flex: 1 },
});
