import { getDistanceM } from "./geo.js";
import { MINUTE_MS } from "./time.js";

export const MAX_FIX_AGE_MS = MINUTE_MS;

/** A GPS accuracy above this many metres raises a warning. */
export const ACCURACY_WARNING_M = 30;

export const FAR_DISTANCE_M = 50;

/** Returns `fix` if it is from the last 60 seconds, and null otherwise. */
export function getFreshFix(fix, nowMs) {
  return fix && Math.abs(nowMs - fix.timestampMs) <= MAX_FIX_AGE_MS ? fix : null;
}

/** Returns the stored form of a position: 6 decimal places (about 0.1 m) and accuracy to 0.1 m. */
export function roundPosition({ lat, lng, accuracyM = null }) {
  return {
    lat: Number(lat.toFixed(6)),
    lng: Number(lng.toFixed(6)),
    accuracyM: accuracyM === null ? null : Number(accuracyM.toFixed(1)),
  };
}

/**
 * Returns the position to record on an event. `accuracyM: null` means that there was no GPS fix.
 *
 * @param {object} options
 * @param {object | null} options.fix The latest fix, of any age.
 * @param {{ lat: number, lng: number }} options.fallback The asset, or a pin that the user dragged.
 * @param {number} options.nowMs
 */
export function getEventPosition({ fix, fallback, nowMs }) {
  const freshFix = getFreshFix(fix, nowMs);
  return freshFix
    ? roundPosition(freshFix)
    : { lat: fallback.lat, lng: fallback.lng, accuracyM: null };
}

/** Returns whether an event's position came from a GPS fix. */
export function hasGpsFix(event) {
  return event.accuracyM !== null;
}

/**
 * Returns how far from its asset an event was recorded, or null without an asset or a GPS fix. The
 * distance stored on save takes precedence, because the asset may have been moved since.
 */
export function getEventDistanceM(event, asset) {
  return asset && hasGpsFix(event) ? (event.assetDistanceM ?? getDistanceM(event, asset)) : null;
}

/** Returns whether an event or a fix is over 50 m from an asset, beyond its accuracy. */
export function isFarFromAsset(position, asset) {
  return (
    hasGpsFix(position) && getEventDistanceM(position, asset) - position.accuracyM > FAR_DISTANCE_M
  );
}
