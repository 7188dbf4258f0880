import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_READER_TEXT_LENGTH } from "@/core/reader/mark-text";
import { StackHeader } from "@/src/lib/components/header";
import { Screen } from "@/src/lib/components/screen";
import { showFailure } from "@/src/lib/snackbar-store";
import { ReaderEditor } from "./reader-editor";
import { ReaderPage } from "./reader-page";

const STORAGE_KEY = "readerText";

export function ReaderScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: storedText } = useQuery({ queryKey: [STORAGE_KEY], queryFn: () => AsyncStorage.getItem(STORAGE_KEY) });
  if (storedText === undefined) {
    return <Screen header={<StackHeader title={t("learn.reader.title")} />} />;
  }
  return <Reader initialText={storedText ?? ""} />;
}

function Reader({ initialText }: { initialText: string }): ReactNode {
  const [text, setText] = useState(initialText);
  const [isEditing, setIsEditing] = useState(initialText.trim() === "");

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText.length <= MAX_READER_TEXT_LENGTH) {
      AsyncStorage.setItem(STORAGE_KEY, nextText).catch(showFailure);
    }
  }

  return isEditing ? (
    <ReaderEditor text={text} onChangeText={changeText} onRead={() => setIsEditing(false)} />
  ) : (
    <ReaderPage text={text} onEdit={() => setIsEditing(true)} />
  );
}
