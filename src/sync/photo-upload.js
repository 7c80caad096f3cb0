import { hasPermission } from "../../domain/permissions.js";
import { ApiError, isSessionError } from "./api-error.js";
import { isUnsent } from "./queue-entries.js";

export const MAX_PHOTO_ATTEMPTS = 5;

// Photos that have failed go last, so that one bad file does not delay the others.
function listUploadablePhotos({ queue, projectStore }) {
  const { projects } = projectStore.getState();
  return queue
    .getEntries()
    .filter(
      (entry) => !isUnsent(entry) && hasPermission(projects[entry.projectId]?.role, "photo.create"),
    )
    .flatMap((entry) => entry.photos)
    .filter((photo) => photo.uploadState === "pending")
    .sort((first, second) => first.attempts - second.attempts);
}

/** Resolves to the error of a failed attempt, or null. */
async function uploadPhoto({ api, queue, syncStore, photoCache }, photo) {
  function updatePhoto(fields) {
    return queue.updatePhotos([photo.id], (current) => ({ ...current, ...fields }));
  }

  // Android reports a missing file as a network error. The file is in the cache if an earlier
  // upload succeeded and its result could not be stored.
  const localUri = await photoCache.findPath(photo, "full");
  if (!localUri) {
    await updatePhoto({ uploadState: "failed", failureCode: "missing_file" });
    return null;
  }

  // "uploading" is never stored, so a photo that was in flight is pending after a restart.
  syncStore.setState({ uploadingPhotoId: photo.id });
  try {
    const { remoteKey } = await api.uploadPhoto({ ...photo, localUri });
    syncStore.setState((state) => ({ uploadedPhotoCount: state.uploadedPhotoCount + 1 }));
    await updatePhoto({ uploadState: "done", remoteKey, failureCode: null });
    return null;
  } catch (error) {
    const isPhotoFailure =
      error instanceof ApiError &&
      !isSessionError(error) &&
      error.code !== "rate_limited" &&
      syncStore.getState().isConnected;
    if (!isPhotoFailure) throw error;

    const attempts = photo.attempts + 1;
    await updatePhoto({
      attempts,
      failureCode: error.code,
      uploadState: attempts < MAX_PHOTO_ATTEMPTS ? "pending" : "failed",
    });
    return error;
  } finally {
    syncStore.setState({ uploadingPhotoId: null });
  }
}

/**
 * Uploads the pending photos of acknowledged writes, one at a time.
 *
 * @param {object} context
 * @param {() => boolean} isInterrupted Checked between two photos, so that a new save goes first.
 * @returns {Promise<{ hasUploaded: boolean, hasFailed: boolean }>}
 */
export async function uploadPhotos(context, isInterrupted) {
  const summary = { hasUploaded: false, hasFailed: false };
  for (const photo of listUploadablePhotos(context)) {
    if (isInterrupted()) return summary;

    const error = await uploadPhoto(context, photo);
    if (error) summary.hasFailed = true;
    else summary.hasUploaded = true;
    // With no response the connection is down, and the remaining photos keep their attempts.
    if (error?.status === null) break;
  }
  context.syncStore.setState({ uploadedPhotoCount: 0 });
  return summary;
}
