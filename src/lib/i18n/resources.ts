import lead_tr from "@/locales/parts/lead.tr.json";
import lead_en from "@/locales/parts/lead.en.json";
import downloads_tr from "@/locales/parts/downloads.tr.json";
import downloads_en from "@/locales/parts/downloads.en.json";
import saved_tr from "@/locales/parts/saved.tr.json";
import saved_en from "@/locales/parts/saved.en.json";
import games_tr from "@/locales/parts/games.tr.json";
import games_en from "@/locales/parts/games.en.json";
import daily_tr from "@/locales/parts/daily.tr.json";
import daily_en from "@/locales/parts/daily.en.json";
import guide_tr from "@/locales/parts/guide.tr.json";
import guide_en from "@/locales/parts/guide.en.json";
import contribute_tr from "@/locales/parts/contribute.tr.json";
import contribute_en from "@/locales/parts/contribute.en.json";
export const turkish = {
  ...lead_tr,
  ...downloads_tr,
  ...saved_tr,
  ...games_tr,
  ...daily_tr,
  ...guide_tr,
  ...contribute_tr,
};
export const english: typeof turkish = {
  ...lead_en,
  ...downloads_en,
  ...saved_en,
  ...games_en,
  ...daily_en,
  ...guide_en,
  ...contribute_en,
};
