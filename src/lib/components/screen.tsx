import { useIsFocused } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { type PropsWithChildren, type ReactNode, type Ref, use, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, usePalette } from "@/src/lib/theme/theme";
import { SnackbarHost } from "./snackbar-host";

// Keeps the counter or error below a focused field visible.
const FOCUSED_FIELD_MARGIN = 48;

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  background?: "background" | "surface";
}

/** A screen whose `children` fill it and scroll by themselves, such as a list. It shrinks when the keyboard opens. */
export function Screen({ header, footer, background = "background", children }: ScreenProps): ReactNode {
  const palette = usePalette();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-useBottomInset()}
      style={[styles.fill, { backgroundColor: palette[background] }]}
    >
      <ContentColumn header={header} footer={footer}>
        {children}
        <FocusedSnackbarHost />
      </ContentColumn>
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen that scrolls its padded, evenly spaced `children` and keeps the focused field above the keyboard. */
export function ScrollScreen(props: ScrollScreenProps): ReactNode {
  const { header, footer, background = "background", contentStyle, scrollRef, children } = props;
  const backgroundColor = usePalette()[background];
  const [footerHeight, setFooterHeight] = useState(0);
  const stickyOffset = { opened: useBottomInset() };
  const stickyFooter = (
    <KeyboardStickyView
      offset={stickyOffset}
      style={{ backgroundColor }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </KeyboardStickyView>
  );
  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <ContentColumn header={header} footer={stickyFooter}>
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={stickyOffset}>
          <FocusedSnackbarHost />
        </KeyboardStickyView>
      </ContentColumn>
    </View>
  );
}

/** The padded area for buttons in a screen's `footer`. */
export function FooterBar({ hasBorder, children }: PropsWithChildren<{ hasBorder?: boolean }>): ReactNode {
  const borderStyle = { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: usePalette().border };
  return <View style={[styles.footerBar, hasBorder && borderStyle]}>{children}</View>;
}

function ContentColumn({ header, footer, children }: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: useBottomInset() };
  return (
    <View style={[styles.column, padding]}>
      {header}
      <View style={styles.fill}>{children}</View>
      {footer}
    </View>
  );
}

function FocusedSnackbarHost(): ReactNode {
  return useIsFocused() && <SnackbarHost />;
}

/** Returns 0 in a tab, where the tab bar covers the bottom inset. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  scrollContent: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  footerBar: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
