// Actions on the data that this phone holds. None of them removes unsynced work.

import { removeQueueEntries } from "../sync/queue-cleanup.js";
import { hasUnsentPart } from "../sync/queue-entries.js";
import { removeOfflineMap } from "./offline-map-actions.js";

/** Resolves to the bytes that the user's `records`, `photos` and `maps` take on this phone. */
export async function measureStorageUse({ services: { files }, userStorage, directory }) {
  return {
    records: await userStorage.measureByteCount(),
    photos:
      (await files.getDirectorySize(`${directory}/photos`)) +
      (await files.getDirectorySize(`${directory}/photo-cache`)),
    maps: await files.getDirectorySize(`${directory}/tiles`),
  };
}

/** Deletes the cached photos and viewed tiles, all of which the server has. */
export async function clearCaches({ photoCache, tileCache }) {
  await photoCache.removeAllPhotos();
  await tileCache.removeViewedTiles();
}

/** Deletes what this phone downloaded of one project. */
export async function removeProjectCopy(workspace, projectId) {
  const { queue, syncStore, projectStore, preferences, photoCache } = workspace;
  await projectStore.loadHistory(projectId);
  await photoCache.removePhotos(projectStore.getProject(projectId).photos.list());
  await removeOfflineMap(workspace, projectId);
  await preferences.removePreferences(`${projectId}/`);
  for (const notice of syncStore.getState().notices) {
    if (notice.projectId === projectId) await syncStore.dismissNotice(notice.id);
  }
  await removeQueueEntries(
    workspace,
    queue.getEntries().filter((entry) => entry.projectId === projectId && !hasUnsentPart(entry)),
  );
  await projectStore.removeProject(projectId);
}

/** Deletes everything that this phone downloaded. */
export async function removeDownloadedData(workspace) {
  await clearCaches(workspace);
  for (const projectId of Object.keys(workspace.projectStore.getState().projects))
    await removeProjectCopy(workspace, projectId);
}
