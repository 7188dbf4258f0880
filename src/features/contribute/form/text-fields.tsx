import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TextField } from "@/src/lib/components/text-field";
import type turkish from "@/locales/tr.json";
import type { FormValues, TextFieldName } from "./form-values";
import type { FormInputs } from "./use-form-inputs";

interface FieldLayout {
  name: TextFieldName;
  /** Selects the label and the placeholder. */
  textKey: keyof typeof turkish.contribute.field;
  isTall?: boolean;
}

/** The text fields of the form's kind. */
export function TextFields({ values, inputs }: { values: FormValues; inputs: FormInputs }): ReactNode {
  const { t } = useTranslation();
  return listFields(values).map(({ name, textKey, isTall }) => (
    <TextField
      key={name}
      {...inputs[name]}
      label={t(`contribute.field.${textKey}.label`)}
      placeholder={t(`contribute.field.${textKey}.placeholder`)}
      multiline={name === "example" || name === "message"}
      style={isTall && styles.tallInput}
    />
  ));
}

function listFields({ kind, headwordLanguage }: FormValues): FieldLayout[] {
  switch (kind) {
    case "new_word":
      return [
        { name: "headword", textKey: "zazakiWord" },
        { name: "turkish", textKey: "meaning" },
        { name: "example", textKey: "example" },
        { name: "message", textKey: "region" },
      ];
    case "pronunciation":
      return [{ name: "message", textKey: "region" }];
    case "missing":
      return [
        { name: "headword", textKey: headwordLanguage === "zza" ? "zazakiWord" : "turkishWord" },
        { name: "message", textKey: "context" },
      ];
    case "correction":
      return [
        { name: "message", textKey: "problem", isTall: true },
        { name: "turkish", textKey: "correctMeaning" },
        { name: "example", textKey: "example" },
      ];
    case "contact":
      return [
        { name: "subject", textKey: "subject" },
        { name: "message", textKey: "message", isTall: true },
      ];
  }
}

const styles = StyleSheet.create({
  tallInput: { minHeight: 120 },
});
