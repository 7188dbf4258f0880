import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { TOUCH_TARGET_SIZE } from "@/src/lib/theme/theme";

type Step = -1 | 1;

export interface StepControls {
  canStep: (step: Step) => boolean;
  onStep: (step: Step) => void;
}

type StepperProps = StepControls & { unit: "month" | "year" };

/** Puts `children` between the arrows to the previous and the next `unit`. */
export function Stepper({ children, ...buttonProps }: PropsWithChildren<StepperProps>): ReactNode {
  return (
    <View style={styles.stepper}>
      <StepButton step={-1} {...buttonProps} />
      <View style={styles.title}>{children}</View>
      <StepButton step={1} {...buttonProps} />
    </View>
  );
}

function StepButton({ step, unit, canStep, onStep }: StepperProps & { step: Step }): ReactNode {
  const { t } = useTranslation();
  const isEnabled = canStep(step);
  return (
    <Touchable
      aria-label={t(step === 1 ? `calendar.next.${unit}` : `calendar.previous.${unit}`)}
      disabled={!isEnabled}
      onPress={() => onStep(step)}
      style={styles.button}
    >
      <Icon name={step === 1 ? "chevron-right" : "chevron-left"} color={isEnabled ? "text" : "border"} size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  button: { padding: 10, borderRadius: TOUCH_TARGET_SIZE / 2 },
});
