import { ignoreStorageError, StorageError } from "../storage/storage-error.js";
import { ApiError, ignoreApiError } from "./api-error.js";
import { uploadPhotos } from "./photo-upload.js";
import { pullProjects } from "./pull.js";
import { pushQueue } from "./push.js";
import { cancelRemovedPhotos, removePulledEntries } from "./queue-cleanup.js";
import { isRefusedForPermission } from "./queue-entries.js";

function getFailureKind(error) {
  if (error instanceof ApiError) return "unreachable";
  if (error instanceof StorageError) return "storage";
  console.error(error);
  return "unexpected";
}

function prefetchAssetThumbnails({ projectStore, photoCache }) {
  const photos = Object.values(projectStore.getState().projects)
    .filter((project) => project.role && !project.archived)
    .flatMap((project) =>
      project.photos
        .list()
        .filter((photo) => photo.parentType === "asset" && photo.remoteKey && !photo.removed),
    );
  photoCache.prefetchThumbnails(photos).catch(ignoreApiError).catch(ignoreStorageError);
}

// A full disk does not end the cycle: the server is reachable, and photos can still upload.
async function pullChanges(context) {
  try {
    const { serverTime, hasRoleChanged } = await pullProjects(context);
    await removePulledEntries(context);
    await context.syncStore.recordSuccess(serverTime);
    return { isStored: true, hasRoleChanged };
  } catch (error) {
    ignoreStorageError(error);
    context.syncStore.setState({ cycleResult: "storage" });
    return { isStored: false, hasRoleChanged: false };
  }
}

/**
 * Runs one cycle (push, pull, photos) and records its result in the sync store. Never rejects.
 *
 * @param {object} context `{ api, queue, projectStore, syncStore, drafts, photoCache, services }`.
 * @param {() => boolean} isInterrupted Whether another cycle is waiting or sync was stopped.
 * @returns {Promise<{ hasFailed: boolean, hasMoreWork: boolean }>}
 */
export async function runSyncCycle(context, isInterrupted) {
  const { queue, syncStore } = context;
  try {
    await cancelRemovedPhotos(context);
    await pushQueue(context);
    const { isStored, hasRoleChanged } = await pullChanges(context);
    const { hasUploaded, hasFailed } = await uploadPhotos(context, isInterrupted);
    if (!isStored) return { hasFailed: true, hasMoreWork: false };

    prefetchAssetThumbnails(context);
    const canRetryWrites = hasRoleChanged && queue.getEntries().some(isRefusedForPermission);
    return { hasFailed, hasMoreWork: canRetryWrites || (hasUploaded && !hasFailed) };
  } catch (error) {
    syncStore.setState({ cycleResult: getFailureKind(error) });
    return { hasFailed: true, hasMoreWork: false };
  }
}
