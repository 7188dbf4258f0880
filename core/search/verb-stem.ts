export interface VerbStem {
  stem: string;
  infinitive: string;
}
