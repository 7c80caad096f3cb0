import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  applyOnServer,
  buildAsset,
  buildRecords,
  buildWrite,
  getJanuaryTime,
} from "../../test-support/builders.js";

const ASSET = buildAsset();

/** Applies `[day, fields]` edits in order of arrival. */
function applyEdits(edits) {
  const records = buildRecords({ assets: [ASSET] });
  const outcomes = edits.map(([day, fields]) =>
    applyOnServer(
      records,
      buildWrite("asset.update", { id: ASSET.id, ...fields }, getJanuaryTime(day)),
    ),
  );
  return { asset: records.assets.get(ASSET.id), outcome: outcomes.at(-1) };
}

test("keeps both edits when they change different fields", () => {
  const { asset } = applyEdits([
    [5, { label: "Saddle" }],
    [3, { notes: "Uphill" }],
  ]);
  assert.deepEqual([asset.label, asset.notes], ["Saddle", "Uphill"]);
});

test("reports the fields that a newer edit won", () => {
  const { outcome } = applyEdits([
    [5, { label: "Saddle" }],
    [3, { label: "Slip", notes: "Uphill" }],
  ]);
  assert.deepEqual([outcome.reason, outcome.staleFields], ["stale_write", ["label"]]);
});

test("gives a tie to the later arrival", () => {
  assert.equal(
    applyEdits([
      [3, { label: "First" }],
      [3, { label: "Second" }],
    ]).asset.label,
    "Second",
  );
});

test("does not keep the old accuracy with a new position", () => {
  assert.equal(applyEdits([[3, { lat: 1, lng: 2 }]]).asset.accuracyM, null);
});

test("gives the same label whatever order the edits arrive in", () => {
  const edits = [2, 3, 4, 5, 6].map((day) => [day, { label: `Day ${day}` }]);
  const orders = fc.shuffledSubarray(edits, { minLength: edits.length });
  fc.assert(
    fc.property(orders, (order) => applyEdits(order).asset.label === "Day 6"),
    { seed: 1 },
  );
});

test("adds a suffix to the code of a retired asset", () => {
  const records = buildRecords({ assets: [buildAsset({ code: "RR-1", status: "retired" })] });
  const outcome = applyOnServer(records, buildWrite("asset.create", buildAsset({ code: "rr-1" })));
  assert.deepEqual(outcome.warning, { code: "duplicate_code", assignedCode: "rr-1-2" });
});
