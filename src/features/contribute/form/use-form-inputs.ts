import { useEffect } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { MAX_FIELD_LENGTHS } from "@/core/api/contribution";
import { getFieldIssueCode } from "@/core/api/text-schemas";
import type { AppTextInputProps } from "@/src/lib/components/app-text-input";
import { useDictionaryInput } from "@/src/lib/hooks/use-dictionary-input";
import type { FormValues, TextFieldName } from "./form-values";
import type { ContributionFormState } from "./use-contribution-form";

type Control = ContributionFormState["control"];
type InputProps = AppTextInputProps & { error?: string; counter?: string };

/** The `TextField` props of each field, apart from its label. */
export type FormInputs = Record<TextFieldName, InputProps>;

interface PlainInputProps extends InputProps {
  ref: (input: TextInput | null) => void;
  value: string;
  onChangeText: (text: string) => void;
}

interface LetterRowProps {
  language: "zazaki" | "turkish";
  onInsert: (letter: string) => void;
}

/** `letterRowProps` belong to the focused dictionary field, and are undefined when no such field has the focus. */
export function useFormInputs(
  control: Control,
  { kind, headwordLanguage }: FormValues,
): { inputs: FormInputs; letterRowProps: LetterRowProps | undefined } {
  const headword = useDictionaryField(control, "headword", headwordLanguage === "zza" ? "zazaki" : "turkish");
  const turkish = useDictionaryField(control, "turkish", "turkish");
  const example = useDictionaryField(control, "example", "zazaki");
  const subject = usePlainField(control, "subject");
  // A comment on a word quotes Zazaki spellings. A contact message is prose.
  const message = useDictionaryField(control, "message", kind === "contact" ? null : "zazaki");
  return {
    inputs: {
      headword: headword.inputProps,
      turkish: turkish.inputProps,
      example: example.inputProps,
      subject,
      message: message.inputProps,
    },
    letterRowProps:
      headword.letterRowProps ?? turkish.letterRowProps ?? example.letterRowProps ?? message.letterRowProps,
  };
}

function usePlainField(control: Control, name: TextFieldName): PlainInputProps {
  const { t } = useTranslation();
  // A correction needs no message once it has a meaning or an example.
  const rules = name === "turkish" || name === "example" ? { deps: "message" as const } : undefined;
  const { field, fieldState } = useController({ control, name, rules });
  const maxLength = MAX_FIELD_LENGTHS[name];
  const { length } = field.value.trim().normalize("NFC");
  const issueCode = getFieldIssueCode(fieldState.error?.message);
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    counter: length === 0 ? undefined : t("common.characterCount", { length, maxLength }),
    error: fieldState.invalid ? t(`contribute.fieldIssue.${issueCode}`, { maxLength }) : undefined,
  };
}

/** With a null `language`, the field keeps the keyboard's corrections and has no special letters. */
function useDictionaryField(
  control: Control,
  name: TextFieldName,
  language: LetterRowProps["language"] | null,
): { inputProps: InputProps; letterRowProps: LetterRowProps | undefined } {
  const { ref: registerInput, ...plainProps } = usePlainField(control, name);
  const { inputProps, isFocused, insertLetter } = useDictionaryInput(plainProps.value, plainProps.onChangeText);

  // The form moves the focus to its first invalid input.
  useEffect(() => registerInput(inputProps.ref.current), [registerInput, inputProps.ref]);

  if (language === null) {
    return { inputProps: { ...plainProps, ref: inputProps.ref }, letterRowProps: undefined };
  }
  return {
    inputProps: { ...plainProps, ...inputProps },
    letterRowProps: isFocused ? { language, onInsert: insertLetter } : undefined,
  };
}
