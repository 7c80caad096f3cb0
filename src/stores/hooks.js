// The only module of this directory that imports React.

import { createContext, useCallback, useContext, useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";

import { hasPermission } from "../../domain/permissions.js";
import { MINUTE_MS } from "../../domain/time.js";
import { getRecordSyncState } from "../sync/queue-entries.js";
import { getSyncStatus } from "../sync/sync-status.js";

export const StoresContext = createContext(null);
export const WorkspaceContext = createContext(null);
export const ProjectContext = createContext(null);

/** Returns the result of `getAppStores`. */
export function useAppStores() {
  return useContext(StoresContext);
}

/** Returns the device services that the entry point passed in. */
export function useServices() {
  return useAppStores().services;
}

/** Selects from the session store. */
export function useSession(selector) {
  return useStore(useAppStores().session, selector);
}

/** Selects from the location store. */
export function useLocation(selector) {
  return useStore(useAppStores().location, selector);
}

/** Returns the workspace of the signed-in user. */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}

/** Returns the ProjectView of every project on the phone, by id. */
export function useProjectsById() {
  return useStore(useWorkspace().projectStore, (state) => state.projects);
}

/** Returns the ProjectView of the project that the current route is in. */
export function useProject() {
  return useContext(ProjectContext);
}

/** Returns whether the user's role in the current project allows `action`. */
export function usePermission(action) {
  return hasPermission(useProject().role, action);
}

/** Returns the result of `getSyncStatus`. */
export function useSyncStatus() {
  const { queue, syncStore } = useWorkspace();
  const entries = useStore(queue, (state) => state.entries);
  const syncState = useStore(syncStore);
  const projects = useProjectsById();
  return useMemo(
    () => getSyncStatus({ entries, projects, syncState }),
    [entries, projects, syncState],
  );
}

/** Returns "synced", "waiting" or "refused" for a record. */
export function useRecordSyncState(recordId) {
  return useStore(useWorkspace().queue, (state) => getRecordSyncState(state.entries, recordId));
}

/** Like `useState`, for a small JSON value that is remembered per user. */
export function usePreference(key, defaultValue) {
  const { preferences } = useWorkspace();
  const value = useStore(preferences, (state) => state[key]);
  const setValue = useCallback(
    (nextValue) => preferences.setPreference(key, nextValue),
    [preferences, key],
  );
  return [value ?? defaultValue, setValue];
}

/** Returns the current time, updated each minute and on return to the foreground. */
export function useNowMs() {
  const { clock, appState } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    function refreshTime() {
      setNowMs(clock.getNowMs());
    }
    const timer = setInterval(refreshTime, MINUTE_MS);
    const unsubscribe = appState.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appState]);

  return nowMs;
}
