import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getPuzzleKeyStates, listFeedbackRows, type Puzzle, type PuzzleAction } from "@/core/games/puzzle";
import { LetterKeyboard } from "@/src/features/games/components/letter-keyboard";
import { useDelayedValue } from "@/src/features/games/use-delayed-value";
import { Button } from "@/src/lib/components/button";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { RADIUS, TOUCH_TARGET_SIZE, usePalette } from "@/src/lib/theme/theme";
import { ROW_FLIP_DURATION_MS } from "./puzzle-board";

interface PuzzleKeyboardProps {
  puzzle: Puzzle;
  onEdit: (action: PuzzleAction) => void;
  onSubmit: () => void;
}

export function PuzzleKeyboard({ puzzle, onEdit, onSubmit }: PuzzleKeyboardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  // The keys change colour after the tiles, so that they do not reveal the feedback early.
  const revealedRowCount = useDelayedValue(puzzle.guesses.length, ROW_FLIP_DURATION_MS);
  const keyStates = getPuzzleKeyStates(listFeedbackRows(puzzle).slice(0, revealedRowCount));
  return (
    <LetterKeyboard keyStates={keyStates} onPressKey={(letter) => onEdit({ type: "typeLetter", letter })}>
      <View style={styles.actions}>
        <Button label={t("games.daily.submit")} onPress={onSubmit} style={styles.submitKey} />
        <Touchable
          aria-label={t("games.daily.deleteLetter")}
          onPress={() => onEdit({ type: "deleteLetter" })}
          style={[styles.deleteKey, { backgroundColor: palette.surfaceMuted }]}
        >
          <Icon name="backspace-outline" color="text" />
        </Touchable>
      </View>
    </LetterKeyboard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: 4, paddingHorizontal: 2 },
  submitKey: { flex: 1, minHeight: TOUCH_TARGET_SIZE, borderRadius: RADIUS.chip },
  deleteKey: { width: "25%", alignItems: "center", justifyContent: "center", borderRadius: RADIUS.chip },
});
