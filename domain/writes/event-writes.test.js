import assert from "node:assert/strict";
import { test } from "node:test";

import {
  applyOnServer,
  buildAsset,
  buildEvent,
  buildRecords,
  buildWrite,
  getJanuaryTime,
} from "../../test-support/builders.js";

const ASSET = buildAsset({ lastCheckAt: getJanuaryTime(8) });
const EARLIER_CHECK = buildEvent({ assetId: ASSET.id, occurredAt: getJanuaryTime(4) });
const LATEST_CHECK = buildEvent({ assetId: ASSET.id, occurredAt: getJanuaryTime(8) });

function applyToHistory(item) {
  const records = buildRecords({ assets: [ASSET], events: [EARLIER_CHECK, LATEST_CHECK] });
  const outcome = applyOnServer(records, item);
  return { outcome, asset: records.assets.get(ASSET.id) };
}

function addEvent(fields) {
  return applyToHistory(buildWrite("event.create", buildEvent({ assetId: ASSET.id, ...fields })));
}

test("a bait refill advances lastCheckAt and nothing else of the asset", () => {
  const occurredAt = getJanuaryTime(9);
  assert.deepEqual(addEvent({ kind: "bait_refill", occurredAt }).asset, {
    ...ASSET,
    lastCheckAt: occurredAt,
  });
});

test("maintenance does not count as a check", () => {
  assert.equal(
    addEvent({ kind: "maintenance", occurredAt: getJanuaryTime(9) }).asset.lastCheckAt,
    ASSET.lastCheckAt,
  );
});

test("a check that arrives late does not move lastCheckAt back", () => {
  assert.equal(addEvent({ occurredAt: getJanuaryTime(6) }).asset.lastCheckAt, ASSET.lastCheckAt);
});

test("refuses an event whose asset is not in the project", () => {
  assert.equal(addEvent({ assetId: buildAsset().id }).outcome.reason, "parent_not_found");
});

test("voiding the latest check restores the one before it", () => {
  const { asset } = applyToHistory(
    buildWrite("event.void", { id: LATEST_CHECK.id, voidReason: "Wrong trap" }),
  );
  assert.equal(asset.lastCheckAt, EARLIER_CHECK.occurredAt);
});

test("accepts a note edit that was made in time and arrives days later", () => {
  const item = buildWrite(
    "event.update",
    { id: LATEST_CHECK.id, notes: "Fixed" },
    getJanuaryTime(2),
  );
  assert.equal(applyToHistory(item).outcome.result, "ok");
});

test("refuses a note edit that was made after 24 hours", () => {
  const item = buildWrite(
    "event.update",
    { id: LATEST_CHECK.id, notes: "Fixed" },
    getJanuaryTime(3),
  );
  assert.equal(applyToHistory(item).outcome.reason, "edit_window_expired");
});

test("stores the distance from the asset for an event that omits it", () => {
  assert.equal(addEvent({ lat: ASSET.lat + 0.001 }).outcome.changes.events[0].assetDistanceM, 111);
});
