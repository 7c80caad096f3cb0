const MAX_READABLE_BYTES = 2 * 1024 * 1024;
const MAX_MANIFEST_VALUE_LENGTH = 1024;

/**
 * Creates an in-memory AsyncStorage with the limits of both platforms: Android cannot read a value
 * above 2 MB, `multiSet` is not atomic on iOS, and `multiGet` is deferred past later writes.
 *
 * iOS deletes the file of a long value before it rewrites its manifest of keys. A removal therefore
 * fails on a full disk, and an incomplete one leaves a listed key whose value is null.
 *
 * @param {{ isFull: boolean }} disk Shared with the fake file system.
 */
export function createFakeKeyValueStore(disk) {
  const values = new Map();

  function readValue(key) {
    const value = values.get(key) ?? null;
    if (value?.length > MAX_READABLE_BYTES / 3 && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  }

  function writeValue(key, value) {
    if (disk.isFull) throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    values.set(key, value);
    disk.writtenByteCount += value.length;
  }

  /** @param {() => Promise<void>} enterCall Awaited before each step at which the app can die. */
  function createService(enterCall) {
    return {
      getItem: (key) => enterCall().then(() => readValue(key)),
      setItem: (key, value) => enterCall().then(() => writeValue(key, value)),
      getAllKeys: () => enterCall().then(() => [...values.keys()]),

      async multiGet(keys) {
        await enterCall();
        await new Promise(setImmediate);
        return keys.map((key) => [key, readValue(key)]);
      },

      async multiSet(pairs) {
        if (pairs.length === 0) throw new Error("Expected array of key-value pairs");
        for (const [key, value] of pairs) {
          await enterCall();
          if (disk.isFull) throw [new Error("database or disk is full")];
          writeValue(key, value);
        }
      },

      async multiRemove(keys) {
        for (const key of keys) {
          await enterCall();
          if (values.get(key)?.length > MAX_MANIFEST_VALUE_LENGTH) {
            values.set(key, null);
            await enterCall();
          }
          if (disk.isFull) throw [new Error("Failed to write manifest file")];
          values.delete(key);
        }
      },
    };
  }

  return { values, createService };
}
