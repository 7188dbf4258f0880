import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { GameResult } from "@/core/games/game-result";
import { Button } from "@/src/lib/components/button";
import { useRuntime } from "@/src/lib/runtime";
import { ResultCard } from "./result-card";

const IMAGE_WIDTH_PIXELS = 1080;

/**
 * Captures an off-screen copy of the card that is laid out at the size of the image. The `width` option of
 * `captureRef` would instead enlarge a smaller bitmap on Android, which blurs it.
 */
export function ShareResultButton({ result, isCompact }: { result: GameResult; isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useRuntime().services;
  const cardRef = useRef<View>(null);
  const { mutate: shareCard, isPending } = useMutation({
    mutationFn: async () => sharing.shareFile(await captureRef(cardRef, { format: "png" }), "image/png"),
  });
  return (
    <>
      <Button
        icon="share-variant"
        label={t("common.share")}
        isCompact={isCompact}
        isBusy={isPending}
        onPress={shareCard}
        style={styles.button}
      />
      <View aria-hidden style={styles.offScreen}>
        <View ref={cardRef} collapsable={false}>
          <ResultCard result={result} width={IMAGE_WIDTH_PIXELS / PixelRatio.get()} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  offScreen: { position: "absolute", bottom: 0, left: -4 * IMAGE_WIDTH_PIXELS, pointerEvents: "none" },
});
