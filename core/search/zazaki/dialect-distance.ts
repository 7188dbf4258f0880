import { addWordBoundaries, SOUND_RULES, type SoundRule } from "./sound-correspondences";

/** The rules that can start at a character of the word and a character of the target, cached by the two codes. */
const rulesByCharacterPair = new Map<number, SoundRule[]>();

/** Returns the lowest total cost of the sound rules that turn `key` into `targetKey`, or Infinity above `maxCost`. */
export function getDialectDistance(key: string, targetKey: string, maxCost: number): number {
  return getRemainingCost(addWordBoundaries(key), 0, addWordBoundaries(targetKey), 0, maxCost);
}

function getRemainingCost(
  word: string,
  wordIndex: number,
  target: string,
  targetIndex: number,
  maxCost: number,
): number {
  if (wordIndex === word.length) {
    return 0;
  }
  const wordCode = word.charCodeAt(wordIndex);
  const targetCode = target.charCodeAt(targetIndex);
  let lowestCost =
    wordCode === targetCode ? getRemainingCost(word, wordIndex + 1, target, targetIndex + 1, maxCost) : Infinity;
  const rules = listRules(wordCode, targetCode);
  if (rules.length === 0) {
    return lowestCost;
  }
  for (const { source, replacement, cost } of rules) {
    if (cost <= maxCost && word.startsWith(source, wordIndex) && target.startsWith(replacement, targetIndex)) {
      const remainingCost = getRemainingCost(
        word,
        wordIndex + source.length,
        target,
        targetIndex + replacement.length,
        maxCost - cost,
      );
      lowestCost = Math.min(lowestCost, cost + remainingCost);
    }
  }
  return lowestCost;
}

function listRules(wordCode: number, targetCode: number): SoundRule[] {
  const pair = (wordCode << 16) | targetCode;
  let rules = rulesByCharacterPair.get(pair);
  if (rules === undefined) {
    rules = SOUND_RULES.filter((rule) => canStartAt(rule.source, wordCode) && canStartAt(rule.replacement, targetCode));
    rulesByCharacterPair.set(pair, rules);
  }
  return rules;
}

function canStartAt(spelling: string, characterCode: number): boolean {
  return spelling === "" || spelling.charCodeAt(0) === characterCode;
}
