import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { toLocalDate } from "@/core/dates/local-date";
import type { Puzzle } from "@/core/games/puzzle";
import { GameLayout } from "@/src/features/games/components/game-layout";
import { GameLoader } from "@/src/features/games/components/game-loader";
import { useShake } from "@/src/features/games/components/use-shake";
import { ResultScreen } from "@/src/features/games/results/result-screen";
import { useGameResult } from "@/src/features/games/results/use-game-result";
import { useDelayedValue } from "@/src/features/games/use-delayed-value";
import { AppText } from "@/src/lib/components/app-text";
import { readPack } from "@/src/lib/data/pack-store";
import { useToday } from "@/src/lib/hooks/use-today";
import { formatDate } from "@/src/lib/i18n/format";
import type { Runtime } from "@/src/lib/runtime";
import { PuzzleBoard, ROW_FLIP_DURATION_MS } from "./puzzle-board";
import { PuzzleHelp } from "./puzzle-help";
import { PuzzleKeyboard } from "./puzzle-keyboard";
import { openPuzzle, type PuzzleState } from "./puzzle-storage";
import { usePuzzlePlay } from "./use-puzzle-play";

const RESULT_DELAY_MS = ROW_FLIP_DURATION_MS + 1000;

export function PuzzleScreen(): ReactNode {
  const today = useToday();
  return (
    <GameLoader game="daily" load={loadPuzzle}>
      {(state, restart) =>
        state.status === "finished" ? (
          <ResultScreen
            isRevisit
            result={state.result}
            onPlayAgain={state.result.puzzleDate === today ? undefined : restart}
          />
        ) : (
          <ActivePuzzle initialPuzzle={state.puzzle} isPastDate={state.puzzle.date < today} onRestart={restart} />
        )
      }
    </GameLoader>
  );
}

function loadPuzzle({ userDatabase, packStore }: Runtime): Promise<PuzzleState | null> {
  return readPack(packStore, (pack) => openPuzzle(userDatabase, pack, toLocalDate(new Date())));
}

interface ActivePuzzleProps {
  initialPuzzle: Puzzle;
  isPastDate: boolean;
  onRestart: () => void;
}

function ActivePuzzle({ initialPuzzle, isPastDate, onRestart }: ActivePuzzleProps): ReactNode {
  const { t } = useTranslation();
  const { shakeStyle, startShake } = useShake();
  const { finishedGame, finishGame } = useGameResult();
  const { puzzle, isRowRejected, editRow, submitRow } = usePuzzlePlay(initialPuzzle, {
    onIncompleteRow: startShake,
    onFinish: finishGame,
  });
  const isResultDue = useDelayedValue(finishedGame !== null, RESULT_DELAY_MS);

  const isUnplayedPastPuzzle = isPastDate && puzzle.guesses.length === 0;
  useEffect(() => {
    if (isUnplayedPastPuzzle) {
      onRestart();
    }
  }, [isUnplayedPastPuzzle, onRestart]);

  if (finishedGame !== null && isResultDue) {
    return <ResultScreen {...finishedGame} onPlayAgain={isPastDate ? onRestart : undefined} />;
  }
  const dateNotice = isPastDate ? t("games.daily.earlierPuzzle", { date: formatDate(puzzle.date, "d MMMM") }) : "";
  return (
    <GameLayout
      game="daily"
      help={<PuzzleHelp />}
      footer={<PuzzleKeyboard puzzle={puzzle} onEdit={editRow} onSubmit={submitRow} />}
    >
      <View style={styles.content}>
        <PuzzleBoard puzzle={puzzle} currentRowStyle={shakeStyle} />
        <AppText
          variant="label"
          color={isRowRejected ? "error" : "textMuted"}
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.notice}
        >
          {isRowRejected ? t("games.daily.incompleteRow") : dateNotice}
        </AppText>
      </View>
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: "center", justifyContent: "center" },
  notice: { minHeight: 20, marginVertical: 4 },
});
