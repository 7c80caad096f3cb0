import assert from "node:assert/strict";
import { test } from "node:test";

import { listOfflineTiles, listTiles, MAX_OFFLINE_TILE_COUNT } from "./tiles.js";

test("lists no tile outside the single world copy", () => {
  assert.deepEqual(listTiles({ minX: -2, minY: -2, maxX: 3, maxY: 3 }, 0), [{ z: 0, x: 0, y: 0 }]);
});

test("the offline area leaves out the ground between distant assets", () => {
  const tiles = listOfflineTiles(
    [
      { lat: -36, lng: 174 },
      { lat: -46, lng: 168 },
    ],
    { minZoom: 14, maxZoom: 14 },
  );
  assert.ok(tiles.length >= 2 && tiles.length <= 8);
});

test("the offline area drops the zoom levels that would pass the tile limit", () => {
  const tiles = listOfflineTiles([{ lat: -41, lng: 174 }], { minZoom: 10, maxZoom: 22 });
  assert.ok(tiles.length <= MAX_OFFLINE_TILE_COUNT);
  assert.equal(tiles.at(-1).z, 21);
});
