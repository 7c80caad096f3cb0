import { countUnsentWork, hasUnsentWork, listUnsentPhotos } from "./queue-entries.js";
import { listSyncWarnings } from "./sync-warnings.js";

function getConnection({ isConnected, cycleResult }) {
  if (!isConnected) return "offline";
  return cycleResult === "unreachable" ? "unreachable" : "online";
}

function getKind({ connection, warnings, isComplete }) {
  if (warnings.some((warning) => warning.isError)) return "error";
  if (warnings.length > 0) return "warning";
  if (connection !== "online") return connection;
  return isComplete ? "synced" : "syncing";
}

function getPhotoProgress(entries, { uploadingPhotoId, uploadedPhotoCount }) {
  if (!uploadingPhotoId && uploadedPhotoCount === 0) return null;
  const pendingCount = listUnsentPhotos(entries).filter(
    (photo) => photo.uploadState === "pending",
  ).length;
  return pendingCount > 0
    ? { uploadedCount: uploadedPhotoCount, totalCount: uploadedPhotoCount + pendingCount }
    : null;
}

/**
 * Derives what the status bar and Sync detail show. `kind` is "synced", "syncing", "offline",
 * "unreachable", "warning" or "error", and is "synced" only when nothing is waiting.
 *
 * @param {object} inputs
 * @param {object[]} inputs.entries The write queue.
 * @param {object} inputs.projects Project views by id.
 * @param {object} inputs.syncState The state of the sync store.
 */
export function getSyncStatus(inputs) {
  const { entries, projects, syncState } = inputs;
  const connection = getConnection(syncState);
  const counts = countUnsentWork(entries);
  const warnings = listSyncWarnings(inputs);
  const isDownloading = Object.values(projects).some(
    (project) => project.role && !project.isDownloaded,
  );
  const isComplete = syncState.cycleResult === "ok" && !hasUnsentWork(counts) && !isDownloading;

  return {
    kind: getKind({ connection, warnings, isComplete }),
    connection,
    counts,
    warnings,
    photoProgress: getPhotoProgress(entries, syncState),
    lastSyncAt: syncState.lastSyncAt,
    clockOffsetMs: syncState.clockOffsetMs,
  };
}
