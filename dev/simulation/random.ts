export interface RandomGenerator {
  getNumber(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  /** Undefined only for an empty list. */
  pickItem<Item>(items: readonly Item[]): Item | undefined;
}

/** A linear congruential generator: equal seeds give equal sequences. */
export function createRandomGenerator(seed: number): RandomGenerator {
  // Multiplicative hashing separates the sequences of consecutive seeds.
  let state = Math.imul(seed, 2_654_435_761);

  function getFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  return {
    getNumber: (min, max) => min + (max - min) * getFraction(),
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[Math.floor(getFraction() * items.length)],
  };
}
