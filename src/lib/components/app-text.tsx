import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorName } from "@/core/design/palette";
import { usePalette } from "@/src/lib/theme/theme";
import { TEXT_VARIANTS, type TextVariant } from "@/src/lib/theme/typography";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

export function AppText({ variant = "body", color = "text", align, style, ...textProps }: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[TEXT_VARIANTS[variant], { color: palette[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
