import pLimit from "p-limit";

import { createFileCache } from "../storage/file-cache.js";

const MEGABYTE = 1024 * 1024;
const DEFAULT_MAX_BYTES = { full: 300 * MEGABYTE, thumbnail: 200 * MEGABYTE };
const CONCURRENT_DOWNLOADS = 2;

function getFileName(photo) {
  return `${photo.id}.jpg`;
}

/** Creates the bounded cache of photos that the server has. `size` is "full" or "thumbnail". */
export function createPhotoCache({ files, api, directory, maxBytes = DEFAULT_MAX_BYTES }) {
  function createSizeCache(size) {
    return {
      ...createFileCache({
        files,
        directory: `${directory}/photo-cache/${size}`,
        maxBytes: maxBytes[size],
      }),
      limitDownloads: pLimit(CONCURRENT_DOWNLOADS),
    };
  }

  const caches = { full: createSizeCache("full"), thumbnail: createSizeCache("thumbnail") };
  // Each thumbnail is prefetched once per launch, so an evicted one is not downloaded in a loop.
  let prefetchedNames = null;
  let isPrefetching = false;

  /** Resolves to the path of the photo's file on this phone, or null. */
  async function findPath(photo, size) {
    const unsentPath = size === "full" ? photo.localUri : photo.thumbnailUri;
    if (unsentPath && (await files.exists(unsentPath))) return unsentPath;
    return caches[size].findPath(getFileName(photo));
  }

  /** Like `findPath`, and downloads a photo that only the server has. */
  async function fetchPath(photo, size) {
    const localPath = await findPath(photo, size);
    if (localPath || !photo.remoteKey) return localPath;

    const bytes = await caches[size].limitDownloads(() =>
      api.downloadPhoto({ remoteKey: photo.remoteKey, size }),
    );
    return caches[size].writeFile(getFileName(photo), bytes);
  }

  return {
    findPath,
    fetchPath,

    /** Moves the files of an uploaded photo into the cache, where they can be evicted. */
    async addUploadedPhoto(photo) {
      await caches.full.moveFileIn(getFileName(photo), photo.localUri);
      await caches.thumbnail.moveFileIn(getFileName(photo), photo.thumbnailUri);
    },

    /** Downloads missing thumbnails. It stops at an outage, and the next call continues. */
    async prefetchThumbnails(photos) {
      if (isPrefetching) return;
      isPrefetching = true;
      try {
        prefetchedNames ??= new Set(await caches.thumbnail.listNames());
        for (const photo of photos) {
          if (prefetchedNames.has(getFileName(photo))) continue;
          await fetchPath(photo, "thumbnail").catch((error) => {
            if (error.code !== "not_found") throw error;
          });
          prefetchedNames.add(getFileName(photo));
        }
      } finally {
        isPrefetching = false;
      }
    },

    async removePhotos(photos) {
      await caches.full.removeFiles(photos.map(getFileName));
      await caches.thumbnail.removeFiles(photos.map(getFileName));
    },

    async removeAllPhotos() {
      await caches.full.removeAllFiles();
      await caches.thumbnail.removeAllFiles();
      prefetchedNames = new Set();
    },
  };
}
