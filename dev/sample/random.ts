export interface Random {
  /** Returns an integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  /** Returns true with the given probability. */
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: equal seeds give equal sequences. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER) % MODULUS;
  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));

  return {
    getInteger,
    getBoolean: probability => getFraction() < probability,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) {
        throw new RangeError('items must not be empty');
      }
      return item;
    },
  };
}
