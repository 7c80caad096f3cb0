import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE_MS } from "../../domain/time.js";
import { DEFAULT_POSITION } from "../../test-support/fakes/gps.js";
import { createFakePhone } from "../../test-support/fakes/phone.js";
import { createLocationStore } from "./location-store.js";

async function startWatch(t, gpsState) {
  t.mock.timers.enable({ apis: ["setTimeout", "Date"] });
  const phone = createFakePhone({});
  const gps = Object.assign(phone.gps, gpsState);
  const store = createLocationStore({ services: phone.createServices() });
  const releaseWatch = store.acquireWatch();

  async function advanceTime(durationMs) {
    t.mock.timers.tick(durationMs);
    await new Promise(setImmediate);
  }

  await advanceTime(0);
  return { gps, store, releaseWatch, advanceTime };
}

test("ignores a cached fix that is 20 minutes old", async (t) => {
  const { store } = await startWatch(t, {
    position: { ...DEFAULT_POSITION, timestampMs: -20 * MINUTE_MS },
  });
  assert.equal(store.getState().fix, null);
});

test("drops a fix after 60 seconds without another", async (t) => {
  const { store, advanceTime } = await startWatch(t);
  assert.notEqual(store.getState().fix, null);

  await advanceTime(MINUTE_MS);

  assert.equal(store.getState().fix, null);
});

test("accepts live fixes on a phone whose clock is 20 minutes fast", async (t) => {
  const { gps, store, advanceTime } = await startWatch(t, { position: null });
  for (let fixIndex = 0; fixIndex < 2; fixIndex += 1) {
    await advanceTime(1000);
    gps.reportPosition({ ...DEFAULT_POSITION, timestampMs: Date.now() - 20 * MINUTE_MS });
  }
  assert.equal(store.getState().fix.timestampMs, Date.now());
});

test("stops the receiver when no screen needs it", async (t) => {
  const { gps, releaseWatch, advanceTime } = await startWatch(t);

  releaseWatch();
  await advanceTime(5000);

  assert.equal(gps.getWatchCount(), 0);
});

test("notices that location was switched off without any event", async (t) => {
  const { gps, store, advanceTime } = await startWatch(t);

  gps.access = "servicesOff";
  await advanceTime(5000);

  assert.deepEqual(store.getState(), { access: "servicesOff", fix: null });
});

test("does not ask again after the permission prompt is dismissed", async (t) => {
  const { gps, store } = await startWatch(t, { access: "undetermined" });
  await store.refreshAccess();
  assert.equal(gps.requestCount, 1);
});
