/** A stem that the regular rules cannot derive from its infinitive. */
export interface VerbStem {
  stem: string;
  tense: "present" | "past";
  infinitive: string;
}
