import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { usePalette } from "@/src/lib/theme/theme";
import { Icon, type IconName } from "./icon";
import { ListRow } from "./list-row";
import { Touchable } from "./touchable";

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon: IconName;
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A settings row that is one switch, so that the whole row is its touch target. */
export function SwitchRow({ icon, title, isOn, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const track = (
    <View style={[styles.track, { backgroundColor: isOn ? palette.accent : palette.surfaceMuted }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? palette.onAccent : palette.textMuted }, thumbPosition]}
      />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow leading={<Icon name={icon} />} title={title} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
