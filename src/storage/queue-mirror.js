import { ignoreStorageError, runStorageOperation } from "./storage-error.js";

const EXTENSION = ".json";

/**
 * Keeps a copy of each queue entry in a file, because AsyncStorage replaces a database that fails
 * to open with an empty one and reports no error.
 */
export function createQueueMirror({ files, directory }) {
  function getPath(writeId) {
    return `${directory}/${writeId}${EXTENSION}`;
  }

  return {
    async listWriteIds() {
      const names = await runStorageOperation(`list ${directory}`, () =>
        files.listFileNames(directory),
      );
      return names.map((name) => name.slice(0, -EXTENSION.length));
    },

    /** Resolves to undefined for a damaged file, which must not keep the other entries closed. */
    readEntry(writeId) {
      const path = getPath(writeId);
      return runStorageOperation(`read ${path}`, async () =>
        JSON.parse(await files.readText(path)),
      ).catch(ignoreStorageError);
    },

    /**
     * Never fails the save: the entry is already committed, and the next launch copies it again.
     */
    writeEntry(entry) {
      const path = getPath(entry.write.id);
      return runStorageOperation(`write ${path}`, () =>
        files.writeText(path, JSON.stringify(entry)),
      ).catch(ignoreStorageError);
    },

    removeEntry(entry) {
      const path = getPath(entry.write.id);
      return runStorageOperation(`remove ${path}`, () => files.removePath(path));
    },
  };
}
