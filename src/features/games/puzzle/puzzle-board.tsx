import times from "lodash/times";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { type AnimatedStyle } from "react-native-reanimated";
import { listFeedbackRows, MAX_TRY_COUNT, type Puzzle, PUZZLE_WORD_LENGTH } from "@/core/games/puzzle";
import { AnimatedTile, FLIP_DURATION_MS } from "@/src/features/games/components/animated-tile";
import { useIsCompact } from "@/src/features/games/components/use-is-compact";
import { formatRowLabel } from "./format-row-label";

const FLIP_INTERVAL_MS = 160;
const JUMP_INTERVAL_MS = 80;
export const ROW_FLIP_DURATION_MS = (PUZZLE_WORD_LENGTH - 1) * FLIP_INTERVAL_MS + FLIP_DURATION_MS;

interface PuzzleBoardProps {
  puzzle: Puzzle;
  currentRowStyle: AnimatedStyle<ViewStyle>;
}

/** Takes the available height, up to tiles of 58 points. */
export function PuzzleBoard({ puzzle, currentRowStyle }: PuzzleBoardProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const typedRows = [...puzzle.guesses, puzzle.draft];
  const feedbackRows = listFeedbackRows(puzzle);
  const solvedRowIndex = feedbackRows.findIndex((row) => row.every(({ state }) => state === "correct"));
  return (
    <View style={styles.board}>
      {times(MAX_TRY_COUNT, (rowIndex) => (
        <Animated.View
          key={rowIndex}
          accessible
          role="img"
          aria-label={formatRowLabel(puzzle, rowIndex, t)}
          style={[styles.row, rowIndex === puzzle.guesses.length && currentRowStyle]}
        >
          {times(PUZZLE_WORD_LENGTH, (index) => (
            <AnimatedTile
              key={index}
              typedLetter={typedRows[rowIndex]?.[index]}
              revealedFace={feedbackRows[rowIndex]?.[index] ?? null}
              flipDelayMs={index * FLIP_INTERVAL_MS}
              jumpDelayMs={rowIndex === solvedRowIndex ? ROW_FLIP_DURATION_MS + index * JUMP_INTERVAL_MS : null}
              isSmall={isCompact}
              style={styles.tile}
            />
          ))}
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, maxHeight: 378, aspectRatio: 314 / 378, gap: 6 },
  row: { flex: 1, flexDirection: "row", gap: 6 },
  tile: { flex: 1 },
});
