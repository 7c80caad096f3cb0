// Files of photos that the server does not have yet. No cache eviction reaches their directory.

import { runStorageOperation } from "./storage-error.js";

/** Returns the paths of a new photo, relative to the document directory, which can move. */
export function getUnsentPhotoPaths(directory, photoId) {
  const basePath = `${directory}/photos/${photoId}`;
  return {
    originalUri: `${basePath}.original.jpg`,
    localUri: `${basePath}.jpg`,
    thumbnailUri: `${basePath}.thumbnail.jpg`,
  };
}

/** Removes every file of `photos`. */
export async function removeUnsentPhotoFiles(files, photos) {
  const paths = photos.flatMap((photo) => [photo.originalUri, photo.localUri, photo.thumbnailUri]);
  for (const path of paths.filter(Boolean)) {
    await runStorageOperation(`remove ${path}`, () => files.removePath(path));
  }
}
