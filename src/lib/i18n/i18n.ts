import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import english from "@/locales/en.json";
import turkish from "@/locales/tr.json";
import type { Settings } from "@/src/lib/data/settings";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof turkish };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { tr: { translation: turkish }, en: { translation: english satisfies typeof turkish } },
  lng: getDeviceLanguage(),
  initAsync: false,
  // Strings are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

export function applyLanguageSetting(setting: Settings["language"]): void {
  const language = setting === "system" ? getDeviceLanguage() : setting;
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
}

function getDeviceLanguage(): string {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === "tr" || code === "en") ?? "tr";
}
