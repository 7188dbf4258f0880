import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { ColorName } from "@/core/design/palette";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { useRuntime } from "@/src/lib/runtime";
import { TONES, TOUCH_TARGET_SIZE, usePalette } from "@/src/lib/theme/theme";
import { playClip, stopPlayback, usePlaybackStatus } from "./playback";

type Variant = "plain" | "filled" | "tonal" | "onBrand";

const VARIANTS: Record<Variant, { size: number; foreground: ColorName; background?: ColorName }> = {
  plain: { size: TOUCH_TARGET_SIZE, foreground: "accent" },
  filled: { size: 56, foreground: "onAccent", background: "accent" },
  tonal: { size: TOUCH_TARGET_SIZE, ...TONES.accent },
  onBrand: { size: TOUCH_TARGET_SIZE, foreground: "brand", background: "onBrand" },
};
const ACTIONS = { idle: "play", loading: "stop", playing: "stop", failed: "retry" } as const;
const ICONS = { idle: "volume-high", playing: "stop", failed: "volume-off" } as const;

interface AudioButtonProps {
  entry: { headword: string; audioId: string | null };
  variant?: Variant;
}

/** Plays or stops the recording of `entry`. It renders nothing for an entry without one. */
export function AudioButton({ entry: { headword, audioId }, variant = "plain" }: AudioButtonProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const runtime = useRuntime();
  const status = usePlaybackStatus(audioId);
  if (audioId === null) {
    return null;
  }
  const { size, foreground, background } = VARIANTS[variant];
  const action = ACTIONS[status];
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Touchable
      aria-label={t(`audio.${action}`, { headword })}
      aria-busy={status === "loading"}
      // Android's click sound would overlap the start of the word.
      android_disableSound
      onPress={() => (action === "stop" ? stopPlayback(runtime) : void playClip(runtime, audioId))}
      style={[styles.button, circle, background && { backgroundColor: palette[background] }]}
    >
      {status === "loading" ? (
        <ActivityIndicator aria-hidden color={palette[foreground]} />
      ) : (
        <Icon name={ICONS[status]} color={foreground} size={size / 2} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
