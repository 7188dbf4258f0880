import { setStringAsync } from "expo-clipboard";
import type { ErrorBoundaryProps } from "expo-router";
import { hide } from "expo-splash-screen";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { openContributionForm } from "@/src/features/contribute/open-contribution-form";
import { Button, TextButton } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { StackHeader } from "@/src/lib/components/header";
import { Screen } from "@/src/lib/components/screen";
import { logError, readLogLines } from "@/src/lib/log";

/** Replaces a route that threw. The other routes keep working. */
export function RouteErrorScreen(props: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader />}>
      <ErrorState {...props}>
        <TextButton
          label={t("contribute.formTitle.contact")}
          onPress={() => openContributionForm({ kind: "contact" })}
        />
      </ErrorState>
    </Screen>
  );
}

/** Replaces the whole app when its storage cannot be opened. */
export function LaunchErrorScreen(props: ErrorBoundaryProps): ReactNode {
  useEffect(() => hide(), []);
  return (
    <Screen>
      <ErrorState {...props} />
    </Screen>
  );
}

function ErrorState({ error, retry, children }: PropsWithChildren<ErrorBoundaryProps>): ReactNode {
  const { t } = useTranslation();
  const [isLogCopied, setIsLogCopied] = useState(false);
  useEffect(() => logError(error), [error]);

  async function copyLog(): Promise<void> {
    await setStringAsync((await readLogLines()).reverse().join("\n"));
    setIsLogCopied(true);
  }

  return (
    <EmptyState icon="alert-circle-outline" title={t("error.title")} message={t("error.message")}>
      <Button label={t("common.retry")} onPress={() => void retry()} />
      <Button
        variant="tonal"
        icon={isLogCopied ? "check" : "content-copy"}
        label={t(isLogCopied ? "common.copied" : "error.copyLog")}
        onPress={() => void copyLog().catch(logError)}
      />
      {children}
    </EmptyState>
  );
}
