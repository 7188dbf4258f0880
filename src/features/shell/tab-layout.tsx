import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { Separator } from "@/src/lib/components/separator";
import { Touchable } from "@/src/lib/components/touchable";
import { MAX_CONTENT_WIDTH, usePalette } from "@/src/lib/theme/theme";

const TABS = [
  { name: "index", icon: "book-open-variant" },
  { name: "learn", icon: "school" },
  { name: "games", icon: "puzzle" },
  { name: "saved", icon: "star" },
  { name: "contribute", icon: "hand-heart" },
] as const;

export function TabLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

/** Unlike the router's own bar, this one grows with the font size. The keyboard covers it. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={{ backgroundColor: palette.surface, paddingBottom: insets.bottom }}>
      <Separator />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? "accent" : "textMuted";
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} color={color} size={28} />
              <AppText
                variant={isSelected ? "captionStrong" : "caption"}
                color={color}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 8 },
});
