import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/src/lib/hooks/use-back-button";
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, usePalette } from "@/src/lib/theme/theme";
import { AppText } from "./app-text";
import { SnackbarHost } from "./snackbar-host";

interface SheetProps extends PropsWithChildren {
  title?: string;
  /** Leaves vertical drags to a child such as a picker wheel. The handle still closes the sheet. */
  hasScrollingContent?: boolean;
  onClose: () => void;
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={…} />}`. */
export function Sheet({ title, hasScrollingContent, onClose, children }: SheetProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  useBackButton(() => sheetRef.current?.dismiss());

  // The sheet renders above the navigator, so it would cover a screen that a link or a notification opens.
  useEffect(() => {
    if (!isScreenFocused) {
      onClose();
    }
  }, [isScreenFocused, onClose]);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // By default the sheet is one "adjustable" element, which hides its content from screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enableContentPanningGesture={!hasScrollingContent}
      topInset={insets.top + SCREEN_MARGIN}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={[styles.sheet, { backgroundColor: palette.surface }]}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
        >
          {title !== undefined && (
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          )}
          {children}
          <View style={[styles.snackbarArea, { bottom: insets.bottom }]}>
            <SnackbarHost />
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.35}
      accessibilityLabel={t("common.close")}
      accessibilityHint={t("common.closeSheetHint")}
    />
  );
}

function SheetHandle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: usePalette().border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  handle: { alignItems: "center", paddingVertical: 12 },
  handleBar: { width: 36, height: 4, borderRadius: 2 },
  content: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
  snackbarArea: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "box-none" },
});
