import { type ReactNode, type Ref, use } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { ColorSchemeContext, usePalette } from "@/src/lib/theme/theme";
import { TEXT_VARIANTS } from "@/src/lib/theme/typography";

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. Its parent draws the border and the focus indicator. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      keyboardAppearance={use(ColorSchemeContext)}
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.textMuted}
      cursorColor={palette.accent}
      style={[styles.input, inputProps.multiline && styles.multiline, { color: palette.text }, style]}
      {...inputProps}
    />
  );
}

// A line height displaces the text of a single-line input on iOS.
const { lineHeight, ...fontStyle } = TEXT_VARIANTS.body;

const styles = StyleSheet.create({
  input: {
    ...fontStyle,
    fontVariant: ["no-common-ligatures"],
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { lineHeight, textAlignVertical: "top" },
});
