import { runStorageOperation } from "../storage/storage-error.js";

/** The choices of the photo quality setting. */
export const PHOTO_QUALITIES = {
  small: { maxEdgePx: 1280, quality: 0.6 },
  standard: { maxEdgePx: 2048, quality: 0.7 },
  high: { maxEdgePx: 3072, quality: 0.8 },
};
export const DEFAULT_PHOTO_QUALITY = "standard";

const THUMBNAIL_QUALITY = { maxEdgePx: 320, quality: 0.7 };

async function writeResizedCopy({ files, images }, { sourcePath, targetPath, ...options }) {
  const { uri, width, height } = await images.resizeToJpeg({
    uri: await files.getUri(sourcePath),
    ...options,
  });
  await runStorageOperation(`write ${targetPath}`, () => files.importFile(uri, targetPath));
  return { width, height };
}

/**
 * Writes the upright JPEG and the thumbnail of a photo from its original file.
 *
 * @returns {Promise<{ width: number, height: number }>}
 */
export async function processPhoto({ services, photo, qualityName = DEFAULT_PHOTO_QUALITY }) {
  const size = await writeResizedCopy(services, {
    sourcePath: photo.originalUri,
    targetPath: photo.localUri,
    ...PHOTO_QUALITIES[qualityName],
  });
  await writeResizedCopy(services, {
    sourcePath: photo.localUri,
    targetPath: photo.thumbnailUri,
    ...THUMBNAIL_QUALITY,
  });
  return size;
}
