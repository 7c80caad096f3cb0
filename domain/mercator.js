// Web Mercator on one copy of the world. A world point `{ x, y }` runs from 0 to 1, eastward from
// longitude -180 and southward from the northern limit.

import { wrapLongitude } from "./geo.js";

const MAX_LATITUDE = 85.05112878;
const EQUATOR_LENGTH_M = 40_075_016.686;
const RADIANS_PER_DEGREE = Math.PI / 180;

function toLatitudeRadians(lat) {
  return Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
}

/** Converts `{ lat, lng }` to a world point. */
export function toWorldPoint({ lat, lng }) {
  return {
    x: (wrapLongitude(lng) + 180) / 360,
    y: 0.5 - Math.asinh(Math.tan(toLatitudeRadians(lat))) / (2 * Math.PI),
  };
}

/** Converts a world point, which may lie beyond the edges, to `{ lat, lng }` within range. */
export function toCoordinates({ x, y }) {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: wrapLongitude(x * 360 - 180),
  };
}

/** Returns the metres on the ground per world unit at latitude `lat`. */
export function getWorldLengthM(lat) {
  return EQUATOR_LENGTH_M * Math.cos(toLatitudeRadians(lat));
}

/** Returns the `{ minX, minY, maxX, maxY }` of at least one world point. */
export function getBounds(points) {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}
