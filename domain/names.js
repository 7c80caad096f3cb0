// Species and bait are free text. Spellings that differ in case or spacing are one name.

export const COMMON_SPECIES = [
  "Rat",
  "Stoat",
  "Possum",
  "Mouse",
  "Hedgehog",
  "Weasel",
  "Ferret",
  "Cat",
  "Rabbit",
  "Hare",
  "Ship rat",
  "Norway rat",
  "Kiore",
  "Pig",
  "Goat",
  "Deer",
  "Wallaby",
  "Fox",
  "Mink",
  "Squirrel",
  "Magpie",
  "Bird",
  "Unknown",
];

export const COMMON_BAITS = [
  "Egg",
  "Peanut butter",
  "Dried rabbit",
  "Fresh rabbit",
  "Mayonnaise",
  "Apple",
  "Chocolate",
  "Fish",
  "Cereal pellets",
  "Flour lure",
  "Possum dough",
  "Diphacinone",
  "Pindone",
  "Brodifacoum",
  "Cholecalciferol",
];

/** Returns the value under which two spellings are the same name. */
export function getNameKey(name) {
  return name.trim().replace(/\s+/g, " ").toLowerCase().normalize("NFC");
}

/** Returns `names` with only the first spelling of each. */
export function removeDuplicateNames(names) {
  const keys = names.map(getNameKey);
  return names.filter((name, index) => keys.indexOf(keys[index]) === index);
}

/**
 * Merges the totals of different spellings under the spelling with the highest total.
 *
 * @param {Map<string, number>} totalsBySpelling
 * @returns {{ name: string, total: number }[]} Highest total first.
 */
export function mergeSpellings(totalsBySpelling) {
  const rowsByKey = new Map();
  for (const [spelling, total] of [...totalsBySpelling].sort(
    (first, second) => second[1] - first[1],
  )) {
    const key = getNameKey(spelling);
    const name =
      rowsByKey.get(key)?.name ?? spelling.trim().replace(/^./u, (letter) => letter.toUpperCase());
    rowsByKey.set(key, { name, total: total + (rowsByKey.get(key)?.total ?? 0) });
  }
  return [...rowsByKey.values()].sort((first, second) => second.total - first.total);
}

/** Returns the values of `field` ("species" or "baitType") in `events`, most used first. */
export function listMostUsedNames(events, field) {
  const counts = new Map();
  for (const event of events) {
    const name = event[field];
    if (name && !event.voided) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return mergeSpellings(counts).map(({ name }) => name);
}
