// Timestamps are `Date.prototype.toISOString` strings throughout, so `<` and `>` compare them in
// chronological order.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Converts milliseconds since the epoch to a timestamp. */
export function toTimestamp(timeMs) {
  return new Date(timeMs).toISOString();
}

/** Returns the timestamp `durationMs` after `timestamp`. */
export function addDuration(timestamp, durationMs) {
  return toTimestamp(Date.parse(timestamp) + durationMs);
}

/**
 * Caps a device timestamp at the server's time of receipt.
 *
 * @param {string} timestamp
 * @param {string | null} receivedAt Null for a write that the server has not received.
 */
export function capAtReceipt(timestamp, receivedAt) {
  return receivedAt && receivedAt < timestamp ? receivedAt : timestamp;
}

/** Comparator for ascending chronological order. */
export function compareTimestamps(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
