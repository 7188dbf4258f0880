import { normalizeText } from "@/core/text/normalize-text";

/** Returns a function that resolves a key or one of its aliases, ignoring case, diacritics and punctuation. */
export function createAliasLookup<Key extends string>(
  aliasesByKey: Record<Key, string[]>,
): (text: string) => Key | undefined {
  const keys = Object.keys(aliasesByKey) as Key[];
  const keysByAlias = new Map(
    keys.flatMap((key) => [key, ...aliasesByKey[key]].map((alias) => [normalizeText(alias), key] as const)),
  );
  return (text) => keysByAlias.get(normalizeText(text));
}
