const collator = new Intl.Collator(undefined, { numeric: true });

/** Returns a copy of `items` in alphabetical order of their `field`. */
export function sortByName(items, field) {
  return [...items].sort((first, second) => collator.compare(first[field], second[field]));
}
