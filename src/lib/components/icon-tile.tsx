import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";
import { Icon, type IconName } from "./icon";

export function IconTile({ icon }: { icon: IconName }): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: usePalette().accentSurface }]}>
      <Icon name={icon} color="accent" size={26} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 48, height: 48, borderRadius: RADIUS.card, alignItems: "center", justifyContent: "center" },
});
