import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { getRoundStatus, type MatchRound } from "@/core/games/match";
import { selectMatchRounds } from "@/core/games/select-words";
import { GameLayout } from "@/src/features/games/components/game-layout";
import { GameLoader } from "@/src/features/games/components/game-loader";
import { ResultScreen } from "@/src/features/games/results/result-screen";
import { useGameResult } from "@/src/features/games/results/use-game-result";
import { selectNextWords } from "@/src/features/games/word-cursor";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { FooterBar } from "@/src/lib/components/screen";
import { readPack } from "@/src/lib/data/pack-store";
import type { Runtime } from "@/src/lib/runtime";
import { MatchQuestion } from "./match-question";
import { MatchStatus } from "./match-status";
import { useMatchPlay } from "./use-match-play";

export function MatchScreen(): ReactNode {
  return (
    <GameLoader game="match" load={loadRounds}>
      {(rounds, restart) => <ActiveMatchGame rounds={rounds} onRestart={restart} />}
    </GameLoader>
  );
}

function loadRounds({ userDatabase, packStore }: Runtime): Promise<MatchRound[] | null> {
  return readPack(packStore, (pack) =>
    selectNextWords(userDatabase, "match", (position) => selectMatchRounds(pack, position, Math.random)),
  );
}

function ActiveMatchGame({ rounds, onRestart }: { rounds: MatchRound[]; onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const [isResultOpen, setIsResultOpen] = useState(false);
  const { finishedGame, finishGame } = useGameResult();
  const { game, isTimerRunning, dispatch } = useMatchPlay(rounds, { isPaused: isHelpOpen, onFinish: finishGame });

  if (finishedGame !== null && isResultOpen) {
    return <ResultScreen {...finishedGame} onPlayAgain={onRestart} />;
  }
  const isLastRound = game.roundIndex === rounds.length - 1;
  const footer = (
    <FooterBar>
      <Button
        label={t(isLastRound ? "games.match.showResult" : "games.match.continue")}
        isDisabled={getRoundStatus(game, game.roundIndex) === "open"}
        onPress={() => (isLastRound ? setIsResultOpen(true) : dispatch({ type: "startNextRound" }))}
      />
    </FooterBar>
  );
  return (
    <GameLayout
      game="match"
      help={<AppText>{t("games.match.scoreRule")}</AppText>}
      footer={footer}
      onHelpToggle={setIsHelpOpen}
    >
      <MatchStatus game={game} isTimerRunning={isTimerRunning} />
      <MatchQuestion
        key={game.roundIndex}
        game={game}
        onSelect={(entryId) => dispatch({ type: "selectOption", entryId })}
      />
    </GameLayout>
  );
}
