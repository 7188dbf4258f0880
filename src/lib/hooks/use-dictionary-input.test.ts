import { act, renderHook } from "@testing-library/react-native";
import { useState } from "react";
import { useDictionaryInput } from "./use-dictionary-input";

function useControlledInput() {
  const [text, setText] = useState("");
  return { text, setText, ...useDictionaryInput(text, setText) };
}

function renderInputWithCursor(index) {
  const { result } = renderHook(useControlledInput);
  result.current.inputProps.onSelectionChange({ nativeEvent: { selection: { start: index, end: index } } });
  return result;
}

test("appends a letter to text that the app set without a selection event", () => {
  const result = renderInputWithCursor(0);
  act(() => result.current.setText("biray"));

  act(() => result.current.insertLetter("ê"));

  expect(result.current.text).toBe("birayê");
});

test("keeps a cursor that was reported before the typed text", () => {
  const result = renderInputWithCursor(1);
  act(() => result.current.inputProps.onChangeText("ds"));

  act(() => result.current.insertLetter("ê"));

  expect(result.current.text).toBe("dês");
});
