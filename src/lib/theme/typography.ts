import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_400Regular_Italic } from "@expo-google-fonts/ibm-plex-sans/400Regular_Italic";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import type { TextStyle } from "react-native";

/** Each file is its own family. Never set `fontWeight` or `fontStyle`: Android would use the system font. */
export const FONT_SOURCES = {
  PlexRegular: IBMPlexSans_400Regular,
  PlexItalic: IBMPlexSans_400Regular_Italic,
  PlexSemiBold: IBMPlexSans_600SemiBold,
  LiterataRegular: Literata_400Regular,
  LiterataSemiBold: Literata_600SemiBold,
};

function createTextStyle(fontFamily: keyof typeof FONT_SOURCES, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

/** Zazaki text is set in Literata, all other text in IBM Plex Sans. */
export const TEXT_VARIANTS = {
  headword: createTextStyle("LiterataSemiBold", 40, 52),
  zazakiTitle: createTextStyle("LiterataSemiBold", 24, 32),
  listHeadword: createTextStyle("LiterataSemiBold", 19, 26),
  zazakiStrong: createTextStyle("LiterataSemiBold", 16, 24),
  zazaki: createTextStyle("LiterataRegular", 18, 26),
  title: createTextStyle("PlexSemiBold", 24, 32),
  heading: createTextStyle("PlexSemiBold", 19, 26),
  bodyLarge: createTextStyle("PlexRegular", 19, 26),
  body: createTextStyle("PlexRegular", 16, 22),
  bodyStrong: createTextStyle("PlexSemiBold", 16, 22),
  secondary: createTextStyle("PlexRegular", 14, 20),
  italic: createTextStyle("PlexItalic", 14, 20),
  label: createTextStyle("PlexSemiBold", 14, 20),
  caption: createTextStyle("PlexRegular", 12, 16),
  captionStrong: createTextStyle("PlexSemiBold", 12, 16),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function isZazakiVariant(variant: TextVariant): boolean {
  return TEXT_VARIANTS[variant].fontFamily?.startsWith("Literata") === true;
}
