import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDictionaryInput } from "@/src/lib/hooks/use-dictionary-input";
import { TOUCH_TARGET_SIZE, usePalette } from "@/src/lib/theme/theme";
import { AppTextInput } from "./app-text-input";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { SpecialLetterRow } from "./special-letter-row";

const MAX_QUERY_LENGTH = 200;

interface SearchPillProps extends PropsWithChildren {
  text: string;
  placeholder: string;
  language?: "zazaki" | "turkish";
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

/** The search field of a screen's `footer`, with special letters while it is focused. `children` end the pill. */
export function SearchPill({
  text,
  placeholder,
  language,
  autoFocus,
  onChangeText,
  onSubmit,
  children,
}: SearchPillProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { inputProps, isFocused, insertLetter } = useDictionaryInput(text, onChangeText);

  function clearText(): void {
    onChangeText("");
    inputProps.ref.current?.focus();
  }

  return (
    <View style={styles.dock}>
      <View
        style={[
          styles.pill,
          { backgroundColor: palette.surface, borderColor: isFocused ? palette.accent : palette.border },
        ]}
      >
        <Icon name="magnify" />
        <AppTextInput
          {...inputProps}
          role="searchbox"
          aria-label={placeholder}
          placeholder={placeholder}
          autoFocus={autoFocus}
          enterKeyHint="search"
          maxFontSizeMultiplier={1.5}
          maxLength={MAX_QUERY_LENGTH}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        {text !== "" && <IconButton icon="close" label={t("search.clear")} onPress={clearText} />}
        {children}
      </View>
      {isFocused && <SpecialLetterRow language={language} onInsert={insertLetter} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  pill: { flexDirection: "row", alignItems: "center", paddingLeft: 14, borderWidth: 1.5, borderRadius: 32 },
  input: { flex: 1, minHeight: TOUCH_TARGET_SIZE, paddingLeft: 10 },
});
