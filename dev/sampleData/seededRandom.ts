import { v4 as createUuidV4 } from 'uuid';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface SeededRandom {
  /** From 0 up to, but not including, `limit`. */
  generateInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  generateId(): string;
}

/** A Lehmer generator. The same seed always gives the same values. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function generateInteger(limit: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return Math.floor((state / MODULUS) * limit);
  }

  return {
    generateInteger,
    pickItem: items => items[generateInteger(items.length)],
    generateId: () =>
      createUuidV4({ random: Uint8Array.from({ length: 16 }, () => generateInteger(256)) }),
  };
}
