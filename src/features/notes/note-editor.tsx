import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/src/lib/components/button";
import { SectionHeader } from "@/src/lib/components/section-header";
import { TextField } from "@/src/lib/components/text-field";
import type { NoteTarget } from "./note-queries";
import { useAutosavedNote } from "./use-autosaved-note";

const MAX_NOTE_LENGTH = 2000;
const MIN_LENGTH_WITH_COUNTER = 1800;

export function NoteEditor({ target, autoFocus }: { target: NoteTarget; autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { text, status, changeText, saveNow } = useAutosavedNote(target);
  if (text === undefined) {
    return (
      <View style={styles.loading}>
        <SectionHeader title={t("notes.label")} />
      </View>
    );
  }

  const isEmpty = text === "";
  const hasFailed = status === "failed";
  const statusParts = [
    ...(text.length < MIN_LENGTH_WITH_COUNTER
      ? []
      : [t("common.characterCount", { length: text.length, maxLength: MAX_NOTE_LENGTH })]),
    ...(isEmpty || hasFailed ? [] : [t(`notes.${status}`)]),
  ];
  return (
    <View style={styles.editor}>
      <TextField
        multiline
        scrollEnabled={false}
        autoFocus={autoFocus}
        label={t("notes.label")}
        icon={isEmpty ? "pencil-outline" : undefined}
        placeholder={t("notes.placeholder")}
        value={text}
        // A note merged from a backup can exceed the limit, and a native input truncates its value to `maxLength`.
        maxLength={Math.max(MAX_NOTE_LENGTH, text.length)}
        status={statusParts.length === 0 ? undefined : statusParts.join(" · ")}
        error={hasFailed ? t("notes.saveFailed") : undefined}
        onChangeText={changeText}
        onBlur={saveNow}
      />
      {hasFailed && <Button variant="tonal" icon="refresh" label={t("common.retry")} onPress={saveNow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of an empty editor, so that the content below does not move when the note has loaded.
  loading: { minHeight: 86 },
  editor: { gap: 8 },
});
