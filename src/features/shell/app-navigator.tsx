import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useContributionSync } from "@/src/features/contribute/use-contribution-sync";
import { useReminders } from "@/src/features/daily-word/use-reminders";
import { FirstRunScreen } from "@/src/features/install/first-run-screen";
import { useUpdateCheck } from "@/src/features/install/use-update-check";
import { usePackInfo } from "@/src/lib/hooks/use-pack";
import { usePalette } from "@/src/lib/theme/theme";

/** Shows the download until a pack is installed, so that every route can rely on one. */
export function AppNavigator(): ReactNode {
  return usePackInfo() === null ? <FirstRunScreen /> : <RouteStack />;
}

function RouteStack(): ReactNode {
  useUpdateCheck();
  useReminders();
  useContributionSync();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: usePalette().background } }} />;
}
