import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import pLimit from "p-limit";

function hasJpegEndMarker(bytes) {
  return bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
}

async function renderJpeg({ uri, maxEdgePx, quality }) {
  const context = ImageManipulator.manipulate(uri);
  let original;
  let resized;
  try {
    // Rendering applies the EXIF orientation, so these are the upright dimensions.
    original = await context.renderAsync();
    const longEdge = original.width >= original.height ? "width" : "height";
    // `resize` enlarges a small image, and distorts when it is given both edges.
    if (original[longEdge] > maxEdgePx) {
      resized = await context.resize({ [longEdge]: maxEdgePx }).renderAsync();
    }
    return await (resized ?? original).saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } catch (cause) {
    throw new Error(`Failed to convert ${uri} to JPEG`, { cause });
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

/**
 * Creates the image service.
 *
 * @param {object} options
 * @param {(uri: string) => Promise<Uint8Array>} options.readBytes Reads a manipulator result.
 */
export function createImages({ readBytes }) {
  // Decoding is at full size: 8000 x 6000 pixels take 192 MB.
  const runSerially = pLimit(1);

  return {
    /** Writes an upright JPEG, never enlarged, to the cache directory. */
    async resizeToJpeg(options) {
      const { uri, width, height } = await runSerially(() => renderJpeg(options));
      // Android ignores the encoder's result, so a full disk gives a truncated file and no error.
      if (!hasJpegEndMarker(await readBytes(uri))) {
        throw new Error(`The JPEG written to ${uri} is truncated`);
      }
      return { uri, width, height };
    },
  };
}
