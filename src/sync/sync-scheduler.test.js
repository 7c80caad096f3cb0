import assert from "node:assert/strict";
import { test } from "node:test";

import { createStore } from "zustand/vanilla";

import { createFakePhone } from "../../test-support/fakes/phone.js";
import { createSyncScheduler } from "./sync-scheduler.js";

async function startScheduler(t, { hasFailed }) {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const phone = createFakePhone({});
  const runCycle = t.mock.fn(async () => ({ hasFailed, hasMoreWork: false }));
  const scheduler = createSyncScheduler({
    runCycle,
    syncStore: createStore(() => ({ isConnected: true })),
    services: phone.createServices(),
  });
  scheduler.startSync();

  /** Resolves to the seconds until the next cycle, or null if none starts within an hour. */
  async function measureDelaySeconds() {
    await new Promise(setImmediate);
    const callCount = runCycle.mock.callCount();
    for (let seconds = 1; seconds <= 3600; seconds += 1) {
      t.mock.timers.tick(1000);
      if (runCycle.mock.callCount() > callCount) return seconds;
    }
    return null;
  }

  await new Promise(setImmediate);
  return { phone, scheduler, runCycle, measureDelaySeconds };
}

test("retries after 5 s, 30 s, 2 min and then every 10 min", async (t) => {
  const { measureDelaySeconds } = await startScheduler(t, { hasFailed: true });
  const delays = [];
  while (delays.length < 5) delays.push(await measureDelaySeconds());
  assert.deepEqual(delays, [5, 30, 120, 600, 600]);
});

test("polls every 30 s after a successful cycle", async (t) => {
  const { measureDelaySeconds } = await startScheduler(t, { hasFailed: false });
  assert.equal(await measureDelaySeconds(), 30);
});

test("a manual retry resets the backoff", async (t) => {
  const { scheduler, measureDelaySeconds } = await startScheduler(t, { hasFailed: true });
  await scheduler.requestSync();

  await scheduler.resetBackoffAndSync();

  assert.equal(await measureDelaySeconds(), 5);
});

test("reconnecting resets the backoff", async (t) => {
  const { phone, scheduler, measureDelaySeconds } = await startScheduler(t, { hasFailed: true });
  phone.network.setConnected(false);
  await scheduler.requestSync();

  phone.network.setConnected(true);

  assert.equal(await measureDelaySeconds(), 5);
});

test("syncs on return to the foreground", async (t) => {
  const { phone, runCycle } = await startScheduler(t, { hasFailed: false });
  phone.appState.emitValue(true);
  assert.equal(runCycle.mock.callCount(), 2);
});

test("merges the requests made during a cycle into one more cycle", async (t) => {
  const { scheduler, runCycle } = await startScheduler(t, { hasFailed: false });
  runCycle.mock.resetCalls();

  await Promise.all([scheduler.requestSync(), scheduler.requestSync(), scheduler.requestSync()]);

  assert.equal(runCycle.mock.callCount(), 2);
});

test("runs no cycle after it is stopped", async (t) => {
  const { scheduler, measureDelaySeconds } = await startScheduler(t, { hasFailed: false });
  await scheduler.stopSync();
  assert.equal(await measureDelaySeconds(), null);
});
