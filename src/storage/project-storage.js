import { createRecordSet, putRows } from "../../domain/record-set.js";
import { createRowLog } from "./row-log.js";

const STATE_PREFIX = "projects/";
const RECORDS_PREFIX = "records/";

/** History logs grow without limit, so they are read only when their project is opened. */
const LOGS = [
  { name: "assets", collection: "assets" },
  { name: "assetPhotos", collection: "photos", parentType: "asset" },
  { name: "assignments", collection: "assignments" },
  { name: "memberships", collection: "memberships" },
  { name: "invites", collection: "invites" },
  { name: "eventPhotos", collection: "photos", parentType: "event", isHistory: true },
  { name: "events", collection: "events", isHistory: true },
];

// Every check supersedes the row of its asset. Compaction keeps the time to the first pins
// independent of the number of checks.
const MIN_SUPERSEDED_ASSET_ROWS = 500;
const MAX_SUPERSEDED_ASSET_RATIO = 0.5;

/**
 * @typedef {object} ProjectState
 * @property {string} id
 * @property {object | null} project The project as the server last listed it.
 * @property {string | null} role Null once access was removed.
 * @property {number} cursor
 * @property {boolean} isDownloaded Whether a pull has ever reached the last page.
 * @property {string | null} finalSyncAt The last sync before access was removed.
 */

/** Resolves to the stored state of every project. */
export function readProjectStates(userStorage) {
  return userStorage.readValuesByPrefix(STATE_PREFIX);
}

/** Creates the storage of one project's pulled records. `records` is its in-memory copy. */
export function createProjectStorage({ userStorage, projectId }) {
  const recordStorage = userStorage.withPrefix(`${RECORDS_PREFIX}${projectId}/`);
  const records = createRecordSet();
  const logs = LOGS.map((log) => ({
    ...log,
    ...createRowLog({ storage: recordStorage.withPrefix(`${log.name}/`) }),
    storedRowCount: 0,
  }));

  async function loadLogs(selectedLogs) {
    for (const log of selectedLogs) {
      const table = records[log.collection];
      // A row already in memory is newer: it is from a later segment or from a pull.
      log.storedRowCount = await log.readRows((row) => {
        if (!table.get(row.id)) table.put(row);
      });
    }
  }

  return {
    records,
    loadCurrentRecords: () => loadLogs(logs.filter((log) => !log.isHistory)),
    loadHistory: () => loadLogs(logs.filter((log) => log.isHistory)),

    /** @param {ProjectState} state */
    writeState: (state) => userStorage.writeValue(STATE_PREFIX + projectId, state),

    /** Stores the `changes` of one pulled page. */
    async appendChanges(changes) {
      for (const log of logs) {
        const rows = (changes[log.collection] ?? []).filter(
          (row) => row.parentType === log.parentType,
        );
        await log.appendRows(rows);
        log.storedRowCount += rows.length;
      }
      putRows(records, changes);
    },

    async compactAssets() {
      const log = logs.find(({ name }) => name === "assets");
      const assetCount = records.assets.getCount();
      const allowedCount = Math.max(
        MIN_SUPERSEDED_ASSET_ROWS,
        assetCount * MAX_SUPERSEDED_ASSET_RATIO,
      );
      if (log.storedRowCount - assetCount <= allowedCount) return;
      await log.compactRows(records.assets.list());
      log.storedRowCount = assetCount;
    },

    /** Removes the cursor first, so that an interrupted removal leads to a full download. */
    async removeProject() {
      await userStorage.removeValues([STATE_PREFIX + projectId]);
      await recordStorage.removeValues(await recordStorage.listKeys(""));
    },
  };
}
