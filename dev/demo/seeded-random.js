import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

/** Creates a source of repeatable random values. */
export function createSeededRandom(seed) {
  const generator = mersenne(seed);

  function getNumber(min = 0, max = 1) {
    return min + uniformFloat64(generator) * (max - min);
  }

  function getInteger(min, max) {
    return Math.floor(getNumber(min, max + 1));
  }

  return {
    getNumber,
    getInteger,
    getBoolean: (probability) => getNumber() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    createId: () =>
      "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => getInteger(0, 15).toString(16)),
  };
}
