import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/core/design/palette";
import { TOUCH_TARGET_SIZE } from "@/src/lib/theme/theme";
import type { Action } from "./button";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ icon, label, color, onPress }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
