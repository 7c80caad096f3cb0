import assert from "node:assert/strict";
import { test } from "node:test";

import { getEventPosition } from "./position.js";
import { MINUTE_MS } from "./time.js";

const FIX = { lat: -41.1, lng: 174.1, accuracyM: 6, timestampMs: 0 };
const ASSET = { lat: -41.2, lng: 174.2, accuracyM: 4 };

test("records a fix from the last 60 seconds as the event's position", () => {
  assert.deepEqual(getEventPosition({ fix: FIX, fallback: ASSET, nowMs: MINUTE_MS }), {
    lat: -41.1,
    lng: 174.1,
    accuracyM: 6,
  });
});

test("does not record a fix that is 20 minutes old as the event's position", () => {
  assert.deepEqual(getEventPosition({ fix: FIX, fallback: ASSET, nowMs: 20 * MINUTE_MS }), {
    lat: -41.2,
    lng: 174.2,
    accuracyM: null,
  });
});
