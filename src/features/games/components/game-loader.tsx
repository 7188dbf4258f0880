import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import uniqueId from "lodash/uniqueId";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Game } from "@/core/games/game-result";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { StackHeader } from "@/src/lib/components/header";
import { Screen } from "@/src/lib/components/screen";
import { type Runtime, useRuntime } from "@/src/lib/runtime";

interface GameLoaderProps<Content> {
  game: Game;
  /** Resolves to everything that one play needs, or to null when the pack has too few words. */
  load: (runtime: Runtime) => Promise<Content | null>;
  children: (content: Content, restart: () => void) => ReactNode;
}

/** Runs `load` once per play. The query is static, so that a pack update cannot change a game in progress. */
export function GameLoader<Content>({ game, load, children }: GameLoaderProps<Content>): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [playId, setPlayId] = useState(() => uniqueId());
  const { data: content } = useQuery({ queryKey: ["play", playId], queryFn: () => load(runtime), staleTime: "static" });

  if (content !== undefined && content !== null) {
    return children(content, () => setPlayId(uniqueId()));
  }
  return (
    <Screen header={<StackHeader title={t(`games.${game}.title`)} />}>
      {content === null && (
        <EmptyState icon="puzzle-outline" title={t("games.tooFewWords.title")} message={t("games.tooFewWords.message")}>
          <Button variant="tonal" label={t("common.openSettings")} onPress={() => router.replace("/settings")} />
        </EmptyState>
      )}
    </Screen>
  );
}
