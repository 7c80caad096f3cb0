import assert from "node:assert/strict";
import { setImmediate } from "node:timers/promises";

import { startDevice } from "../../test-support/device.js";
import { createRequestQueue } from "./request-queue.js";

// The fake `multiGet` takes one event loop iteration, during which the app makes no other call.
const IDLE_ITERATION_COUNT = 3;

/** Starts a device whose requests wait for delivery, and whose app can be killed at any call. */
export async function startSimulatedDevice({ name, apiUrl, createId }) {
  const device = await startDevice({ apiUrl, createId });
  const { phone } = device;
  let isKilled = false;
  let scheduledKill = null;

  // The scheduler sets no timer in the background, so only the seed's steps start a cycle.
  phone.appState.subscribe = (listener) => {
    listener(false);
    return () => {};
  };

  function isProcessingPhotos() {
    const drafts = Object.values(device.workspace?.drafts.getState().drafts ?? {});
    return drafts.some(({ photos }) => photos.some(({ status }) => status === "processing"));
  }

  async function waitUntilIdle() {
    let idleCount = 0;
    while (idleCount < IDLE_ITERATION_COUNT && !isKilled) {
      const { callCount } = phone;
      await setImmediate();
      idleCount = phone.callCount === callCount && !isProcessingPhotos() ? idleCount + 1 : 0;
    }
  }

  function scheduleKill(callCount) {
    scheduledKill = phone.killApp(callCount).then(() => {
      isKilled = true;
      device.killCount += 1;
    });
  }

  /** Kills the app and launches it again. That launch is killed after `killCallCount` calls. */
  async function relaunchApp({ killCallCount } = {}) {
    const launch = device.restartApp();
    isKilled = false;
    scheduleKill(killCallCount ?? Infinity);
    await Promise.race([launch, scheduledKill]);
  }

  async function loadHistories() {
    const projectStore = device.workspace?.projectStore;
    for (const projectId of Object.keys(projectStore?.getState().projects ?? {}))
      await projectStore.loadHistory(projectId);
  }

  /** Runs `task` until the app is idle, and launches the app again if it is killed meanwhile. */
  async function runTask(task) {
    const completion = task().then(loadHistories);
    await Promise.race([completion, scheduledKill]);
    await waitUntilIdle();
    if (isKilled) await runTask(relaunchApp);
    assert.ifError(device.session.getState().loadError);
  }

  async function syncWithoutFaults() {
    device.syncNow();
    await waitUntilIdle();
    while (device.requestQueue.hasRequests()) await runTask(device.requestQueue.deliverRequest);
  }

  scheduleKill(Infinity);
  return Object.assign(device, {
    name,
    requestQueue: createRequestQueue(phone.network),
    /** The users who have tried to sign in on this phone. */
    users: new Set(),
    killCount: 0,
    syncWithoutFaults,
    scheduleKill,
    relaunchApp,
    runTask,
    waitUntilIdle,
    listProjects: () => Object.values(device.workspace.projectStore.getState().projects),
  });
}
