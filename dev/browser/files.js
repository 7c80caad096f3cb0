import { createStore, del, delMany, get, getMany, promisifyRequest, set } from "idb-keyval";

import { assertRelativePath } from "../../src/services/document-uri.js";

function encodeBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(",")[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/**
 * Creates the file service on IndexedDB, with one `{ blob, modifiedAtMs }` entry for each path.
 * Object URLs stand in for the cache directory. `readBlob` is an addition for other stand-ins.
 */
export function createFiles() {
  const store = createStore("traptally-files", "files");
  const objectUrlsByPath = new Map();

  async function readEntry(path) {
    assertRelativePath(path);
    return get(path, store);
  }

  async function readBlob(path) {
    const entry = await readEntry(path);
    if (!entry) throw new Error(`path must be an existing file, got ${path}`);
    return entry.blob;
  }

  async function writeBlob(path, blob) {
    assertRelativePath(path);
    await set(path, { blob, modifiedAtMs: Date.now() }, store);
    objectUrlsByPath.delete(path);
  }

  async function listDescendantPaths(directory) {
    assertRelativePath(directory);
    const range = IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
    return store("readonly", (objectStore) => promisifyRequest(objectStore.getAllKeys(range)));
  }

  return {
    readBlob,

    async getUri(path) {
      const entry = await readEntry(path);
      // As on a phone, a missing file has a URI that fails to load.
      if (!entry) return "data:,";
      if (!objectUrlsByPath.has(path)) objectUrlsByPath.set(path, URL.createObjectURL(entry.blob));
      return objectUrlsByPath.get(path);
    },

    exists: async (path) =>
      Boolean(await readEntry(path)) || (await listDescendantPaths(path)).length > 0,
    readText: async (path) => (await readBlob(path)).text(),
    readBase64: async (path) => encodeBase64(await readBlob(path)),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),

    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      await writeBlob(path, await response.blob());
      URL.revokeObjectURL(sourceUri);
    },

    async moveFile(sourcePath, targetPath) {
      await writeBlob(targetPath, await readBlob(sourcePath));
      if (sourcePath !== targetPath) await del(sourcePath, store);
    },

    removePath: async (path) => delMany([path, ...(await listDescendantPaths(path))], store),
    removeCacheFile: async (uri) => URL.revokeObjectURL(uri),

    async listFileNames(directory) {
      const paths = await listDescendantPaths(directory);
      return [...new Set(paths.map((path) => path.slice(directory.length + 1).split("/")[0]))];
    },

    async getFileInfo(path) {
      const entry = await readEntry(path);
      return entry ? { size: entry.blob.size, modifiedAtMs: entry.modifiedAtMs } : null;
    },

    async getDirectorySize(directory) {
      const entries = await getMany(await listDescendantPaths(directory), store);
      return entries.reduce((total, entry) => total + (entry?.blob.size ?? 0), 0);
    },

    async getFreeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
