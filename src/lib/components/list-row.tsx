import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/core/design/palette";
import type { TextVariant } from "@/src/lib/theme/typography";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string;
  /** Text at the end of the row. It wraps below the title when both do not fit. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, titleVariant, titleColor, subtitle, value, leading, trailing, hasChevron, onPress } = props;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant={titleVariant} color={titleColor} style={styles.text}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color="textMuted" style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </>
  );
  return onPress === undefined ? (
    <View style={styles.row}>{content}</View>
  ) : (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  text: { flexShrink: 1 },
});
