import type { TFunction } from "i18next";
import type { Entry } from "@/core/lexicon/entry";

type Grammar = Pick<Entry, "type" | "gender">;

/** Returns the translated word type and gender, each only when it is known. */
export function listGrammarLabels({ type, gender }: Grammar, t: TFunction): string[] {
  return [
    ...(type === "unspecified" ? [] : [t(`wordType.${type}`)]),
    ...(gender === "none" ? [] : [t(`gender.${gender}`)]),
  ];
}

export function formatGrammar(grammar: Grammar, t: TFunction): string {
  return listGrammarLabels(grammar, t).join(", ");
}
