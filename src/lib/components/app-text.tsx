import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorName } from "@/core/design/palette";
import { i18n } from "@/src/lib/i18n/i18n";
import { breakLigatures } from "@/src/lib/theme/break-ligatures";
import { usePalette } from "@/src/lib/theme/theme";
import { isZazakiVariant, TEXT_VARIANTS, type TextVariant } from "@/src/lib/theme/typography";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

export function AppText(props: AppTextProps): ReactNode {
  const { variant = "body", color = "text", align, style, children, ...textProps } = props;
  const palette = usePalette();
  const hasDotlessI = isZazakiVariant(variant) || i18n.language === "tr";
  // Selectable text stays as written, because a copy would carry the invisible character.
  const shouldBreakLigatures = hasDotlessI && !textProps.selectable;
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[TEXT_VARIANTS[variant], { color: palette[color], textAlign: align }, style]}
      {...textProps}
    >
      {shouldBreakLigatures && typeof children === "string" ? breakLigatures(children) : children}
    </Text>
  );
}
