import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";
import { AppText } from "./app-text";
import { Touchable } from "./touchable";

const SPECIAL_LETTERS = {
  zazaki: ["ê", "î", "û", "ç", "ş", "ı", "ğ"],
  turkish: ["ç", "ğ", "ı", "ö", "ş", "ü", "â"],
};

interface SpecialLetterRowProps {
  language?: keyof typeof SPECIAL_LETTERS;
  onInsert: (letter: string) => void;
}

/** Keys for the letters that system keyboards lack. Use it with `useDictionaryInput`. */
export function SpecialLetterRow({ language = "zazaki", onInsert }: SpecialLetterRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {SPECIAL_LETTERS[language].map((letter) => (
        <Touchable
          key={letter}
          aria-label={t("common.insertLetter", { letter })}
          onPress={() => onInsert(letter)}
          style={[styles.key, { backgroundColor: palette.key }]}
        >
          <AppText variant="heading" maxFontSizeMultiplier={1.4}>
            {letter}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4 },
  key: { flex: 1, height: 44, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.chip },
});
