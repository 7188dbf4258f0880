import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import type { Game } from "@/core/games/game-result";
import type { LetterState } from "@/core/games/letters";
import { GridShapes } from "@/src/features/games/components/grid-shapes";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";

const PUZZLE_GRID: LetterState[][] = [
  ["absent", "present", "absent"],
  ["correct", "absent", "present"],
  ["correct", "correct", "correct"],
];

export function GameIllustration({ game, size }: { game: Game; size: number }): ReactNode {
  const palette = usePalette();
  const colors = { absent: palette.key, present: palette.tilePresent, correct: palette.success };
  return (
    <View
      aria-hidden
      style={[styles.illustration, { width: size, height: size, backgroundColor: palette.accentSurface }]}
    >
      {game === "daily" && (
        <Svg width={size} height={size} viewBox="0 0 76 76">
          <GridShapes grid={PUZZLE_GRID} colors={colors} left={12.5} top={12.5} squareSize={15} gap={3} />
        </Svg>
      )}
      {game === "guess" && (
        <AppText variant="listHeadword" color="accent" allowFontScaling={false} style={styles.word}>
          ç_m
        </AppText>
      )}
      {game === "match" && <Icon name="cards-outline" color="accent" size={40} />}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.card },
  word: { fontSize: 22, lineHeight: 30, letterSpacing: 1 },
});
