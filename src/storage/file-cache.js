import pLimit from "p-limit";

import { runStorageOperation } from "./storage-error.js";

// Eviction frees more than the excess, so that it does not run again after the next file.
const EVICTION_TARGET_RATIO = 0.8;

/**
 * Creates a cache of files that can be downloaded again. Above `maxBytes` the oldest are removed.
 *
 * @param {object} options
 * @param {object} options.files The files service.
 * @param {string} options.directory Owned by this cache, which touches nothing outside it.
 * @param {number} options.maxBytes
 */
export function createFileCache({ files, directory, maxBytes }) {
  const runExclusive = pLimit(1);
  let totalBytes = null;

  function getPath(name) {
    return `${directory}/${name}`;
  }

  async function evictOldestFiles() {
    const cachedFiles = [];
    for (const name of await files.listFileNames(directory)) {
      cachedFiles.push({ name, ...(await files.getFileInfo(getPath(name))) });
    }
    cachedFiles.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);

    totalBytes = cachedFiles.reduce((sum, { size }) => sum + size, 0);
    for (const { name, size } of cachedFiles) {
      if (totalBytes <= maxBytes * EVICTION_TARGET_RATIO) return;
      await files.removePath(getPath(name));
      totalBytes -= size;
    }
  }

  function runUpdate(operation, task) {
    return runExclusive(() => runStorageOperation(operation, task));
  }

  function addFile(name, byteCount, writeFile) {
    return runUpdate(`write ${getPath(name)}`, async () => {
      totalBytes ??= await files.getDirectorySize(directory);
      if (totalBytes + byteCount > maxBytes) await evictOldestFiles();
      await writeFile(getPath(name));
      totalBytes += byteCount;
      return getPath(name);
    });
  }

  return {
    listNames: () => files.listFileNames(directory),

    /** Resolves to the path of a cached file, or null. */
    async findPath(name) {
      return (await files.exists(getPath(name))) ? getPath(name) : null;
    },

    /** Resolves to the path of the new file. */
    writeFile(name, bytes) {
      return addFile(name, bytes.length, (path) => files.writeBytes(path, bytes));
    },

    /** Moves a file into the cache. Does nothing if `sourcePath` is absent. */
    async moveFileIn(name, sourcePath) {
      const info = await files.getFileInfo(sourcePath);
      if (info) await addFile(name, info.size, (path) => files.moveFile(sourcePath, path));
    },

    removeFiles(names) {
      return runUpdate(`remove from ${directory}`, async () => {
        const cachedNames = new Set(await files.listFileNames(directory));
        for (const name of names) {
          if (cachedNames.has(name)) await files.removePath(getPath(name));
        }
        totalBytes = null;
      });
    },

    removeAllFiles() {
      return runUpdate(`remove ${directory}`, async () => {
        await files.removePath(directory);
        totalBytes = 0;
      });
    },
  };
}
