import { removeUnsentPhotoFiles } from "../storage/unsent-photos.js";
import { removeQueueEntries } from "../sync/queue-cleanup.js";
import { listUnsentPhotos } from "../sync/queue-entries.js";

/** "Retry now": gives failed photos five new attempts, resets the backoff and syncs. */
export async function retrySync({ queue, scheduler }) {
  const failedPhotos = listUnsentPhotos(queue.getEntries()).filter(
    (photo) => photo.uploadState === "failed",
  );
  await queue.updatePhotos(
    failedPhotos.map((photo) => photo.id),
    (photo) => ({ ...photo, uploadState: "pending", attempts: 0, failureCode: null }),
  );
  await scheduler.resetBackoffAndSync();
}

/** Sends refused writes again. */
export async function retryEntries({ queue, scheduler }, entries) {
  const writeIds = new Set(entries.map((entry) => entry.write.id));
  await queue.updateEntries((entry) =>
    writeIds.has(entry.write.id) && entry.state === "refused"
      ? { ...entry, state: "pending", refusalReason: null }
      : entry,
  );
  await scheduler.resetBackoffAndSync();
}

/** Deletes queued writes and their photos. Only the user's explicit choice leads here. */
export async function discardEntries(workspace, entries) {
  const { scheduler, services } = workspace;
  await removeQueueEntries(workspace, entries);
  await removeUnsentPhotoFiles(
    services.files,
    entries.flatMap((entry) => entry.photos),
  );
  scheduler.requestSyncIfConnected();
}
