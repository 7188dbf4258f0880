import { type ReactNode, useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { hideSnackbar, type Snackbar, useSnackbarStore } from "@/src/lib/snackbar-store";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";
import { AppText } from "./app-text";
import { TextButton } from "./button";

const DISPLAY_DURATION_MS = 6000;

/** Displays the current snackbar over the bottom of its parent, if this is the most recently mounted host. */
export function SnackbarHost(): ReactNode {
  const hostId = useId();
  const snackbar = useSnackbarStore((state) => (state.hostIds.at(-1) === hostId ? state.snackbar : null));

  useEffect(() => {
    useSnackbarStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => useSnackbarStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return snackbar !== null && <SnackbarView snackbar={snackbar} />;
}

function SnackbarView({ snackbar }: { snackbar: Snackbar }): ReactNode {
  const palette = usePalette();
  const { message, action } = snackbar;

  useEffect(() => {
    const timer = setTimeout(hideSnackbar, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  function runAction(): void {
    hideSnackbar();
    action?.onPress();
  }

  return (
    <View style={styles.position}>
      <Animated.View entering={FadeIn.duration(150)} style={[styles.snackbar, { backgroundColor: palette.text }]}>
        <AppText role="alert" color="surface" suppressHighlighting onPress={hideSnackbar} style={styles.message}>
          {message}
        </AppText>
        {action !== undefined && <TextButton label={action.label} color="surface" onPress={runAction} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: "absolute", left: 12, right: 12, bottom: 8 },
  snackbar: { flexDirection: "row", alignItems: "center", paddingRight: 4, borderRadius: RADIUS.card },
  message: { flex: 1, paddingLeft: 16, paddingRight: 12, paddingVertical: 14 },
});
