function compareEntries(first, second) {
  if (first.key < second.key) return -1;
  return first.key === second.key ? 0 : 1;
}

/**
 * Returns a copy of `items` in ascending order of a string or number that is computed once each.
 */
export function sortByKey(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort(compareEntries)
    .map(({ item }) => item);
}
