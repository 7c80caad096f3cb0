import { createKeyedMutex } from "../../backend/lib/keyed-mutex.js";
import { isCheck, sortEventsNewestFirst } from "../../domain/checks.js";
import { createRecordSet, putRows } from "../../domain/record-set.js";
import { compareTimestamps } from "../../domain/time.js";
import { getMemberRole } from "../../domain/writes/team-writes.js";

function serializeRecord(record, omittedFields) {
  const fields = Object.keys(record).filter((field) => !omittedFields.includes(field));
  return JSON.stringify(record, fields);
}

function listChanges({ records, since, collections, omittedFields, maxRows, maxBytes }) {
  const changes = collections
    .flatMap((collection) => records[collection].list().map((record) => ({ collection, record })))
    .filter(({ record }) => record.revision > since)
    .sort((first, second) => first.record.revision - second.record.revision);

  const rows = [];
  let byteCount = 0;
  for (const { collection, record } of changes) {
    if (rows.length === maxRows || byteCount >= maxBytes) break;
    const json = serializeRecord(record, omittedFields);
    byteCount += Buffer.byteLength(json);
    rows.push({ collection, revision: record.revision, json });
  }
  return rows;
}

/** Creates the in-memory counterpart of the backend's project repository, without the purge. */
export function createMemoryProjectRepository() {
  const recordSetsByProjectId = new Map();
  const auditEntriesById = new Map();
  // Running one operation at a time stands in for both row locks and snapshots.
  const runExclusively = createKeyedMutex();

  const getRecords = (projectId) => recordSetsByProjectId.get(projectId) ?? createRecordSet();
  const listRecordSets = () => [...recordSetsByProjectId.values()];
  const getRole = async ({ projectId, userId }) => getMemberRole(getRecords(projectId), userId);

  function openTransaction(projectId) {
    const records = getRecords(projectId);
    return {
      project: records.project,
      getRole,
      listRecords: async (collection) => records[collection].list(),
      findRecords: async (collection, ids) =>
        listRecordSets().flatMap((set) => ids.flatMap((id) => set[collection].get(id) ?? [])),
      findAuditEntries: async (ids) => ids.flatMap((id) => auditEntriesById.get(id) ?? []),
      findAssetsByCodeKey: async (keys) => keys.flatMap((key) => records.assets.listByKey(key)),
      findLatestChecks: async ({ assetIds, excludedIds }) =>
        assetIds.flatMap(
          (assetId) =>
            sortEventsNewestFirst(records.events.listByKey(assetId)).find(
              (event) => isCheck(event) && !excludedIds.includes(event.id),
            ) ?? [],
        ),
      async saveRows({ project, rowsByCollection, auditEntries }) {
        records.project = project;
        putRows(records, rowsByCollection);
        recordSetsByProjectId.set(projectId, records);
        for (const entry of auditEntries) auditEntriesById.set(entry.id, entry);
      },
    };
  }

  const snapshot = {
    listProjects: async ({ userId, projectId }) =>
      [...recordSetsByProjectId.keys()]
        .filter((id) => projectId === undefined || id === projectId)
        .sort()
        .map((id) => {
          const { fieldUpdatedAt, ...project } = getRecords(id).project;
          return { ...project, role: getMemberRole(getRecords(id), userId) };
        })
        .filter((project) => project.role !== null),
    listChanges: async (query) => listChanges({ ...query, records: getRecords(query.projectId) }),
    countRows: async ({ projectId, collections }) =>
      collections.flatMap((collection) => getRecords(projectId)[collection].list()).length,
  };

  return {
    getRole,
    runTransaction: (projectId, callback) =>
      runExclusively("all", () => callback(openTransaction(projectId))),
    readSnapshot: (callback) => runExclusively("all", () => callback(snapshot)),
    findInvite: async ({ email, code }) =>
      listRecordSets()
        .flatMap((records) => records.invites.listByKey(email))
        .filter((invite) => invite.code === code && !invite.removed)
        .sort((first, second) => compareTimestamps(first.expiresAt, second.expiresAt))
        .at(-1),
    findPhoto: async (remoteKey) =>
      listRecordSets()
        .flatMap((records) => records.photos.list())
        .find((photo) => photo.remoteKey === remoteKey),
    listAuditEntries: async ({ projectId, recordId }) =>
      [...auditEntriesById.values()].filter(
        (entry) => entry.projectId === projectId && entry.recordId === recordId,
      ),
  };
}
