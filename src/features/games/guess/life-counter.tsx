import times from "lodash/times";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_LIFE_COUNT } from "@/core/games/guess";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";

export function LifeCounter({ lifeCount }: { lifeCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.counter}>
      <View style={styles.hearts}>
        {times(MAX_LIFE_COUNT, (index) =>
          index < lifeCount ? (
            <Icon key={index} name="heart" color="error" />
          ) : (
            <Icon key={index} name="heart-outline" />
          ),
        )}
      </View>
      <AppText color="textMuted">{t("games.guess.lifeCount", { count: lifeCount })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  hearts: { flexDirection: "row", gap: 4 },
});
