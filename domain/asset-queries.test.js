import assert from "node:assert/strict";
import { test } from "node:test";

import { buildAsset, getJanuaryTime } from "../test-support/builders.js";
import { filterAssets, searchAssets, sortAssets } from "./asset-queries.js";

const ASSETS = [
  buildAsset({ code: "RR-13", label: "Tōtara", lat: -41.2, lastCheckAt: getJanuaryTime(19) }),
  buildAsset({
    code: "B-2",
    notes: "Past RR-1, near the wasps",
    lat: -41.1,
    lastCheckAt: getJanuaryTime(2),
  }),
  buildAsset({ code: "RR-1", lat: -41.3, status: "retired" }),
];

function listCodes(assets) {
  return assets.map((asset) => asset.code);
}

test("search ranks the exact code, then other codes, then notes", () => {
  assert.deepEqual(listCodes(searchAssets(ASSETS, "rr 1")), ["RR-1", "RR-13", "B-2"]);
});

test("search finds a label with a macron from plain letters", () => {
  assert.deepEqual(listCodes(searchAssets(ASSETS, "totara")), ["RR-13"]);
});

for (const [status, expectedCodes] of [
  [null, ["RR-13", "B-2"]],
  ["overdue", ["B-2"]],
  ["upToDate", ["RR-13"]],
  ["retired", ["RR-1"]],
]) {
  test(`status filter ${status} selects ${expectedCodes}`, () => {
    assert.deepEqual(
      listCodes(filterAssets(ASSETS, { status, nowMs: Date.parse(getJanuaryTime(20)) })),
      expectedCodes,
    );
  });
}

for (const [order, expectedCodes] of [
  ["code", ["B-2", "RR-1", "RR-13"]],
  ["codeReversed", ["RR-13", "RR-1", "B-2"]],
  ["lastCheck", ["RR-1", "B-2", "RR-13"]],
  ["nearest", ["B-2", "RR-13", "RR-1"]],
]) {
  test(`order ${order} gives ${expectedCodes}`, () => {
    assert.deepEqual(listCodes(sortAssets(ASSETS, order, { lat: -41, lng: 174.8 })), expectedCodes);
  });
}
