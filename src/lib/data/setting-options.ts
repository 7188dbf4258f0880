export const THEME_SETTINGS = ["system", "light", "dark"] as const;
export const LANGUAGE_SETTINGS = ["system", "tr", "en"] as const;
