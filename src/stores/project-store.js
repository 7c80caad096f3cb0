import { createStore } from "zustand/vanilla";

import { isWriteAllowed } from "../../domain/permissions.js";
import { getWriteProjectId } from "../../domain/write-schemas.js";
import { readProjectStates } from "../storage/project-storage.js";
import { createProjectReplica } from "./project-replica.js";
import { isWriteShown } from "./queue-overlay.js";

function requiresRebuild({ previous, entry }) {
  return (
    isWriteShown(previous) !== isWriteShown(entry) || previous.photos.length !== entry.photos.length
  );
}

/** Opens the zustand store of `{ projects }`: the ProjectView of each project, by id. */
export async function openProjectStore({ userStorage, queue, user, deviceId }) {
  const store = createStore(() => ({ projects: {} }));
  const replicasById = new Map();

  function handleViewChange(view) {
    store.setState(({ projects }) => ({ projects: { ...projects, [view.id]: view } }));
  }

  function addReplica(projectId, storedState) {
    const replica = createProjectReplica({
      projectId,
      storedState,
      userStorage,
      queue,
      user,
      deviceId,
      onViewChange: handleViewChange,
    });
    replicasById.set(projectId, replica);
    return replica;
  }

  function getReplica(projectId) {
    return replicasById.get(projectId) ?? addReplica(projectId);
  }

  // A save and a photo's progress are applied in place. Anything that takes a write or a photo
  // away rebuilds the overlay from the queue.
  function handleQueueChange({ addedEntry, updates = [], removedEntries = [] }) {
    if (addedEntry) getReplica(addedEntry.projectId).showEntry(addedEntry);

    const hiddenEntries = [
      ...removedEntries,
      ...updates.filter(requiresRebuild).map(({ entry }) => entry),
    ];
    const rebuiltIds = new Set(hiddenEntries.map((entry) => entry.projectId));
    for (const projectId of rebuiltIds) getReplica(projectId).rebuildOverlay();

    for (const { previous, entry } of updates) {
      if (entry.photos !== previous.photos && !rebuiltIds.has(entry.projectId))
        getReplica(entry.projectId).showPhotos(entry);
    }
  }

  for (const storedState of await readProjectStates(userStorage)) {
    await addReplica(storedState.id, storedState).loadCurrentRecords();
  }
  for (const entry of queue.getEntries()) getReplica(entry.projectId);
  queue.subscribe(({ lastChange }) => handleQueueChange(lastChange));

  return {
    ...store,
    getProject: (projectId) => store.getState().projects[projectId],
    getRecords: (projectId) => getReplica(projectId).getRecords(),
    getCursor: (projectId) => getReplica(projectId).getState().cursor,
    loadHistory: (projectId) => getReplica(projectId).loadHistory(),
    storeListing: (listing) => getReplica(listing.id).storeListing(listing),
    storePage: (page) => getReplica(page.id).storePage(page),
    removeAccess: (projectId, finalSyncAt) => getReplica(projectId).removeAccess(finalSyncAt),

    /** Returns whether the user's last known role allows a parsed write. */
    isAllowed(write) {
      const projectId = getWriteProjectId(write);
      const role = store.getState().projects[projectId]?.role ?? null;
      return isWriteAllowed({
        write,
        records: getReplica(projectId).getRecords(),
        userId: user.id,
        role,
      });
    },

    /** Deletes the pulled records of a project from this phone. Its queued writes stay. */
    async removeProject(projectId) {
      try {
        await getReplica(projectId).removeProject();
      } finally {
        // Also after a partial removal: the replica's cursor would skip the deleted records.
        replicasById.delete(projectId);
        const { [projectId]: removedProject, ...projects } = store.getState().projects;
        store.setState({ projects });
      }
    },
  };
}
