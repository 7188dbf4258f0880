import { type PropsWithChildren, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { usePalette } from "@/src/lib/theme/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

// In less space, such as above the keyboard of a small phone, the illustration would push the buttons out of view.
const MIN_ILLUSTRATED_HEIGHT = 360;

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Fills a screen that has nothing to list. `children` are the buttons for the next action. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const [hasIllustration, setHasIllustration] = useState(true);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={(event) => setHasIllustration(event.nativeEvent.layout.height >= MIN_ILLUSTRATED_HEIGHT)}
    >
      {hasIllustration && <Illustration icon={icon} />}
      <AppText role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

function Illustration({ icon }: { icon: IconName }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={200} height={120}>
        <Circle cx={150} cy={16} r={14} fill={palette.sun} />
        <G stroke={palette.accent} strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round">
          <Path d="M6 98 66 12l32 42 26-24 70 68z" fill={palette.accentSurface} />
          <Path d="m52 33 10 7 8-8 10 6" fill="none" />
          <Circle cx={100} cy={90} r={27} fill={palette.surface} strokeWidth={2} />
        </G>
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} color="accent" size={26} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingHorizontal: 32,
    paddingVertical: 16,
  },
  icon: { position: "absolute", left: 87, top: 77 },
  text: { maxWidth: "100%" },
  actions: { width: "100%", maxWidth: 328, gap: 8, marginTop: 8 },
});
