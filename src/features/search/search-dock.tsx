import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SearchDirection } from "@/core/search/search-types";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { SearchPill } from "@/src/lib/components/search-pill";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/theme/theme";

const LANGUAGE_CODES = { zza_tr: ["ZZA", "TR"], tr_zza: ["TR", "ZZA"] } as const;

interface SearchDockProps {
  text: string;
  direction: SearchDirection;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onSwitchDirection: () => void;
}

export function SearchDock({ direction, onSwitchDirection, ...pillProps }: SearchDockProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [sourceCode, targetCode] = LANGUAGE_CODES[direction];
  return (
    <SearchPill
      {...pillProps}
      placeholder={t(`search.placeholder.${direction}`)}
      language={direction === "zza_tr" ? "zazaki" : "turkish"}
    >
      <Touchable aria-label={t(`search.toggle.${direction}`)} onPress={onSwitchDirection} style={styles.toggle}>
        <View style={[styles.toggleContent, { backgroundColor: palette.accentSurface }]}>
          <LanguageCode code={sourceCode} />
          <Icon name="arrow-right" color="accent" size={16} />
          <LanguageCode code={targetCode} />
        </View>
      </Touchable>
    </SearchPill>
  );
}

function LanguageCode({ code }: { code: string }): ReactNode {
  return (
    <AppText variant="label" color="accent" maxFontSizeMultiplier={1.3} style={styles.code}>
      {code}
    </AppText>
  );
}

const styles = StyleSheet.create({
  toggle: { padding: 4, borderRadius: 24 },
  toggleContent: {
    height: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: 20,
  },
  code: { fontSize: 13 },
});
