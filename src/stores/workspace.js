import { ignoreStorageError } from "../storage/storage-error.js";
import { openWriteQueue } from "../storage/write-queue.js";
import { createApiClient } from "../sync/api-client.js";
import { createPhotoCache } from "../sync/photo-cache.js";
import { runSyncCycle } from "../sync/sync-cycle.js";
import { createSyncScheduler } from "../sync/sync-scheduler.js";
import { createTileCache } from "../sync/tile-cache.js";
import { openDraftStore } from "./draft-store.js";
import { removeExportFiles } from "./export-files.js";
import { openPreferenceStore } from "./preference-store.js";
import { openProjectStore } from "./project-store.js";
import { createWriteSaver } from "./save-write.js";
import { openSyncStore } from "./sync-store.js";

/**
 * Opens a workspace: the stores, files and API client of one signed-in user. Its keys and
 * directories are prefixed by the user id, so two users of one phone never see each other's data.
 */
export async function openWorkspace({ services, storage, session, onSessionError }) {
  const { token, user, deviceId } = session;
  const { files } = services;
  const directory = `users/${user.id}`;
  const userStorage = storage.withPrefix(`${directory}/`);
  const abortController = new AbortController();
  const api = createApiClient({ services, token, signal: abortController.signal, onSessionError });

  const queue = await openWriteQueue({ userStorage, files, directory });
  const projectStore = await openProjectStore({ userStorage, queue, user, deviceId });
  const syncStore = await openSyncStore({ userStorage });
  const preferences = await openPreferenceStore({ userStorage });
  const drafts = await openDraftStore({ userStorage, services, directory, queue, preferences });
  const photoCache = createPhotoCache({ files, api, directory });

  await removeExportFiles({ services, directory }).catch(ignoreStorageError);

  const syncContext = { services, api, queue, projectStore, syncStore, drafts, photoCache };
  const scheduler = createSyncScheduler({
    runCycle: (isInterrupted) => runSyncCycle(syncContext, isInterrupted),
    syncStore,
    services,
  });

  return {
    ...syncContext,
    user,
    deviceId,
    directory,
    userStorage,
    preferences,
    scheduler,
    tileCache: createTileCache({ files, api, directory }),
    saveWrite: createWriteSaver({
      services,
      queue,
      projectStore,
      user,
      deviceId,
      onSave: scheduler.requestSyncIfConnected,
    }),

    /** Cancels requests and stops sync. The stores stay readable. */
    async closeConnection() {
      abortController.abort();
      await scheduler.stopSync();
    },
  };
}
