import memoize from "lodash/memoize";
import times from "lodash/times";
import { SYLLABLE_COUNTS, type Weights, type WordShape } from "./word-shapes";

// The Park–Miller generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

const expandWeights = memoize((weights: Weights) =>
  Object.entries(weights).flatMap(([value, weight]) => times(weight, () => value)),
);

/** Seeded random choices. */
export class Sampler {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  /** Returns a number in the open interval (0, 1). */
  sampleFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  sampleBoolean(probability: number): boolean {
    return this.sampleFraction() < probability;
  }

  sampleItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.sampleFraction() * items.length)];
    if (item === undefined) {
      throw new Error("Cannot sample from empty items");
    }
    return item;
  }

  sampleWeighted(weights: Weights): string {
    return this.sampleItem(expandWeights(weights));
  }

  sampleCount(weights: Weights): number {
    return Number(this.sampleWeighted(weights));
  }

  sampleWord(shape: WordShape, syllableCount = this.sampleCount(SYLLABLE_COUNTS)): string {
    const syllables = times(syllableCount, (index) => {
      const onset = index === 0 && this.sampleBoolean(0.15) ? "" : this.sampleWeighted(shape.consonants);
      const hasCoda = this.sampleBoolean(index === syllableCount - 1 ? 0.7 : 0.3);
      return onset + this.sampleWeighted(shape.vowels) + (hasCoda ? this.sampleWeighted(shape.finalConsonants) : "");
    });
    return syllables.join("");
  }
}
