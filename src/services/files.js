import { Directory, File, Paths } from "expo-file-system";

import { moveFileAtomically, recoverStagedFiles, writeFileAtomically } from "./atomic-files.js";
import { getDocumentUri } from "./document-uri.js";

const getFile = (path) => new File(getDocumentUri(path));
const getDirectory = (path) => new Directory(getDocumentUri(path));

/** Creates the file service. Every path is relative to the document directory. */
export function createFiles() {
  try {
    recoverStagedFiles();
  } catch (error) {
    // The app must still open. The staged files remain for the next launch.
    console.warn("Failed to recover staged files", error);
  }

  return {
    getUri: async (path) => getDocumentUri(path),
    exists: async (path) => Paths.info(getDocumentUri(path)).exists,
    readText: async (path) => getFile(path).text(),
    readBase64: async (path) => getFile(path).base64(),
    // Encoded here so that no native string conversion can drop a CSV file's byte order mark.
    writeText: async (path, text) => writeFileAtomically(path, new TextEncoder().encode(text)),
    writeBytes: async (path, bytes) => writeFileAtomically(path, bytes),
    importFile: async (sourceUri, path) => moveFileAtomically(sourceUri, path),
    moveFile: async (sourcePath, targetPath) =>
      moveFileAtomically(getDocumentUri(sourcePath), targetPath),

    /** Deletes a file or a directory tree, if it exists. */
    async removePath(path) {
      const { exists, isDirectory } = Paths.info(getDocumentUri(path));
      if (!exists) return;
      const entry = isDirectory ? getDirectory(path) : getFile(path);
      entry.delete();
    },

    /** Deletes a picker or manipulator result. A file outside the cache directory is kept. */
    async removeCacheFile(uri) {
      const file = new File(uri);
      if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
    },

    /**
     * Lists the names of the files and subdirectories, in no particular order. `info` is one native
     * call, where `list` constructs a native object for each entry.
     */
    listFileNames: async (directory) => getDirectory(directory).info().files ?? [],

    async getFileInfo(path) {
      const { exists, size, modificationTime } = getFile(path).info();
      return exists ? { size, modifiedAtMs: modificationTime } : null;
    },

    getDirectorySize: async (directory) => getDirectory(directory).info().size ?? 0,
    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}
