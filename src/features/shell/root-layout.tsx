import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { RuntimeContext } from "@/src/lib/runtime";
import { AppNavigator } from "./app-navigator";
import { AppThemeProvider } from "./app-theme-provider";
import { useLaunch } from "./use-launch";

export function RootLayout(): ReactNode {
  const runtime = useLaunch();
  if (runtime === null) {
    return null;
  }
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <AppThemeProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <BottomSheetModalProvider>
                <AppNavigator />
              </BottomSheetModalProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </AppThemeProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
