import assert from "node:assert/strict";
import { test } from "node:test";

import { buildAsset, buildRecords } from "../test-support/builders.js";
import { getAvailableCode, getCodeSortKey, isCodeUsed, suggestNextCode } from "./asset-codes.js";
import { sortByKey } from "./sort-by-key.js";

function buildAssetTable(codes) {
  return buildRecords({ assets: codes.map((code) => buildAsset({ code })) }).assets;
}

test("sorts codes naturally and without regard to case", () => {
  assert.deepEqual(sortByKey(["A10", "b1", "a2"], getCodeSortKey), ["a2", "A10", "b1"]);
});

test("treats codes that differ in case or outer spaces as the same", () => {
  assert.equal(isCodeUsed({ assets: buildAssetTable(["RR-1"]), code: " rr-1 " }), true);
});

test("treats a composed and a decomposed macron as the same code", () => {
  assert.equal(isCodeUsed({ assets: buildAssetTable(["T\u0101-1"]), code: "Ta\u0304-1" }), true);
});

test("uses the suffix -3 when -2 is taken", () => {
  assert.equal(getAvailableCode({ assets: buildAssetTable(["A", "a-2"]), code: "A" }), "A-3");
});

test("shortens a long code to make room for its suffix", () => {
  const code = "X".repeat(60);
  assert.equal(getAvailableCode({ assets: buildAssetTable([code]), code }), `${"X".repeat(58)}-2`);
});

test("does not split a surrogate pair when it shortens a code", () => {
  const code = `${"X".repeat(57)}🐀X`;
  assert.equal(getAvailableCode({ assets: buildAssetTable([code]), code }), `${"X".repeat(57)}-2`);
});

for (const [previousCode, usedCodes, expectedCode] of [
  ["RR-15", [], "RR-16"],
  ["B-09", [], "B-10"],
  ["L2-007a", [], "L2-008a"],
  ["RR-15", ["RR-16"], "RR-17"],
  ["Ford", [], ""],
]) {
  test(`suggests "${expectedCode}" after ${previousCode} with [${usedCodes}] in use`, () => {
    assert.equal(
      suggestNextCode({ assets: buildAssetTable(usedCodes), previousCode }),
      expectedCode,
    );
  });
}
