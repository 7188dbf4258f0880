import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/src/lib/components/banner";
import type { DailyWord } from "./daily-word-queries";
import { useDailyWord } from "./use-daily-word";
import { WordCard } from "./word-card";

/** Today's word. By default a press opens the word of the day screen. */
export function DailyWordCard({
  onPress = openDailyWordScreen,
}: {
  onPress?: (dailyWord: DailyWord) => void;
}): ReactNode {
  const { t } = useTranslation();
  const dailyWord = useDailyWord();
  return dailyWord === null ? (
    <Banner icon="weather-sunset-up" message={t("dailyWord.unavailable")} />
  ) : (
    <WordCard dailyWord={dailyWord} onPress={onPress} />
  );
}

function openDailyWordScreen(): void {
  router.push("/daily-word");
}
