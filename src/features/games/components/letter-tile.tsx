import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";
import { TILE_APPEARANCES, type TileState } from "./letter-appearance";

export interface TileFace {
  letter: string;
  state: TileState;
}

/** A tile that fills its parent. */
export function LetterTile({ letter, state, isSmall }: TileFace & { isSmall: boolean }): ReactNode {
  const palette = usePalette();
  const { background, foreground, border = background, icon } = TILE_APPEARANCES[state];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: palette[background], borderColor: palette[border] }]}>
      <AppText variant="zazakiTitle" color={foreground} allowFontScaling={false} style={!isSmall && styles.largeLetter}>
        {letter}
      </AppText>
      {icon !== undefined && (
        <View style={styles.icon}>
          <Icon name={icon} color={foreground} size={isSmall ? 11 : 14} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: "center", justifyContent: "center", borderWidth: 2, borderRadius: RADIUS.chip },
  largeLetter: { fontSize: 28, lineHeight: 40 },
  icon: { position: "absolute", top: 1, right: 1 },
});
