import { getDistance, getGreatCircleBearing } from "geolib";

function toGeolibPoint({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

/** Returns the great-circle distance between two `{ lat, lng }` points, in whole metres. */
export function getDistanceM(origin, destination) {
  return getDistance(toGeolibPoint(origin), toGeolibPoint(destination));
}

/** Returns the initial bearing from `origin` to `destination`, in degrees clockwise from north. */
export function getBearing(origin, destination) {
  return getGreatCircleBearing(toGeolibPoint(origin), toGeolibPoint(destination));
}

/** Wraps a longitude to the range -180 to 180. A value in that range is returned unchanged. */
export function wrapLongitude(lng) {
  if (lng >= -180 && lng <= 180) return lng;
  return lng - 360 * Math.round(lng / 360);
}
