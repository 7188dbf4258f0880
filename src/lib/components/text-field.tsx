import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, TOUCH_TARGET_SIZE, usePalette } from "@/src/lib/theme/theme";
import { AppText } from "./app-text";
import { AppTextInput, type AppTextInputProps } from "./app-text-input";
import { Icon, type IconName } from "./icon";
import { SectionHeader } from "./section-header";

interface TextFieldProps extends AppTextInputProps {
  label: string;
  icon?: IconName;
  error?: string;
  /** The character count. It ends the label's line, so that the frame keeps its height when the count appears. */
  counter?: string;
  /** Text in the lower corner of the frame, such as the save status. */
  status?: string;
}

/** A labelled, framed input with its error below it. */
export function TextField(props: TextFieldProps): ReactNode {
  const { label, icon, error, counter, status, style, onFocus, onBlur, ...inputProps } = props;
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.accent : palette.border;
  const borderColor = error === undefined ? validBorderColor : palette.error;
  return (
    <View style={styles.field}>
      <SectionHeader title={label} detail={counter} />
      <View style={[styles.frame, { borderColor, backgroundColor: palette.surface }]}>
        {icon !== undefined && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} />
          </View>
        )}
        <AppTextInput
          aria-label={label}
          style={[styles.input, icon !== undefined && styles.inputWithIcon, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {status !== undefined && (
          <AppText variant="secondary" color="textMuted" align="right" style={styles.status}>
            {status}
          </AppText>
        )}
      </View>
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="secondary" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  frame: { borderWidth: 1, borderRadius: RADIUS.card },
  input: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 14, paddingTop: 12, paddingBottom: 12 },
  inputWithIcon: { paddingLeft: 46 },
  icon: { position: "absolute", left: 14, top: 14 },
  status: { paddingHorizontal: 14, paddingBottom: 8 },
});
