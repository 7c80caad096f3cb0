import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { HttpError } from "./errors.js";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const THUMBNAIL_EDGE_PX = 320;
// A small file can declare a huge image, and a progressive JPEG is decoded whole.
const MAX_PIXEL_COUNT = 64_000_000;

// Each file is decoded once, so the cache would only hold memory and file descriptors.
sharp.cache(false);

async function runWithFile(filePath, flags, callback) {
  const file = await fs.open(filePath, flags);
  try {
    return await callback(file);
  } finally {
    await file.close();
  }
}

function writeDurably(filePath, content) {
  return runWithFile(filePath, "wx", async (file) => {
    await file.writeFile(content);
    await file.sync();
  });
}

async function syncDirectory(directory) {
  // Windows cannot flush a directory.
  if (process.platform !== "win32") await runWithFile(directory, "r", (file) => file.sync());
}

function refuseImage(cause) {
  throw new HttpError("unsupported_media_type", `file must be a complete JPEG: ${cause.message}`);
}

async function decodeJpeg(filePath) {
  // Checked first, so that an upload never reaches the decoder of another format.
  const { buffer } = await runWithFile(filePath, "r", (file) =>
    file.read(Buffer.alloc(JPEG_SIGNATURE.length), 0, JPEG_SIGNATURE.length),
  );
  if (!buffer.equals(JPEG_SIGNATURE)) refuseImage(new Error("the signature is missing"));

  const image = sharp(filePath, { failOn: "truncated", limitInputPixels: false, autoOrient: true });
  const { width, height } = (await image.metadata().catch(refuseImage)).autoOrient;
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `file must have at most ${MAX_PIXEL_COUNT} pixels, got ${width} x ${height}`;
    throw new HttpError("payload_too_large", message);
  }
  const thumbnail = await image
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 70 })
    .toBuffer()
    .catch(refuseImage);
  return { width, height, thumbnail };
}

/** Creates the store of photo files, which has one subdirectory of `directory` per project. */
export function createPhotoStore({ directory }) {
  function getPhotoPath({ projectId, remoteKey }, size) {
    const extension = size === "thumbnail" ? ".thumbnail.jpg" : ".jpg";
    return path.join(directory, projectId, remoteKey + extension);
  }

  async function removePhoto(photo) {
    await fs.rm(getPhotoPath(photo, "full"), { force: true });
    await fs.rm(getPhotoPath(photo, "thumbnail"), { force: true });
  }

  /**
   * Writes `chunks` and a thumbnail under a new key, and resolves once both are on disk. No row
   * refers to the key before then, so a partial file is never served.
   *
   * @returns {Promise<{ remoteKey: string, width: number, height: number }>} The upright size.
   */
  async function savePhoto({ projectId, chunks }) {
    const photo = { projectId, remoteKey: randomUUID() };
    const projectDirectory = path.join(directory, projectId);
    await fs.mkdir(projectDirectory, { recursive: true });
    try {
      await writeDurably(getPhotoPath(photo, "full"), chunks);
      const { width, height, thumbnail } = await decodeJpeg(getPhotoPath(photo, "full"));
      await writeDurably(getPhotoPath(photo, "thumbnail"), thumbnail);
      await Promise.all([projectDirectory, directory].map(syncDirectory));
      return { remoteKey: photo.remoteKey, width, height };
    } catch (error) {
      await removePhoto(photo);
      throw error;
    }
  }

  /** Resolves to `{ stream, byteCount }` for the "full" or "thumbnail" file of a photo. */
  async function openPhoto(photo, size) {
    const photoPath = getPhotoPath(photo, size);
    const byteCount = (await fs.stat(photoPath)).size;
    return { byteCount, stream: (await fs.open(photoPath)).createReadStream() };
  }

  function removeProjectPhotos(projectId) {
    return fs.rm(path.join(directory, projectId), { recursive: true, force: true });
  }

  return { savePhoto, openPhoto, removePhoto, removeProjectPhotos };
}
