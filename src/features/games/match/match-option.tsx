import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useIsCompact } from "@/src/features/games/components/use-is-compact";
import { useShake } from "@/src/features/games/components/use-shake";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { RADIUS, TOUCH_TARGET_SIZE, usePalette } from "@/src/lib/theme/theme";

const APPEARANCES = {
  unmarked: { foreground: "text", background: "surface", border: "border" },
  correct: { foreground: "success", background: "successSurface", border: "success" },
  incorrect: { foreground: "error", background: "errorSurface", border: "error" },
} as const;

export type OptionState = keyof typeof APPEARANCES;

interface MatchOptionProps {
  sense: string;
  state: OptionState;
  isDisabled: boolean;
  onPress: () => void;
}

export function MatchOption({ sense, state, isDisabled, onPress }: MatchOptionProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const minHeight = useIsCompact() ? TOUCH_TARGET_SIZE : 64;
  const { foreground, background, border } = APPEARANCES[state];
  const isMarked = state !== "unmarked";

  const { shakeStyle, startShake } = useShake();
  const handleIncorrect = useEffectEvent(startShake);
  useEffect(() => {
    if (state === "incorrect") {
      handleIncorrect();
    }
  }, [state]);

  return (
    <Animated.View style={shakeStyle}>
      <Touchable
        aria-label={isMarked ? t(`games.match.option.${state}`, { sense }) : sense}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.option, { minHeight, backgroundColor: palette[background], borderColor: palette[border] }]}
      >
        <AppText variant={isMarked ? "bodyStrong" : "body"} color={foreground} style={styles.sense}>
          {sense}
        </AppText>
        {isMarked && <Icon name={state === "correct" ? "check" : "close"} color={foreground} />}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
  sense: { flex: 1, fontSize: 17 },
});
