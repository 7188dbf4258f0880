import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactNode, use } from "react";
import { ColorSchemeContext } from "@/src/lib/theme/theme";
import type { TimePickerProps } from "../reminder-services";

export function PhoneTimePicker({ value, onChange, onDismiss }: TimePickerProps): ReactNode {
  return (
    <DateTimePicker
      is24Hour
      mode="time"
      display="spinner"
      themeVariant={use(ColorSchemeContext)}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}
