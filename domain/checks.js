import { CHECK_KINDS } from "./constants.js";
import { capAtReceipt, compareTimestamps } from "./time.js";

/** Returns whether an event counts as a visit to its asset. */
export function isCheck(event) {
  return !event.voided && event.assetId !== null && CHECK_KINDS.includes(event.kind);
}

/**
 * Returns the timestamp from which an event counts: one dated in the future counts from receipt.
 */
export function getEffectiveTime(event) {
  return capAtReceipt(event.occurredAt, event.receivedAt);
}

/** Returns the effective time of the latest check among `events`, or null. */
export function getLastCheckAt(events) {
  return events.reduce(advanceLastCheckAt, null);
}

/** Returns an asset's `lastCheckAt` after `event` is added to its history. */
export function advanceLastCheckAt(lastCheckAt, event) {
  if (!isCheck(event)) return lastCheckAt;
  const checkAt = getEffectiveTime(event);
  return lastCheckAt === null || checkAt > lastCheckAt ? checkAt : lastCheckAt;
}

/** Returns a copy of `events`, newest first by effective time. */
export function sortEventsNewestFirst(events) {
  return [...events].sort((first, second) =>
    compareTimestamps(getEffectiveTime(second), getEffectiveTime(first)),
  );
}

/** Returns the bait type that was last recorded among an asset's events, or null. */
export function getLastBaitType(events) {
  return (
    sortEventsNewestFirst(events.filter((event) => event.baitType && !event.voided))[0]?.baitType ??
    null
  );
}
