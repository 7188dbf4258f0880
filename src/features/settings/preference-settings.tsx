import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ReminderRows } from "@/src/features/daily-word/reminder-rows";
import { RowGroup } from "@/src/lib/components/card";
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from "@/src/lib/data/setting-options";
import { useSetting } from "@/src/lib/hooks/use-setting";
import { ChoiceRow } from "./choice-row";

export function PreferenceSettings(): ReactNode {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting("theme");
  const [language, setLanguage] = useSetting("language");
  return (
    <RowGroup>
      <ReminderRows />
      <ChoiceRow
        icon="theme-light-dark"
        title={t("settings.theme.title")}
        values={THEME_SETTINGS}
        selectedValue={theme}
        getLabel={(value) => t(`settings.theme.${value}`)}
        onSelect={setTheme}
      />
      <ChoiceRow
        icon="translate"
        title={t("settings.language.title")}
        values={LANGUAGE_SETTINGS}
        selectedValue={language}
        getLabel={(value) => t(`settings.language.${value}`)}
        onSelect={setLanguage}
      />
    </RowGroup>
  );
}
