import { getStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_READER_TEXT_LENGTH } from "@/core/reader/mark-text";
import { AppText } from "@/src/lib/components/app-text";
import { AppTextInput } from "@/src/lib/components/app-text-input";
import { Banner } from "@/src/lib/components/banner";
import { Button, TextButton } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { StackHeader } from "@/src/lib/components/header";
import { FooterBar, Screen } from "@/src/lib/components/screen";
import { SpecialLetterRow } from "@/src/lib/components/special-letter-row";
import { useDictionaryInput } from "@/src/lib/hooks/use-dictionary-input";
import { showFailure, showSnackbar } from "@/src/lib/snackbar-store";
import { SCREEN_MARGIN } from "@/src/lib/theme/theme";
import { TEXT_VARIANTS } from "@/src/lib/theme/typography";

const SAMPLE_TEXT = "Ez wendekar a. Ez dewe ra yena. Birayê Kerîmî nan werd.";

interface ReaderEditorProps {
  text: string;
  onChangeText: (text: string) => void;
  onRead: () => void;
}

export function ReaderEditor({ text, onChangeText, onRead }: ReaderEditorProps): ReactNode {
  const { t } = useTranslation();
  const { inputProps, isFocused, insertLetter } = useDictionaryInput(text, onChangeText);
  const isEmpty = text.trim() === "";
  const isTooLong = text.length > MAX_READER_TEXT_LENGTH;

  async function pasteText(): Promise<void> {
    const clipboardText = await getStringAsync();
    if (clipboardText.trim() === "") {
      showSnackbar({ message: t("reader.emptyClipboard") });
    } else {
      onChangeText(clipboardText);
    }
  }

  function clearText(): void {
    onChangeText("");
    showSnackbar({
      message: t("reader.cleared"),
      action: { label: t("common.undo"), onPress: () => onChangeText(text) },
    });
  }

  const footer = (
    <FooterBar>
      {isTooLong && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t("reader.tooLong", { limit: MAX_READER_TEXT_LENGTH })}
        />
      )}
      {isFocused && <SpecialLetterRow onInsert={insertLetter} />}
      {isEmpty ? (
        <Button icon="content-paste" label={t("reader.paste")} onPress={() => void pasteText().catch(showFailure)} />
      ) : (
        <Button icon="text-search" label={t("reader.read")} isDisabled={isTooLong} onPress={onRead} />
      )}
    </FooterBar>
  );
  return (
    <Screen header={<StackHeader title={t("learn.reader.title")} />} footer={footer}>
      <Card style={styles.card}>
        <AppTextInput
          {...inputProps}
          multiline
          aria-label={t("reader.inputLabel")}
          placeholder={t("reader.placeholder")}
          style={[styles.input, text !== "" && TEXT_VARIANTS.zazaki]}
        />
        <View style={styles.statusLine}>
          {isEmpty ? (
            <TextButton label={t("reader.useSample")} onPress={() => onChangeText(SAMPLE_TEXT)} />
          ) : (
            <TextButton label={t("reader.clear")} onPress={clearText} />
          )}
          <AppText variant="secondary" color={isTooLong ? "error" : "textMuted"} style={styles.counter}>
            {t("common.characterCount", { length: text.length, maxLength: MAX_READER_TEXT_LENGTH })}
          </AppText>
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: SCREEN_MARGIN, padding: 0 },
  input: { flex: 1, paddingHorizontal: 16, paddingTop: 16 },
  statusLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingLeft: 4,
    paddingRight: 16,
  },
  counter: { marginLeft: "auto" },
});
