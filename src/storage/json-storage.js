import pLimit from "p-limit";

import { runStorageOperation } from "./storage-error.js";

// AsyncStorage's multiGet is quadratic in its key count.
const KEYS_PER_READ = 100;

function createScope({ keyValueStore, runExclusive, prefix }) {
  function runOperation(name, key, task) {
    return runExclusive(() => runStorageOperation(`${name} ${prefix}${key}`, task));
  }

  function addPrefix(key) {
    return prefix + key;
  }

  function writeText(key, json) {
    return runOperation("setItem", key, () => keyValueStore.setItem(addPrefix(key), json));
  }

  async function readValues(keys) {
    const values = [];
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      await runOperation("multiGet", keys[start], async () => {
        const pairs = await keyValueStore.multiGet(
          keys.slice(start, start + KEYS_PER_READ).map(addPrefix),
        );
        for (const [, json] of pairs) values.push(JSON.parse(json));
      });
    }
    return values;
  }

  async function listKeys(keyPrefix) {
    const keys = await runOperation("getAllKeys", keyPrefix, () => keyValueStore.getAllKeys());
    const fullPrefix = addPrefix(keyPrefix);
    return keys.filter((key) => key.startsWith(fullPrefix)).map((key) => key.slice(prefix.length));
  }

  return {
    listKeys,
    readValues,

    /** Writes a value that is already serialized as JSON. */
    writeText,

    /** Resolves to null if `key` is absent. */
    readValue(key) {
      return runOperation("getItem", key, async () =>
        JSON.parse(await keyValueStore.getItem(addPrefix(key))),
      );
    },

    /** Omits the keys that have no value, which iOS still lists after an interrupted removal. */
    async readValuesByPrefix(keyPrefix) {
      const values = await readValues(await listKeys(keyPrefix));
      return values.filter((value) => value !== null);
    },

    writeValue(key, value) {
      return writeText(key, JSON.stringify(value));
    },

    /** Writes `[key, value]` pairs. On iOS a failure can leave only some of them written. */
    async writeValues(pairs) {
      if (pairs.length === 0) return;
      const jsonPairs = pairs.map(([key, value]) => [addPrefix(key), JSON.stringify(value)]);
      await runOperation("multiSet", pairs[0][0], () => keyValueStore.multiSet(jsonPairs));
    },

    async removeValues(keys) {
      if (keys.length === 0) return;
      await runOperation("multiRemove", keys[0], () =>
        keyValueStore.multiRemove(keys.map(addPrefix)),
      );
    },

    /** Resolves to the approximate size of all values. */
    async measureByteCount() {
      let byteCount = 0;
      for (const key of await listKeys("")) {
        const json = await runOperation("getItem", key, () =>
          keyValueStore.getItem(addPrefix(key)),
        );
        byteCount += json?.length ?? 0;
      }
      return byteCount;
    },

    /** Returns the same interface for the keys under `scopePrefix`. */
    withPrefix(scopePrefix) {
      return createScope({ keyValueStore, runExclusive, prefix: addPrefix(scopePrefix) });
    },
  };
}

/**
 * Wraps AsyncStorage as a store of JSON values. Calls run one at a time in call order, because
 * AsyncStorage defers `multiGet` past later writes. Every failure is a StorageError.
 */
export function createJsonStorage({ keyValueStore }) {
  return createScope({ keyValueStore, runExclusive: pLimit(1), prefix: "" });
}
