import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Game } from "@/core/games/game-result";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { StackHeader } from "@/src/lib/components/header";
import { IconButton } from "@/src/lib/components/icon-button";
import { Screen } from "@/src/lib/components/screen";
import { Sheet } from "@/src/lib/components/sheet";

interface GameLayoutProps extends PropsWithChildren {
  game: Game;
  /** Appears in the help sheet, below the basic rules. */
  help: ReactNode;
  footer: ReactNode;
  onHelpToggle?: (isOpen: boolean) => void;
}

/** The screen of a game in progress, with its help sheet. */
export function GameLayout({ game, help, footer, onHelpToggle, children }: GameLayoutProps): ReactNode {
  const { t } = useTranslation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  function toggleHelp(isOpen: boolean): void {
    setIsHelpOpen(isOpen);
    onHelpToggle?.(isOpen);
  }

  const header = (
    <StackHeader title={t(`games.${game}.title`)}>
      <IconButton icon="help-circle-outline" label={t("games.help")} onPress={() => toggleHelp(true)} />
    </StackHeader>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
      {isHelpOpen && (
        <Sheet title={t("games.help")} onClose={() => toggleHelp(false)}>
          <AppText>{t(`games.${game}.rules`)}</AppText>
          {help}
          <Button label={t("games.closeHelp")} onPress={() => toggleHelp(false)} />
        </Sheet>
      )}
    </Screen>
  );
}
