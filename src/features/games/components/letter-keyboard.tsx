import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KEYBOARD_ROWS, type LetterState, SHARED_LETTERS } from "@/core/games/letters";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { RADIUS, usePalette } from "@/src/lib/theme/theme";
import { KEY_APPEARANCES } from "./letter-appearance";
import { useIsCompact } from "./use-is-compact";

const KEY_MARGIN = 2;

interface LetterKeyboardProps extends PropsWithChildren {
  keyStates: Map<string, LetterState>;
  onPressKey: (letter: string) => void;
}

interface LetterKeyProps {
  letter: string;
  state: LetterState | undefined;
  height: number;
  onPress: () => void;
}

/** The Zazaki keyboard of the games. `children` appear below the letters. */
export function LetterKeyboard({ keyStates, onPressKey, children }: LetterKeyboardProps): ReactNode {
  const height = useIsCompact() ? 44 : 50;
  return (
    <View style={styles.keyboard}>
      {KEYBOARD_ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((key) => (
            <View key={key} style={styles.cell}>
              <LetterKey letter={key} state={keyStates.get(key)} height={height} onPress={() => onPressKey(key)} />
            </View>
          ))}
        </View>
      ))}
      {children}
    </View>
  );
}

function LetterKey({ letter, state, height, onPress }: LetterKeyProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { background, foreground, icon } = KEY_APPEARANCES[state ?? "unused"];
  const sharedLetters = SHARED_LETTERS[letter]?.join(" ");
  const name = sharedLetters === undefined ? letter : `${letter} ${sharedLetters}`;
  return (
    <Touchable
      aria-label={state === undefined ? name : t(`games.letterState.${state}`, { letter: name })}
      hitSlop={KEY_MARGIN}
      onPress={onPress}
      style={[styles.key, { height, backgroundColor: palette[background] }]}
    >
      <AppText variant="heading" color={foreground} maxFontSizeMultiplier={1.2} style={styles.letter}>
        {letter}
      </AppText>
      {sharedLetters !== undefined && (
        <AppText variant="caption" color={foreground} allowFontScaling={false} style={styles.sharedLetters}>
          {sharedLetters}
        </AppText>
      )}
      {icon !== undefined && (
        <View style={styles.icon}>
          <Icon name={icon} color={foreground} size={10} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  keyboard: { gap: 6, paddingHorizontal: 3, paddingBottom: 8 },
  row: { flexDirection: "row", justifyContent: "center" },
  cell: { width: "10%", paddingHorizontal: KEY_MARGIN },
  key: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.chip },
  letter: { marginBottom: 4 },
  sharedLetters: { position: "absolute", bottom: 0, fontSize: 11 },
  icon: { position: "absolute", top: 2, right: 2 },
});
