import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNextSpecialDayText } from "@/src/features/calendar/use-next-special-day-text";
import { DailyWordCard } from "@/src/features/daily-word/daily-word-card";
import { RowGroup } from "@/src/lib/components/card";
import { TabHeader } from "@/src/lib/components/header";
import { IconTile } from "@/src/lib/components/icon-tile";
import { ListRow } from "@/src/lib/components/list-row";
import { ScrollScreen } from "@/src/lib/components/screen";

const DESTINATIONS = [
  { name: "reader", icon: "text-search" },
  { name: "calendar", icon: "calendar-month" },
  { name: "guide", icon: "spellcheck" },
  { name: "browse", icon: "sort-alphabetical-ascending" },
] as const;

export function LearnScreen(): ReactNode {
  const { t } = useTranslation();
  const nextSpecialDayText = useNextSpecialDayText();
  return (
    <ScrollScreen header={<TabHeader title={t("tabs.learn")} />}>
      <DailyWordCard />
      <RowGroup>
        {DESTINATIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            hasChevron
            leading={<IconTile icon={icon} />}
            title={t(`learn.${name}.title`)}
            titleVariant="bodyStrong"
            subtitle={(name === "calendar" ? nextSpecialDayText : undefined) ?? t(`learn.${name}.subtitle`)}
            onPress={() => router.push(`/${name}`)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
