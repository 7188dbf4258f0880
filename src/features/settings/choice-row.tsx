import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { Sheet } from "@/src/lib/components/sheet";
import { Touchable } from "@/src/lib/components/touchable";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected value and opens a sheet with the other `values`. */
export function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>): ReactNode {
  const { icon, title, values, selectedValue, getLabel, onSelect } = props;
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value): void {
    onSelect(value);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        leading={<Icon name={icon} />}
        title={title}
        value={getLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {values.map((value) => (
              <RadioOption
                key={value}
                label={getLabel(value)}
                isChecked={value === selectedValue}
                onPress={() => selectValue(value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

function RadioOption({
  label,
  isChecked,
  onPress,
}: {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.option, isChecked && { backgroundColor: palette.accentSurface }]}
    >
      <Icon name={isChecked ? "radiobox-marked" : "radiobox-blank"} color={isChecked ? "accent" : "textMuted"} />
      <AppText variant={isChecked ? "bodyStrong" : "body"}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.card,
  },
});
