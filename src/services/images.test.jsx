import { ImageManipulator } from "expo-image-manipulator";

import { createImages } from "./images.js";

const COMPLETE_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const OPTIONS = { uri: "file:///cache/picked.heic", maxEdgePx: 2048, quality: 0.7 };

/** Reproduces the native manipulator for a source of the given upright size, or null if corrupt. */
function setUpImages(sourceSize, { savedBytes = COMPLETE_JPEG } = {}) {
  const native = { objectCount: 0, peakObjectCount: 0, saveOptions: null };

  function allocateObject(properties) {
    native.objectCount += 1;
    native.peakObjectCount = Math.max(native.peakObjectCount, native.objectCount);
    return { ...properties, release: () => (native.objectCount -= 1) };
  }

  function createImageRef(size) {
    return allocateObject({
      ...size,
      async saveAsync(saveOptions) {
        native.saveOptions = saveOptions;
        return { uri: "file:///cache/result.jpg", ...size, base64: null };
      },
    });
  }

  jest.spyOn(ImageManipulator, "manipulate").mockImplementation(() => {
    let size = sourceSize;
    return allocateObject({
      resize({ width, height }) {
        const ratio = size.width / size.height;
        size = { width: width ?? height * ratio, height: height ?? width / ratio };
        return this;
      },
      async renderAsync() {
        if (!size) throw new Error("Loading bitmap failed");
        return createImageRef(size);
      },
    });
  });

  return { images: createImages({ readBytes: async () => savedBytes }), native };
}

test.each([
  [
    { width: 8000, height: 6000 },
    { width: 2048, height: 1536 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 1536, height: 2048 },
  ],
])("limits the long edge of %j", async (sourceSize, expectedSize) => {
  const { images } = setUpImages(sourceSize);

  expect(await images.resizeToJpeg(OPTIONS)).toMatchObject(expectedSize);
});

test("does not enlarge a small image", async () => {
  const { images } = setUpImages({ width: 640, height: 480 });

  expect(await images.resizeToJpeg(OPTIONS)).toMatchObject({ width: 640, height: 480 });
});

test("encodes a HEIC image as JPEG even when it needs no resizing", async () => {
  const { images, native } = setUpImages({ width: 640, height: 480 });

  await images.resizeToJpeg(OPTIONS);

  expect(native.saveOptions).toEqual({ format: "jpeg", compress: 0.7 });
});

test("releases every native object", async () => {
  const { images, native } = setUpImages({ width: 8000, height: 6000 });

  await images.resizeToJpeg(OPTIONS);

  expect(native.objectCount).toBe(0);
});

test("releases the context of an unreadable image", async () => {
  const { images, native } = setUpImages(null);

  await expect(images.resizeToJpeg(OPTIONS)).rejects.toThrow(OPTIONS.uri);

  expect(native.objectCount).toBe(0);
});

test("holds one context and one image at a time for concurrent calls", async () => {
  const { images, native } = setUpImages({ width: 640, height: 480 });

  await Promise.all([images.resizeToJpeg(OPTIONS), images.resizeToJpeg(OPTIONS)]);

  expect(native.peakObjectCount).toBe(2);
});

test("rejects a JPEG that a full disk truncated", async () => {
  const savedBytes = COMPLETE_JPEG.slice(0, 3);
  const { images } = setUpImages({ width: 640, height: 480 }, { savedBytes });

  await expect(images.resizeToJpeg(OPTIONS)).rejects.toThrow("truncated");
});
