import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import type { ReactNode } from "react";
import type { ColorName } from "@/core/design/palette";
import { usePalette } from "@/src/lib/theme/theme";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control that contains it carries the accessible name. */
export function Icon({ name, color = "textMuted", size = 24 }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
