import { createAliasLookup } from "./alias-lookup";

const HEADER_ALIASES = {
  id: ["kimlik"],
  revision: ["revizyon"],
  headword: ["zazaki", "zazaca", "kirmancki", "kırmancca", "madde", "madde başı", "sözcük", "kelime", "word", "çekuye"],
  type: ["tür", "türü", "sözcük türü", "kelime türü", "word type", "part of speech", "pos"],
  gender: ["cins", "cinsi", "cinsiyet"],
  turkish: ["türkçe", "türkçesi", "tirkî", "anlam", "anlamı", "karşılık", "türkçe karşılığı", "meaning", "translation"],
  variants: ["variant", "varyant", "varyantlar", "değişke", "değişkeler", "diğer yazımlar"],
  tags: ["tag", "etiket", "etiketler", "konu"],
  example_zazaki: ["example", "örnek", "örnek cümle", "zazaca örnek", "örnek zazaca"],
  example_turkish: ["example translation", "örnek çevirisi", "türkçe örnek", "örnek türkçe"],
  example_source: ["örnek kaynağı"],
  source: ["sources", "kaynak", "kaynaklar"],
  audio: ["ses", "ses dosyası", "ses kaydı"],
  exclude_from_games: ["oyun dışı", "oyunlarda kullanma"],
};

/** A column of the lexicon file format. */
export type LexiconField = keyof typeof HEADER_ALIASES;

export const LEXICON_FIELDS = Object.keys(HEADER_ALIASES) as LexiconField[];
export const REQUIRED_FIELDS: LexiconField[] = ["headword", "turkish"];

export const findFieldByHeader = createAliasLookup(HEADER_ALIASES);
