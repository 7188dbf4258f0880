import { type Language, usePageState } from "./page-context";

/** Returns `catalog`, and makes the compiler require the same keys and parameters in both languages. */
export function defineMessages<Messages>(catalog: { tr: Messages; en: NoInfer<Messages> }): Record<Language, Messages> {
  return catalog;
}

export function useLanguage(): Language {
  return usePageState().language;
}

export function useMessages<Messages>(catalog: Record<Language, Messages>): Messages {
  return catalog[useLanguage()];
}

export function formatNumber(value: number, language: Language): string {
  return value.toLocaleString(language);
}
