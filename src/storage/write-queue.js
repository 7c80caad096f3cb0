import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { createQueueMirror } from "./queue-mirror.js";
import { ignoreStorageError } from "./storage-error.js";

/**
 * @typedef {object} QueueEntry
 * @property {number} sequence Position in the queue.
 * @property {string} projectId
 * @property {object} write The push item. It is never altered.
 * @property {"pending" | "refused" | "acknowledged" | "pulled"} state "pulled" means that the
 *   pulled records include the write, and the entry remains only for its photos.
 * @property {string | null} refusalReason "permission", or the `reason` of a conflict.
 * @property {object[]} photos Photo records with `localUri`, `uploadState` and `attempts`.
 * @property {string | null} draftId The draft from which the entry was saved.
 * @property {{ projectName: string, recordName: string }} labels Names at the time of the save,
 *   for showing and exporting the entry when its project is no longer on the phone.
 */

async function loadEntries({ storage, mirror }) {
  const entries = await storage.readValuesByPrefix("");
  const mirrorOnlyIds = new Set(await mirror.listWriteIds());

  for (const entry of entries) {
    const isMirrored = mirrorOnlyIds.delete(entry.write.id);
    if (!isMirrored) await mirror.writeEntry(entry);
  }
  for (const writeId of mirrorOnlyIds) {
    const entry = await mirror.readEntry(writeId);
    if (!entry) continue;
    await storage.writeValue(writeId, entry).catch(ignoreStorageError);
    entries.push(entry);
  }
  return entries.sort((first, second) => first.sequence - second.sequence);
}

/** Opens one user's durable queue of writes. The result is a zustand store of `{ entries }`. */
export async function openWriteQueue({ userStorage, files, directory }) {
  const storage = userStorage.withPrefix("queue/");
  const mirror = createQueueMirror({ files, directory: `${directory}/queue` });
  const initialEntries = await loadEntries({ storage, mirror });
  const store = createStore(() => ({ entries: initialEntries, lastChange: null }));
  let lastSequence = initialEntries.at(-1)?.sequence ?? 0;
  // An update that overlapped a removal would store the removed entry again.
  const runExclusive = pLimit(1);

  function getEntries() {
    return store.getState().entries;
  }

  async function storeUpdates(updates) {
    const queuedIds = new Set(getEntries().map((entry) => entry.write.id));
    const queuedUpdates = updates.filter(({ entry }) => queuedIds.has(entry.write.id));
    await storage.writeValues(queuedUpdates.map(({ entry }) => [entry.write.id, entry]));
    for (const { previous, entry } of queuedUpdates) {
      if (entry.photos !== previous.photos) await mirror.writeEntry(entry);
    }
  }

  /** Removes the mirror files first, so that an interrupted removal restores nothing. */
  async function removeEntries(removedEntries) {
    if (removedEntries.length === 0) return;
    const writeIds = new Set(removedEntries.map((entry) => entry.write.id));
    for (const entry of removedEntries) await mirror.removeEntry(entry);
    await storage.removeValues([...writeIds]);
    store.setState({
      entries: getEntries().filter((entry) => !writeIds.has(entry.write.id)),
      lastChange: { removedEntries },
    });
  }

  /**
   * Replaces each entry with the result of `getNextEntry`. On a full disk only memory changes:
   * every push and upload is safe to repeat after a restart, so sync continues.
   */
  async function updateEntries(getNextEntry) {
    const updates = [];
    const entries = getEntries().map((previous) => {
      const entry = getNextEntry(previous);
      if (entry !== previous) updates.push({ previous, entry });
      return entry;
    });
    if (updates.length === 0) return;

    store.setState({ entries, lastChange: { updates } });
    await runExclusive(storeUpdates, updates).catch(ignoreStorageError);
  }

  return {
    ...store,
    getEntries,
    updateEntries,
    removeEntries: (entries) => runExclusive(removeEntries, entries),

    /** Commits a new entry with one `setItem`. */
    async appendEntry(fields) {
      lastSequence += 1;
      const entry = { sequence: lastSequence, state: "pending", refusalReason: null, ...fields };
      await storage.writeValue(entry.write.id, entry);
      await mirror.writeEntry(entry);
      store.setState({ entries: [...getEntries(), entry], lastChange: { addedEntry: entry } });
    },

    /**
     * Replaces each photo in `photoIds` with the result of `getNextPhoto`, or drops it for null.
     */
    updatePhotos(photoIds, getNextPhoto) {
      const ids = new Set(photoIds);
      return updateEntries((entry) => {
        if (!entry.photos.some((photo) => ids.has(photo.id))) return entry;
        const photos = entry.photos.map((photo) =>
          ids.has(photo.id) ? getNextPhoto(photo) : photo,
        );
        return { ...entry, photos: photos.filter(Boolean) };
      });
    },
  };
}
