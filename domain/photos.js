import { compareTimestamps } from "./time.js";

function compareTakenAt(first, second) {
  return compareTimestamps(first.takenAt, second.takenAt);
}

/** Returns the photos of an asset that are not removed, oldest first. */
export function listAssetPhotos(records, asset) {
  return records.photos
    .listByKey(asset.id)
    .filter((photo) => !photo.removed)
    .sort(compareTakenAt);
}

/** Returns the photos of an event. One that its author has not uploaded has `isAwaited: true`. */
export function listEventPhotos(records, event) {
  return event.photoIds.map(
    (id) =>
      records.photos.get(id) ?? {
        id,
        parentType: "event",
        parentId: event.id,
        userId: event.userId,
        takenAt: event.occurredAt,
        isAwaited: true,
      },
  );
}

/** Returns the photos of an asset and of its events that are not voided, newest first. */
export function listGalleryPhotos(records, asset) {
  const events = records.events.listByKey(asset.id).filter((event) => !event.voided);
  return listAssetPhotos(records, asset)
    .concat(events.flatMap((event) => listEventPhotos(records, event)))
    .sort((first, second) => compareTakenAt(second, first));
}
