import { shallow } from "zustand/vanilla/shallow";

import { COLLECTIONS } from "../../domain/constants.js";
import { createProjectStorage } from "../storage/project-storage.js";
import { ignoreStorageError } from "../storage/storage-error.js";
import { createQueueOverlay, listChangedCollections } from "./queue-overlay.js";

/**
 * What screens read of one project: the fields of the project record, and the properties below.
 * It also has one table per collection, read-only (see `createRecordSet`). A table's identity
 * changes only when its records do, so it can be a `useMemo` dependency.
 *
 * @typedef {object} ProjectView
 * @property {string | null} role Null once access was removed.
 * @property {boolean} isDownloaded Whether the first download is complete.
 * @property {number | null} downloadProgress From 0 to 1, or null if unknown.
 * @property {string | null} finalSyncAt The last sync before access was removed.
 * @property {"unloaded" | "loading" | "loaded" | "failed"} historyState Whether stored events and
 *   their photos are in memory.
 */

function createTableView(table) {
  let rows = null;
  const { put, ...readers } = table;
  return { ...readers, list: () => (rows ??= table.list()) };
}

function countRows(changes) {
  return Object.values(changes).reduce((sum, rows) => sum + rows.length, 0);
}

/**
 * Creates the phone's copy of one project: its pulled records with the queue applied on top.
 *
 * @param {object} options
 * @param {object} [options.storedState] Absent for a project that is new to this phone.
 * @param {(view: ProjectView) => void} options.onViewChange
 */
export function createProjectReplica({
  projectId,
  storedState,
  userStorage,
  queue,
  user,
  deviceId,
  onViewChange,
}) {
  const storage = createProjectStorage({ userStorage, projectId });
  // Until the server lists a project, it exists only as this user's queued `create`.
  let state = storedState ?? {
    id: projectId,
    project: null,
    role: "admin",
    cursor: 0,
    isDownloaded: true,
    finalSyncAt: null,
  };
  let historyState = storedState ? "unloaded" : "loaded";
  let historyLoad = null;
  let download = null;
  let overlay = null;
  const tables = {};

  function publishView(changedCollections = []) {
    for (const collection of changedCollections)
      tables[collection] = createTableView(overlay.records[collection]);
    if (!overlay.records.project) return;

    const { role, isDownloaded, finalSyncAt } = state;
    const downloadProgress = download && Math.min(1, download.rowCount / download.totalRowCount);
    onViewChange({
      ...overlay.records.project,
      ...tables,
      role,
      isDownloaded,
      finalSyncAt,
      downloadProgress,
      historyState,
    });
  }

  function rebuildOverlay(changedCollections = []) {
    const previousCollections = overlay?.usedCollections ?? COLLECTIONS;
    storage.records.project = state.project;
    overlay = createQueueOverlay({ pulledRecords: storage.records, user, deviceId });
    for (const entry of queue.getEntries()) {
      if (entry.projectId === projectId) overlay.applyEntry(entry);
    }
    publishView([...changedCollections, ...previousCollections, ...overlay.usedCollections]);
  }

  async function updateState(fields) {
    await storage.writeState({ ...state, ...fields });
    state = { ...state, ...fields };
  }

  async function readHistory() {
    historyState = "loading";
    publishView();
    try {
      await storage.loadHistory();
      historyState = "loaded";
    } catch (error) {
      ignoreStorageError(error);
      historyState = "failed";
    }
    rebuildOverlay(["events", "photos"]);
  }

  rebuildOverlay();

  return {
    rebuildOverlay,
    removeProject: storage.removeProject,
    getRecords: () => overlay.records,
    getState: () => state,
    showEntry: (entry) => publishView(overlay.applyEntry(entry)),
    showPhotos: (entry) => publishView(overlay.applyPhotos(entry)),

    async loadCurrentRecords() {
      await storage.loadCurrentRecords();
      rebuildOverlay(COLLECTIONS);
    },

    async loadHistory() {
      if (historyState === "unloaded" || historyState === "failed") historyLoad = readHistory();
      await historyLoad;
    },

    async storeListing({ role, revision, ...project }) {
      if (role === state.role && shallow(project, state.project)) return;
      // A project that was created on this phone has nothing to download.
      const isDownloaded = state.isDownloaded && overlay.records.project !== null;
      await updateState({ project, role, isDownloaded, finalSyncAt: null });
      rebuildOverlay();
    },

    /** Stores the records, then the cursor. */
    async storePage({ changes, nextCursor, hasMore, totalRowCount }) {
      await storage.appendChanges(changes);
      await updateState({ cursor: nextCursor, isDownloaded: state.isDownloaded || !hasMore });

      if (totalRowCount) download = { totalRowCount, rowCount: 0 };
      if (download) download.rowCount += countRows(changes);
      rebuildOverlay(listChangedCollections(changes));
      if (!hasMore) await storage.compactAssets();
    },

    async removeAccess(finalSyncAt) {
      await updateState({ role: null, finalSyncAt });
      publishView();
    },
  };
}
