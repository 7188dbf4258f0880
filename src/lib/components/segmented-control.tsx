import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, TOUCH_TARGET_SIZE, usePalette } from "@/src/lib/theme/theme";
import { AppText } from "./app-text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
  const { values, selectedValue, getLabel, onSelect } = props;
  const palette = usePalette();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: palette.surfaceMuted }]}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: palette.key }]}>
              <AppText
                variant={isSelected ? "label" : "secondary"}
                color={isSelected ? "text" : "textMuted"}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {getLabel(value)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADIUS.card },
  segment: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: 4, borderRadius: RADIUS.card },
  thumb: { flexGrow: 1, justifyContent: "center", borderRadius: RADIUS.chip },
});
