import { getRetryDelayMs } from "./backoff.js";

export const POLL_INTERVAL_MS = 30_000;

/**
 * Decides when sync cycles run. One cycle runs at a time.
 *
 * @param {object} options
 * @param {(isInterrupted: () => boolean) => Promise<object>} options.runCycle See `runSyncCycle`.
 * @param {object} options.syncStore
 * @param {object} options.services
 */
export function createSyncScheduler({ runCycle, syncStore, services }) {
  let isStarted = false;
  let isInForeground = true;
  let isCycleRequested = false;
  let failureCount = 0;
  let currentRun = null;
  let timer = null;
  let subscriptions = [];

  async function runRequestedCycles() {
    clearTimeout(timer);
    syncStore.setState({ isRunning: true });
    while (isCycleRequested && isStarted) {
      isCycleRequested = false;
      const { hasFailed, hasMoreWork } = await runCycle(() => isCycleRequested || !isStarted);
      failureCount = hasFailed ? failureCount + 1 : 0;
      isCycleRequested ||= hasMoreWork;
    }
    currentRun = null;
    syncStore.setState({ isRunning: false });

    if (isStarted && isInForeground) {
      timer = setTimeout(
        requestSync,
        failureCount > 0 ? getRetryDelayMs(failureCount) : POLL_INTERVAL_MS,
      );
    }
  }

  /** Resolves when a cycle that began after this call has ended. */
  async function requestSync() {
    if (!isStarted) return;
    isCycleRequested = true;
    currentRun ??= runRequestedCycles();
    await currentRun;
  }

  function resetBackoffAndSync() {
    failureCount = 0;
    return requestSync();
  }

  function handleConnectivityChange(isConnected) {
    const wasConnected = syncStore.getState().isConnected;
    syncStore.setState({ isConnected });
    if (!isConnected || wasConnected) return;
    // The last failure was the missing connection and says nothing about the server.
    syncStore.setState({ cycleResult: null });
    resetBackoffAndSync();
  }

  function handleAppStateChange(isActive) {
    isInForeground = isActive;
    if (isActive) requestSync();
  }

  return {
    requestSync,
    resetBackoffAndSync,

    /** Syncs after a save. With no connection it skips the work of building a request. */
    requestSyncIfConnected() {
      if (syncStore.getState().isConnected) requestSync();
    },

    startSync() {
      isStarted = true;
      subscriptions = [
        services.connectivity.subscribe(handleConnectivityChange),
        services.appState.subscribe(handleAppStateChange),
      ];
      requestSync();
    },

    /** Resolves when no cycle is running. */
    async stopSync() {
      isStarted = false;
      clearTimeout(timer);
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      await currentRun;
    },
  };
}
