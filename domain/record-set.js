import { getCodeKey } from "./asset-codes.js";
import { getEffectiveTime } from "./checks.js";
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

function getUtcDay(event) {
  return getEffectiveTime(event).slice(0, 10);
}

function createIndex(getKey) {
  const groupsByKey = new Map();

  return {
    listKeys: () => Array.from(groupsByKey.keys()),
    listRecords: (key) => groupsByKey.get(key)?.slice() ?? [],

    replaceRecord(previous, record) {
      if (previous) {
        const previousGroup = groupsByKey.get(getKey(previous));
        previousGroup.splice(previousGroup.lastIndexOf(previous), 1);
      }
      const key = getKey(record);
      const group = groupsByKey.get(key);
      if (group) group.push(record);
      else groupsByKey.set(key, [record]);
    },
  };
}

function createTable(collection) {
  const recordsById = new Map();
  const keyIndex = createIndex(KEY_GETTERS[collection]);
  const dayIndex = createIndex(getUtcDay);

  function putRecord(record) {
    const previous = recordsById.get(record.id);
    recordsById.set(record.id, record);
    keyIndex.replaceRecord(previous, record);
    if (collection === "events") dayIndex.replaceRecord(previous, record);
  }

  return {
    put: putRecord,
    get: (id) => recordsById.get(id),
    getCount: () => recordsById.size,
    list: () => Array.from(recordsById.values()),
    listByKey: keyIndex.listRecords,
    listByDay: dayIndex.listRecords,
    listDays: dayIndex.listKeys,
  };
}

function createOverlayTable(collection, baseTable) {
  const overlay = createTable(collection);

  function mergeRecords(baseRecords, overlayRecords) {
    if (overlay.getCount() === 0) return baseRecords;
    return baseRecords.filter((record) => !overlay.get(record.id)).concat(overlayRecords);
  }

  return {
    put: overlay.put,
    get: (id) => overlay.get(id) ?? baseTable.get(id),
    list: () => mergeRecords(baseTable.list(), overlay.list()),
    listByKey: (key) => mergeRecords(baseTable.listByKey(key), overlay.listByKey(key)),
    listByDay: (day) => mergeRecords(baseTable.listByDay(day), overlay.listByDay(day)),
    listDays: () => [...new Set(baseTable.listDays().concat(overlay.listDays()))],
  };
}

function mapCollections(createValue) {
  return Object.fromEntries(COLLECTIONS.map((collection) => [collection, createValue(collection)]));
}

/**
 * Creates the in-memory records of one project: `project` and one table per collection. A table
 * has `put(record)`, `get(id)`, `list()` and `listByKey(key)`. A membership's `id` is its user id.
 * Events are also indexed by the UTC date of their effective time: `listDays()`, `listByDay(day)`.
 *
 * @param {object | null} project Null if the project does not exist yet.
 */
export function createRecordSet(project = null) {
  return { project, ...mapCollections(createTable) };
}

/** Creates a record set that reads through to `base` and keeps its own changes apart from it. */
export function createOverlayRecordSet(base) {
  return {
    project: base.project,
    ...mapCollections((collection) => createOverlayTable(collection, base[collection])),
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
