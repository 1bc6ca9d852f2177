import seedrandom from "seedrandom";

export interface Random {
  getNumber(min: number, max: number): number;
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<T>(items: readonly T[]): T;
}

/** Creates a generator whose sequence depends on `seed` alone. */
export function createRandom(seed: string): Random {
  const getFraction = seedrandom.alea(seed);
  return {
    getNumber: (min, max) => min + getFraction() * (max - min),
    getInteger: (min, max) => min + Math.floor(getFraction() * (max - min + 1)),
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[Math.floor(getFraction() * items.length)]!,
  };
}
