const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

export interface Random {
  pick<Value>(values: readonly Value[]): Value;
  /** Returns an ID with the length and shape of a UUID. */
  createId(): string;
}

/** A Lehmer generator, for reproducible test data. */
export function createRandom(seed: number): Random {
  let state = (seed % (MODULUS - 1)) + 1;

  function getNextInteger(limit: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return Math.floor((state / MODULUS) * limit);
  }

  return {
    pick(values) {
      const value = values[getNextInteger(values.length)];
      if (value === undefined) throw new Error('pick requires a non-empty array of defined values');
      return value;
    },
    createId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getNextInteger(16).toString(16)),
  };
}
