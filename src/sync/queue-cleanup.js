import { removeUnsentPhotoFiles } from "../storage/unsent-photos.js";

/** Takes entries out of the queue. Rejects, and keeps them, on a full disk. */
export async function removeQueueEntries({ queue, drafts }, entries) {
  // Only its entry keeps a saved draft whose removal failed from returning after a restart.
  await drafts.retryFailedWrites();
  await queue.removeEntries(entries);
}

/** Takes photos out of the queue and deletes their files. */
export async function discardQueuedPhotos({ queue, services }, photos) {
  await queue.updatePhotos(
    photos.map((photo) => photo.id),
    () => null,
  );
  await removeUnsentPhotoFiles(services.files, photos);
}

/** Cancels the upload of each photo that a later queued write removes. */
export async function cancelRemovedPhotos(context) {
  const entries = context.queue.getEntries();
  const removedIds = new Set(
    entries.filter(({ write }) => write.entity === "photo").map(({ write }) => write.payload.id),
  );
  const photos = entries
    .flatMap((entry) => entry.photos)
    .filter((photo) => removedIds.has(photo.id));
  await discardQueuedPhotos(context, photos);
}

/** After a complete pull, removes the writes and photos that the pulled records now include. */
export async function removePulledEntries(context) {
  const { queue, projectStore, photoCache } = context;
  const { projects } = projectStore.getState();
  // A project without access is not pulled, so its entries stay as the phone's only copy.
  function isPulled(entry) {
    return (
      ["acknowledged", "pulled"].includes(entry.state) && Boolean(projects[entry.projectId]?.role)
    );
  }

  const uploadedPhotos = queue
    .getEntries()
    .filter(isPulled)
    .flatMap((entry) => entry.photos)
    .filter((photo) => photo.uploadState === "done");
  for (const photo of uploadedPhotos) await photoCache.addUploadedPhoto(photo);
  await queue.updatePhotos(
    uploadedPhotos.map((photo) => photo.id),
    () => null,
  );

  await queue.updateEntries((entry) =>
    entry.state === "acknowledged" && isPulled(entry) && entry.photos.length > 0
      ? { ...entry, state: "pulled" }
      : entry,
  );
  await removeQueueEntries(
    context,
    queue.getEntries().filter((entry) => isPulled(entry) && entry.photos.length === 0),
  );
}
