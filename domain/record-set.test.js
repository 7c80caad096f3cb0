import assert from "node:assert/strict";
import { test } from "node:test";

import { buildAsset, buildRecords } from "../test-support/builders.js";
import { createOverlayRecordSet } from "./record-set.js";

function buildRenamedOverlay() {
  const asset = buildAsset({ code: "A" });
  const base = buildRecords({ assets: [asset] });
  const overlay = createOverlayRecordSet(base);
  overlay.assets.put({ ...asset, code: "B" });
  return { asset, base, overlay };
}

test("an overlay lists its own version of a record once", () => {
  assert.deepEqual(
    buildRenamedOverlay()
      .overlay.assets.list()
      .map((asset) => asset.code),
    ["B"],
  );
});

test("an overlay leaves its base unchanged", () => {
  const { asset, base } = buildRenamedOverlay();
  assert.deepEqual(base.assets.list(), [asset]);
});

test("an overlay does not find a record under its former key", () => {
  assert.deepEqual(buildRenamedOverlay().overlay.assets.listByKey("a"), []);
});
