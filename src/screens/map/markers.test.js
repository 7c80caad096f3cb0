import assert from "node:assert/strict";
import { test } from "node:test";

import { createSeededRandom } from "../../../dev/demo/seeded-random.js";
import { toWorldPoint } from "../../../domain/mercator.js";
import { buildAsset, buildRecords } from "../../../test-support/builders.js";
import { FIELD_ZOOM, MAX_ZOOM } from "./camera.js";
import { createClusterIndex } from "./cluster-index.js";
import { listMarkers } from "./markers.js";

const CENTER = { lat: -41.3, lng: 174.8 };

function createMarkerLister(assets, overdueIds = new Set()) {
  const index = createClusterIndex(assets);
  const getAsset = buildRecords({ assets }).assets.get;
  return (zoom, center = CENTER) =>
    listMarkers({
      index,
      getAsset,
      overdueIds,
      viewport: { camera: { ...toWorldPoint(center), zoom }, size: { width: 390, height: 844 } },
    });
}

test("shows at most 100 markers for 5,000 assets at every zoom", () => {
  const random = createSeededRandom(1);
  const listAtZoom = createMarkerLister(
    Array.from({ length: 5000 }, () =>
      buildAsset({
        lat: CENTER.lat + random.getNumber(-0.03, 0.03),
        lng: CENTER.lng + random.getNumber(-0.03, 0.03),
      }),
    ),
  );

  for (let zoom = 0; zoom <= MAX_ZOOM; zoom += 0.5)
    assert.ok(listAtZoom(zoom).length <= 100, `zoom ${zoom}`);
});

test("a cluster has its asset count and overdue count", () => {
  const assets = [buildAsset(), buildAsset(), buildAsset()];
  const [cluster] = createMarkerLister(assets, new Set([assets[0].id]))(10);
  assert.deepEqual([cluster.assetIds.length, cluster.overdueCount], [3, 1]);
});

test("shows each asset once during a long pan at close zoom", () => {
  const assets = Array.from({ length: 50 }, (_, index) =>
    buildAsset({ lat: CENTER.lat + index / 1000, lng: CENTER.lng + index / 1000 }),
  );
  const listAtZoom = createMarkerLister(assets);

  for (const asset of assets) {
    assert.equal(
      listAtZoom(FIELD_ZOOM, asset).filter((marker) => marker.asset === asset).length,
      1,
    );
  }
});

for (const zoom of [10, FIELD_ZOOM]) {
  test(`has no markers without assets at zoom ${zoom}`, () => {
    assert.deepEqual(createMarkerLister([])(zoom), []);
  });
}

test("shows codes only at close zoom", () => {
  const listAtZoom = createMarkerLister([buildAsset()]);
  assert.deepEqual([listAtZoom(12)[0].hasLabel, listAtZoom(17)[0].hasLabel], [false, true]);
});

test("leaves out a code that would cover the pin below it", () => {
  const markers = createMarkerLister([buildAsset(), buildAsset({ lat: CENTER.lat - 0.0004 })])(17);
  assert.deepEqual(
    markers.map((marker) => marker.hasLabel),
    [false, true],
  );
});

for (const lng of [179.9, -179.9]) {
  test(`the asset at longitude ${lng} is reachable and shown without its neighbour across the edge`, () => {
    const listAtZoom = createMarkerLister([buildAsset({ lng }), buildAsset({ lng: -lng })]);
    assert.deepEqual(
      listAtZoom(8, { ...CENTER, lng }).map((marker) => marker.asset.lng),
      [lng],
    );
  });
}
