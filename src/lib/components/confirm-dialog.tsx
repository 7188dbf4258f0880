import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { usePalette } from "@/src/lib/theme/theme";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Card } from "./card";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question that is open while it is mounted. Android's back button cancels it. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView style={{ backgroundColor: palette.scrim }} contentContainerStyle={styles.backdrop}>
        <Card style={[styles.dialog, { borderColor: palette.border }]}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
          <View style={styles.actions}>
            <Button
              variant="tonal"
              label={cancelLabel ?? t("common.cancel")}
              onPress={onCancel}
              style={styles.action}
            />
            <Button
              variant={isDestructive ? "destructive" : "primary"}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 24, paddingVertical: 64 },
  dialog: {
    width: "100%",
    maxWidth: 360,
    gap: 12,
    padding: 20,
    borderRadius: 20,
    borderWidth: StyleSheet.hairlineWidth,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 8 },
  action: { flexGrow: 1, minWidth: "47%", maxWidth: "100%" },
});
