import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { countRemainingLives, type GuessGame, listAnswerLetters } from "@/core/games/guess";
import { AnimatedTile, FLIP_DURATION_MS } from "@/src/features/games/components/animated-tile";
import { useIsCompact } from "@/src/features/games/components/use-is-compact";

const TILE_INTERVAL_MS = 70;

/** One tile per letter of the answer. A lost game reveals the missing letters. */
export function HiddenWord({ game }: { game: GuessGame }): ReactNode {
  const { t } = useTranslation();
  const letters = listAnswerLetters(game);
  const isSmall = useIsCompact() || letters.length > 6;
  const isWon = letters.every(({ isFound }) => isFound);
  const isLost = countRemainingLives(game) === 0;
  return (
    <View
      accessible
      role="img"
      aria-label={formatHiddenWord(game, t)}
      style={[styles.word, isSmall && styles.smallWord]}
    >
      {letters.map(({ letter, isFound }, index) => (
        <AnimatedTile
          key={index}
          revealedFace={isFound || isLost ? { letter, state: isFound ? "found" : "missed" } : null}
          flipDelayMs={isFound ? 0 : index * TILE_INTERVAL_MS}
          jumpDelayMs={isWon ? FLIP_DURATION_MS + index * TILE_INTERVAL_MS : null}
          isSmall={isSmall}
          style={isSmall ? styles.smallTile : styles.tile}
        />
      ))}
    </View>
  );
}

/** Describes the tiles for screen readers. */
export function formatHiddenWord(game: GuessGame, t: TFunction): string {
  const letters = listAnswerLetters(game).map(({ letter, isFound }) => (isFound ? letter : t("games.guess.blank")));
  return t("games.guess.word", { letters: letters.join(", ") });
}

const styles = StyleSheet.create({
  word: { flexDirection: "row", justifyContent: "center", gap: 6 },
  smallWord: { gap: 4 },
  tile: { flex: 1, maxWidth: 58, height: 58 },
  smallTile: { flex: 1, maxWidth: 48, height: 48 },
});
