import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { getBearing, getDistanceM, wrapLongitude } from "./geo.js";

test("measures the short way round between longitudes 179.9 and -179.9", () => {
  assert.equal(
    Math.round(getDistanceM({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 }) / 1000),
    22,
  );
});

test("points east from longitude 179.9 to -179.9", () => {
  assert.equal(Math.round(getBearing({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 })), 90);
});

test("wraps longitude 190 to -170", () => {
  assert.equal(wrapLongitude(190), -170);
});

test("wraps every longitude into -180 to 180", () => {
  fc.assert(
    fc.property(
      fc.double({ min: -1e6, max: 1e6, noNaN: true }),
      (lng) => Math.abs(wrapLongitude(lng)) <= 180,
    ),
    { seed: 1 },
  );
});
