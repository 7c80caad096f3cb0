// Queries over the entries of the write queue.

/** Returns whether the server does not have the entry's write. */
export function isUnsent(entry) {
  return entry.state === "pending" || entry.state === "refused";
}

/** Returns whether the server rejected the entry's write for the user's role. */
export function isRefusedForPermission(entry) {
  return entry.state === "refused" && entry.refusalReason === "permission";
}

/** Returns the photos of `entries` that the server does not have. */
export function listUnsentPhotos(entries) {
  return entries.flatMap((entry) => entry.photos).filter((photo) => photo.uploadState !== "done");
}

/** Returns whether the server lacks the entry's write or any of its photos. */
export function hasUnsentPart(entry) {
  return isUnsent(entry) || listUnsentPhotos([entry]).length > 0;
}

/** Counts the records that the server does not have. A record with several writes counts once. */
export function countUnsentWork(entries) {
  const recordIds = { asset: new Set(), event: new Set(), other: new Set() };
  for (const { write } of entries.filter(isUnsent)) {
    (recordIds[write.entity] ?? recordIds.other).add(write.payload.id);
  }
  return {
    assets: recordIds.asset.size,
    events: recordIds.event.size,
    photos: listUnsentPhotos(entries).length,
    changes: recordIds.other.size,
  };
}

/** Returns whether a result of `countUnsentWork` has any work. */
export function hasUnsentWork(counts) {
  return Object.values(counts).some((count) => count > 0);
}

function listReferencedIds({ write: { payload } }) {
  return [payload.projectId, payload.id, payload.assetId, ...(payload.assetIds ?? [])];
}

/**
 * Tracks the records whose `create` the server has not accepted. Later writes that refer to such a
 * record are held back.
 */
export function createDependencyTracker() {
  const missingIds = new Set();

  return {
    markNotApplied({ write }) {
      if (write.op === "create") missingIds.add(write.payload.id);
    },

    isHeldBack: (entry) => listReferencedIds(entry).some((id) => missingIds.has(id)),
  };
}

/** Returns a Map from each refused entry to the pending entries that are held back behind it. */
export function groupHeldEntries(entries) {
  const heldEntriesByRefusal = new Map();
  const refusalsByRecordId = new Map();
  for (const entry of entries.filter(isUnsent)) {
    const missingId = listReferencedIds(entry).find((id) => refusalsByRecordId.has(id));
    const refusal = entry.state === "refused" ? entry : refusalsByRecordId.get(missingId);
    if (!refusal) continue;

    if (refusal === entry) heldEntriesByRefusal.set(entry, []);
    else heldEntriesByRefusal.get(refusal).push(entry);
    if (entry.write.op === "create") refusalsByRecordId.set(entry.write.payload.id, refusal);
  }
  return heldEntriesByRefusal;
}

const syncStatesByEntries = new WeakMap();

/**
 * Returns "refused", "waiting" or "synced" for a record. The index is built once per queue state.
 */
export function getRecordSyncState(entries, recordId) {
  if (!syncStatesByEntries.has(entries)) {
    const syncStates = new Map();
    for (const { write, state } of entries.filter(isUnsent)) {
      if (syncStates.get(write.payload.id) !== "refused")
        syncStates.set(write.payload.id, state === "refused" ? "refused" : "waiting");
    }
    syncStatesByEntries.set(entries, syncStates);
  }
  return syncStatesByEntries.get(entries).get(recordId) ?? "synced";
}
