const PARENTHESIZED_REMARK = /\([^()]*\)/g;
const EQUIVALENT_SEPARATOR = /[,;]/;

/** Returns the Turkish equivalents that `sense` lists, without remarks in parentheses. */
export function splitEquivalents(sense: string): string[] {
  return sense
    .replace(PARENTHESIZED_REMARK, "")
    .split(EQUIVALENT_SEPARATOR)
    .map((equivalent) => equivalent.trim())
    .filter((equivalent) => equivalent !== "");
}
