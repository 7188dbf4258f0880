import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { countRemainingLives, createGuessGame, getGuessOutcome, guessLetter } from "@/core/games/guess";
import { selectGuessAnswer } from "@/core/games/select-words";
import type { EntrySummary } from "@/core/lexicon/entry";
import { GameLayout } from "@/src/features/games/components/game-layout";
import { GameLoader } from "@/src/features/games/components/game-loader";
import { LetterKeyboard } from "@/src/features/games/components/letter-keyboard";
import { useShake } from "@/src/features/games/components/use-shake";
import { announceSentences } from "@/src/features/games/feedback";
import { ResultScreen } from "@/src/features/games/results/result-screen";
import { useGameResult } from "@/src/features/games/results/use-game-result";
import { useDelayedValue } from "@/src/features/games/use-delayed-value";
import { selectNextWords } from "@/src/features/games/word-cursor";
import { AppText } from "@/src/lib/components/app-text";
import { readPack } from "@/src/lib/data/pack-store";
import type { Runtime } from "@/src/lib/runtime";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import { ClueCard } from "./clue-card";
import { HiddenWord } from "./hidden-word";
import { LifeCounter } from "./life-counter";
import { reportGuess } from "./report-guess";

const RESULT_DELAY_MS = 1600;

export function GuessScreen(): ReactNode {
  return (
    <GameLoader game="guess" load={loadAnswer}>
      {(answer, restart) => <ActiveGuessGame answer={answer} onRestart={restart} />}
    </GameLoader>
  );
}

function loadAnswer({ userDatabase, packStore }: Runtime): Promise<EntrySummary | null> {
  return readPack(packStore, (pack) =>
    selectNextWords(userDatabase, "guess", (position) => selectGuessAnswer(pack, position)),
  );
}

function ActiveGuessGame({ answer, onRestart }: { answer: EntrySummary; onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const [game, setGame] = useState(() => createGuessGame(answer));
  const { shakeStyle, startShake } = useShake();
  const { finishedGame, finishGame } = useGameResult();
  const isResultDue = useDelayedValue(finishedGame !== null, RESULT_DELAY_MS);

  function submitLetter(letter: string): void {
    if (finishedGame !== null) {
      return;
    }
    const nextGame = guessLetter(game, letter);
    if (nextGame === game) {
      announceSentences(t("games.guess.repeatedLetter", { letter }));
      return;
    }
    setGame(nextGame);
    reportGuess(nextGame, letter, t);
    if (nextGame.keyStates.get(letter) === "absent") {
      startShake();
    }
    const outcome = getGuessOutcome(nextGame);
    if (outcome !== null) {
      finishGame(outcome);
    }
  }

  if (finishedGame !== null && isResultDue) {
    return <ResultScreen {...finishedGame} onPlayAgain={onRestart} />;
  }
  const help = (
    <>
      <AppText>{t("games.guess.scoreRule")}</AppText>
      <AppText>{t("games.sharedKeysRule")}</AppText>
    </>
  );
  return (
    <GameLayout
      game="guess"
      help={help}
      footer={<LetterKeyboard keyStates={game.keyStates} onPressKey={submitLetter} />}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <LifeCounter lifeCount={countRemainingLives(game)} />
        <View style={styles.question}>
          <ClueCard answer={answer} />
          <Animated.View style={shakeStyle}>
            <HiddenWord game={game} />
          </Animated.View>
        </View>
      </ScrollView>
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  question: { flexGrow: 1, justifyContent: "center", gap: 32, paddingVertical: 16 },
});
