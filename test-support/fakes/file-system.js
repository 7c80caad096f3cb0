const CACHE_URI = "file:///cache/";

/**
 * Creates an in-memory file system with a cache directory that can be emptied and a document
 * directory that can move, as both do on a phone.
 *
 * @param {{ isFull: boolean, freeBytes: number }} disk Shared with the fake key-value store.
 */
export function createFakeFileSystem(disk) {
  const documents = new Map();
  const cacheFiles = new Map();
  let documentUri = "file:///app-1/documents/";
  let fileCount = 0;

  function readBytes(path) {
    if (!documents.has(path)) throw new Error(`File ${path} does not exist`);
    return documents.get(path).bytes;
  }

  function readUri(uri) {
    if (uri.startsWith(documentUri)) return readBytes(uri.slice(documentUri.length));
    if (!cacheFiles.has(uri)) throw new Error(`File ${uri} does not exist`);
    return cacheFiles.get(uri);
  }

  function putFile(path, bytes) {
    fileCount += 1;
    documents.set(path, { bytes, modifiedAtMs: fileCount });
  }

  function writeFile(path, content) {
    if (disk.isFull) throw new Error("No space left on device");
    putFile(path, Buffer.from(content));
    disk.writtenByteCount += content.length;
  }

  function listPaths(directory) {
    return [...documents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  const operations = {
    getUri: (path) => documentUri + path,
    exists: (path) => documents.has(path),
    readText: (path) => readBytes(path).toString(),
    readBase64: (path) => readBytes(path).toString("base64"),
    writeText: writeFile,
    writeBytes: writeFile,
    getFreeBytes: () => (disk.isFull ? 0 : disk.freeBytes),
    getDirectorySize: (directory) =>
      listPaths(directory).reduce((sum, path) => sum + readBytes(path).length, 0),
    listFileNames: (directory) => [
      ...new Set(
        listPaths(directory).map((path) => path.slice(directory.length + 1).split("/")[0]),
      ),
    ],

    getFileInfo(path) {
      const file = documents.get(path);
      return file ? { size: file.bytes.length, modifiedAtMs: file.modifiedAtMs } : null;
    },

    importFile(sourceUri, path) {
      putFile(path, readUri(sourceUri));
      cacheFiles.delete(sourceUri);
    },

    moveFile(sourcePath, targetPath) {
      putFile(targetPath, readBytes(sourcePath));
      documents.delete(sourcePath);
    },

    removePath(path) {
      if (documents.delete(path)) return;
      for (const filePath of listPaths(path)) documents.delete(filePath);
    },
  };

  return {
    documents,
    readBytes,
    readUri,
    emptyCacheDirectory: () => cacheFiles.clear(),

    /** Returns the paths of the document directory that contain `text`. */
    findPaths: (text) => [...documents.keys()].filter((path) => path.includes(text)),

    moveDocumentDirectory() {
      documentUri = "file:///app-2/documents/";
    },

    /** Returns the URI of a new file in the cache directory. */
    writeCacheFile(bytes) {
      fileCount += 1;
      cacheFiles.set(CACHE_URI + fileCount, Buffer.from(bytes));
      return CACHE_URI + fileCount;
    },

    /** @param {() => Promise<void>} enterCall Awaited before each step at which the app can die. */
    createService(enterCall) {
      return Object.fromEntries(
        Object.entries(operations).map(([name, operation]) => [
          name,
          (...parameters) => enterCall().then(() => operation(...parameters)),
        ]),
      );
    },
  };
}
