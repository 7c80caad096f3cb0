import { getCodeKey } from "./asset-codes.js";
import { COLLECTIONS } from "./constants.js";

/** The secondary key by which `listByKey` finds the records of a collection. */
const KEY_GETTERS = {
  assets: (asset) => getCodeKey(asset.code),
  events: (event) => event.assetId,
  photos: (photo) => photo.parentId,
  assignments: (assignment) => assignment.assigneeId,
  memberships: (membership) => membership.role,
  invites: (invite) => invite.email,
};

function createTable(getKey) {
  const recordsById = new Map();
  const groupsByKey = new Map();

  function removeFromGroup(record) {
    const group = groupsByKey.get(getKey(record));
    group.splice(group.lastIndexOf(record), 1);
  }

  function putRecord(record) {
    const previous = recordsById.get(record.id);
    if (previous) removeFromGroup(previous);
    recordsById.set(record.id, record);

    const key = getKey(record);
    const group = groupsByKey.get(key);
    if (group) group.push(record);
    else groupsByKey.set(key, [record]);
  }

  return {
    put: putRecord,
    get: (id) => recordsById.get(id),
    getCount: () => recordsById.size,
    list: () => Array.from(recordsById.values()),
    listByKey: (key) => groupsByKey.get(key)?.slice() ?? [],
  };
}

function createOverlayTable(getKey, baseTable) {
  const overlay = createTable(getKey);

  function mergeRecords(baseRecords, overlayRecords) {
    return baseRecords.filter((record) => !overlay.get(record.id)).concat(overlayRecords);
  }

  return {
    put: overlay.put,
    get: (id) => overlay.get(id) ?? baseTable.get(id),
    list: () => mergeRecords(baseTable.list(), overlay.list()),
    listByKey: (key) => mergeRecords(baseTable.listByKey(key), overlay.listByKey(key)),
  };
}

function mapCollections(createValue) {
  return Object.fromEntries(COLLECTIONS.map((collection) => [collection, createValue(collection)]));
}

/**
 * Creates the in-memory records of one project: `project` and one table per collection. A table
 * has `put(record)`, `get(id)`, `list()` and `listByKey(key)`. A membership's `id` is its user id.
 *
 * @param {object | null} project Null if the project does not exist yet.
 */
export function createRecordSet(project = null) {
  return { project, ...mapCollections((collection) => createTable(KEY_GETTERS[collection])) };
}

/** Creates a record set that reads through to `base` and keeps its own changes apart from it. */
export function createOverlayRecordSet(base) {
  return {
    project: base.project,
    ...mapCollections((collection) =>
      createOverlayTable(KEY_GETTERS[collection], base[collection]),
    ),
  };
}

/** Puts rows, given as `{ assets: [...], events: [...] }`, into the tables of `records`. */
export function putRows(records, rowsByCollection) {
  for (const collection of COLLECTIONS) {
    for (const row of rowsByCollection[collection] ?? []) records[collection].put(row);
  }
}

/** Returns the record that a write names, or undefined. */
export function getTargetRecord(records, { entity, payload }) {
  if (entity === "project") return records.project ?? undefined;
  return records[`${entity}s`].get(payload.id);
}
