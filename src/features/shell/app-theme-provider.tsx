import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactNode, use, useEffect } from "react";
import { useColorScheme } from "react-native";
import { useSetting } from "@/src/lib/hooks/use-setting";
import { logError } from "@/src/lib/log";
import { useRuntime } from "@/src/lib/runtime";
import { ColorSchemeContext, usePalette } from "@/src/lib/theme/theme";

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { services } = useRuntime();
  const [theme] = useSetting("theme");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";

  useEffect(() => {
    services.setColorScheme(theme === "system" ? "unspecified" : theme);
  }, [services, theme]);

  return (
    <ColorSchemeContext value={theme === "system" ? systemScheme : theme}>
      <SystemColors />
      {children}
    </ColorSchemeContext>
  );
}

/** Themes the status bar, and the root view that shows during transitions. */
function SystemColors(): ReactNode {
  const { background } = usePalette();
  useEffect(() => {
    setBackgroundColorAsync(background).catch(logError);
  }, [background]);
  return <StatusBar style={use(ColorSchemeContext) === "dark" ? "light" : "dark"} />;
}
