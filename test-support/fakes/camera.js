import sharp from "sharp";

/** Resolves to the bytes of a plain JPEG. */
export function createJpeg({ width = 64, height = 48, color = "#6b8e5a" } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

/** Creates the images service on sharp, so that tests see real JPEG files. */
export function createFakeImages(fileSystem) {
  return {
    async resizeToJpeg({ uri, maxEdgePx, quality }) {
      const { data, info } = await sharp(fileSystem.readUri(uri))
        .rotate()
        .resize(maxEdgePx, maxEdgePx, { fit: "inside", withoutEnlargement: true })
        .jpeg({ quality: quality * 100 })
        .toBuffer({ resolveWithObject: true });
      return { uri: fileSystem.writeCacheFile(data), width: info.width, height: info.height };
    },
  };
}

/** Creates a camera and photo library. Without `selectPhotos`, each request yields one JPEG. */
export function createFakeCamera(fileSystem) {
  const state = {
    permissions: { camera: "granted", library: "granted" },
    isKeptOpen: false,
    openCount: 0,
  };
  let selection = null;
  let pendingPhotos = [];

  async function pickPhotos() {
    const photos = (selection ?? [{ bytes: await createJpeg() }]).map(
      ({ bytes, takenAt = null }) => ({ uri: fileSystem.writeCacheFile(bytes), takenAt }),
    );
    selection = null;
    state.openCount += 1;
    if (!state.isKeptOpen) return photos;

    // Android delivers the result to the next launch if it kills the app behind the camera.
    pendingPhotos = photos;
    return new Promise(() => {});
  }

  return Object.assign(state, {
    /** Sets the `{ bytes, takenAt }` photos that the next request yields. */
    selectPhotos(photos) {
      selection = photos;
    },

    service: {
      getPermissions: async () => state.permissions,
      takePhoto: pickPhotos,
      pickPhotos,
      getPendingPhotos: async () => pendingPhotos.splice(0),
    },
  });
}
