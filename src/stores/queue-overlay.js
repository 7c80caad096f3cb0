import { applyWrite } from "../../domain/apply-write.js";
import { COLLECTIONS } from "../../domain/constants.js";
import { createOverlayRecordSet } from "../../domain/record-set.js";
import { isRefusedForPermission } from "../sync/queue-entries.js";

/**
 * Returns whether screens show the effect of an entry's write. A refused new record stays visible.
 * A refused edit does not, unless it is only waiting for the user's role to return.
 */
export function isWriteShown(entry) {
  if (entry.state === "refused")
    return entry.write.op === "create" || isRefusedForPermission(entry);
  return entry.state !== "pulled";
}

/** Returns the names of the collections that have rows in `changes`. */
export function listChangedCollections(changes) {
  return COLLECTIONS.filter((collection) => changes[collection]?.length > 0);
}

/** Creates a layer over one project's pulled records, to which queue entries are applied. */
export function createQueueOverlay({ pulledRecords, user, deviceId }) {
  const records = createOverlayRecordSet(pulledRecords);
  const usedCollections = new Set();

  function recordChanges(changes) {
    const collections = listChangedCollections(changes);
    for (const collection of collections) usedCollections.add(collection);
    return collections;
  }

  /** Returns the collections that changed. */
  function applyPhotos({ photos }) {
    for (const photo of photos) {
      records.photos.put({
        ...photo,
        userId: user.id,
        removed: records.photos.get(photo.id)?.removed ?? false,
      });
    }
    return recordChanges({ photos });
  }

  /** Returns the collections that changed. */
  function applyEntry(entry) {
    if (!isWriteShown(entry)) return applyPhotos(entry);
    const { changes } = applyWrite({
      records,
      write: entry.write,
      user,
      deviceId,
      receivedAt: null,
    });
    return [...recordChanges(changes), ...applyPhotos(entry)];
  }

  return { records, usedCollections, applyEntry, applyPhotos };
}
