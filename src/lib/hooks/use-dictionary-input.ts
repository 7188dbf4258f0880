import { type RefObject, useEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";
import type { AppTextInputProps } from "@/src/lib/components/app-text-input";

// A hardware keyboard or pointer moves the focus to a letter key before it presses it; the key must still exist then.
const BLUR_DELAY_MS = 300;

interface Selection {
  start: number;
  end: number;
}

interface DictionaryInput {
  /** Spread onto the input. Turns off the corrections that a Turkish or German keyboard would apply. */
  inputProps: AppTextInputProps & { ref: RefObject<TextInput | null> };
  isFocused: boolean;
  /** Replaces the selection with `letter` and moves the cursor behind it. */
  insertLetter: (letter: string) => void;
}

/** Connects a controlled input for dictionary text to a `SpecialLetterRow`. */
export function useDictionaryInput(value: string, onChangeText: (text: string) => void): DictionaryInput {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<Selection | null>(null);
  const editedTextRef = useRef(value);
  const blurTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [requestedSelection, setRequestedSelection] = useState<Selection>();
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => () => clearTimeout(blurTimerRef.current), []);

  // iOS emits no selection event when the app replaces `value`, so the stored selection would refer to the old text.
  useEffect(() => {
    if (value !== editedTextRef.current) {
      selectionRef.current = null;
    }
  }, [value]);

  function editText(text: string): void {
    editedTextRef.current = text;
    onChangeText(text);
  }

  function insertLetter(letter: string): void {
    const { start, end } = selectionRef.current ?? { start: value.length, end: value.length };
    const textBeforeCursor = value.slice(0, start) + letter;
    selectionRef.current = { start: textBeforeCursor.length, end: textBeforeCursor.length };
    setRequestedSelection(selectionRef.current);
    editText(textBeforeCursor + value.slice(end));
  }

  // The selection is controlled for one render only: a permanently controlled cursor jumps while typing on Android.
  useEffect(() => {
    if (requestedSelection !== undefined) {
      inputRef.current?.focus();
      setRequestedSelection(undefined);
    }
  }, [requestedSelection]);

  return {
    isFocused,
    insertLetter,
    inputProps: {
      ref: inputRef,
      value,
      onChangeText: editText,
      selection: requestedSelection,
      autoCapitalize: "none",
      autoComplete: "off",
      autoCorrect: false,
      spellCheck: false,
      onSelectionChange(event) {
        selectionRef.current = event.nativeEvent.selection;
      },
      onFocus() {
        clearTimeout(blurTimerRef.current);
        setIsFocused(true);
      },
      onBlur() {
        blurTimerRef.current = setTimeout(() => setIsFocused(false), BLUR_DELAY_MS);
      },
    },
  };
}
