import { createStore } from "zustand/vanilla";

import { ignoreStorageError } from "../storage/storage-error.js";

/** Opens the store of a user's small remembered values, such as the map view, keyed by name. */
export async function openPreferenceStore({ userStorage }) {
  const storage = userStorage.withPrefix("preferences/");
  const keys = await storage.listKeys("");
  const values = await storage.readValues(keys);
  const store = createStore(() =>
    Object.fromEntries(keys.map((key, index) => [key, values[index]])),
  );

  return {
    ...store,

    /** A preference that cannot be stored still applies until the app closes. */
    async setPreference(key, value) {
      store.setState({ [key]: value });
      await storage.writeValue(key, value).catch(ignoreStorageError);
    },

    async removePreferences(keyPrefix) {
      const removedKeys = await storage.listKeys(keyPrefix);
      await storage.removeValues(removedKeys);
      store.setState(Object.fromEntries(removedKeys.map((key) => [key, undefined])));
    },
  };
}
