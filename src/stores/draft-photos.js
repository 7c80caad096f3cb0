import pLimit from "p-limit";

import { toTimestamp } from "../../domain/time.js";
import { ignoreStorageError, runStorageOperation, StorageError } from "../storage/storage-error.js";
import { getUnsentPhotoPaths, removeUnsentPhotoFiles } from "../storage/unsent-photos.js";
import { processPhoto } from "./photo-processing.js";

// An image that exhausts memory kills the app. The limit keeps that from repeating on each launch.
const MAX_AUTOMATIC_ATTEMPTS = 2;

/**
 * Creates the photo actions of the draft store. A draft's photo has a `status` of "processing",
 * "ready", "unreadable" or "storageFull".
 */
export function createDraftPhotoActions({
  services,
  directory,
  preferences,
  getDraft,
  updateDraft,
}) {
  const { files, camera, random, clock } = services;
  // Images are decoded at full size, so only one is processed at a time.
  const runProcessing = pLimit(1);
  const runningTasks = new Set();

  function trackTask(promise) {
    runningTasks.add(promise);
    return promise.finally(() => runningTasks.delete(promise));
  }

  function findPhoto(key, photoId) {
    return getDraft(key)?.photos.find((photo) => photo.id === photoId);
  }

  function updatePhoto(key, photoId, fields) {
    return updateDraft(key, ({ photos }) => ({
      photos: photos.map((photo) => (photo.id === photoId ? { ...photo, ...fields } : photo)),
    }));
  }

  async function processDraftPhoto(key, photo) {
    if (!findPhoto(key, photo.id)) return;
    await updatePhoto(key, photo.id, {
      status: "processing",
      attemptCount: photo.attemptCount + 1,
    });

    const result = await processPhoto({
      services,
      photo,
      qualityName: preferences.getState().photoQuality,
    }).then(
      (size) => ({ ...size, status: "ready" }),
      (error) => ({ status: error instanceof StorageError ? "storageFull" : "unreadable" }),
    );
    if (!findPhoto(key, photo.id)) return removeUnsentPhotoFiles(files, [photo]);

    const isStored = await updatePhoto(key, photo.id, result);
    if (isStored && result.status === "ready")
      await removeUnsentPhotoFiles(files, [{ originalUri: photo.originalUri }]);
  }

  function scheduleProcessing(key, photo) {
    return trackTask(runProcessing(processDraftPhoto, key, photo).catch(ignoreStorageError));
  }

  async function attachPhotos(key, pickedPhotos) {
    for (const { uri, takenAt } of pickedPhotos) {
      const id = random.createId();
      const photo = {
        id,
        ...getUnsentPhotoPaths(directory, id),
        takenAt: takenAt ?? toTimestamp(clock.getNowMs()),
        status: "processing",
        attemptCount: 0,
      };
      // The picker's file is in the cache directory, which the system may empty.
      await runStorageOperation(`write ${photo.originalUri}`, () =>
        files.importFile(uri, photo.originalUri),
      );
      await updateDraft(key, ({ photos }) => ({ photos: [...photos, photo] }));
      scheduleProcessing(key, photo);
    }
  }

  async function receivePhotos(key, pickerResult) {
    try {
      const pickedPhotos = await pickerResult;
      await trackTask(
        attachPhotos(key, pickedPhotos.slice(0, getDraft(key)?.awaitedPhotoCount ?? 0)),
      );
    } finally {
      await updateDraft(key, () => ({ awaitedPhotoCount: 0 }));
    }
  }

  return {
    /**
     * Opens the camera or the library and attaches up to `limit` photos to the draft.
     *
     * @param {string} key
     * @param {{ source: "camera" | "library", limit: number }} options
     */
    async addPhotos(key, { source, limit }) {
      // Android may kill the app while the picker is open, so the draft is stored first.
      await updateDraft(key, () => ({ awaitedPhotoCount: limit }));
      await receivePhotos(
        key,
        source === "camera" ? camera.takePhoto() : camera.pickPhotos({ limit }),
      );
    },

    async removePhoto(key, photo) {
      const isStored = await updateDraft(key, ({ photos }) => ({
        photos: photos.filter(({ id }) => id !== photo.id),
      }));
      if (isStored) await removeUnsentPhotoFiles(files, [photo]);
    },

    retryPhoto: scheduleProcessing,

    /** Continues the picker request and the processing that the end of the app interrupted. */
    async resumePhotos({ key, photos, awaitedPhotoCount }) {
      for (const photo of photos.filter(({ status }) => status === "processing")) {
        if (photo.attemptCount < MAX_AUTOMATIC_ATTEMPTS) scheduleProcessing(key, photo);
        else await updatePhoto(key, photo.id, { status: "unreadable" });
      }
      if (awaitedPhotoCount > 0) await receivePhotos(key, camera.getPendingPhotos());
    },

    async waitForPhotos() {
      while (runningTasks.size > 0) await Promise.allSettled([...runningTasks]);
    },
  };
}
