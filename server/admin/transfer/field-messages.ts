import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { defineMessages } from "@/server/admin/localization";
import type { Language } from "@/server/admin/page-context";
import type { ExportLabels } from "@/server/import/export/format-lexicon-table";
import type { LexiconField } from "@/server/import/lexicon-fields";

/** Exports use these words, so each must be an import alias. */
export const FIELD_MESSAGES = defineMessages({
  tr: {
    yes: "evet",
    fields: {
      id: "Kimlik",
      revision: "Revizyon",
      headword: "Zazaca",
      type: "Tür",
      gender: "Cins",
      turkish: "Türkçe",
      variants: "Diğer yazımlar",
      tags: "Etiketler",
      example_zazaki: "Örnek cümle",
      example_turkish: "Örnek çevirisi",
      example_source: "Örnek kaynağı",
      source: "Kaynak",
      audio: "Ses",
      exclude_from_games: "Oyun dışı",
    } satisfies Record<LexiconField, string>,
  },
  en: {
    yes: "yes",
    fields: {
      id: "Id",
      revision: "Revision",
      headword: "Zazaki",
      type: "Type",
      gender: "Gender",
      turkish: "Turkish",
      variants: "Variants",
      tags: "Tags",
      example_zazaki: "Example",
      example_turkish: "Example translation",
      example_source: "Example source",
      source: "Source",
      audio: "Audio",
      exclude_from_games: "Exclude from games",
    },
  },
});

export function getExportLabels(language: Language): ExportLabels {
  const { wordTypes, genders } = COMMON_MESSAGES[language];
  return { ...FIELD_MESSAGES[language], wordTypes, genders };
}
