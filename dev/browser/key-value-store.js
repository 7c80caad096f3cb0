import { createStore, del, delMany, get, getMany, keys, set, setMany } from "idb-keyval";

/** Creates AsyncStorage's interface on IndexedDB. Its own web version holds only 5 MB. */
export function createKeyValueStore() {
  const store = createStore("traptally-values", "values");

  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys(store),
    async multiGet(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
  };
}
