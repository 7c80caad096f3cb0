import { DAY_MS } from "./time.js";

/** Returns the time, in milliseconds, after which an active asset is overdue. */
export function getDueTimeMs(asset) {
  return Date.parse(asset.lastCheckAt ?? asset.createdAt) + asset.checkIntervalDays * DAY_MS;
}

/** Returns whether an asset has gone unchecked for longer than its interval. */
export function isOverdue(asset, nowMs) {
  return asset.status === "active" && nowMs > getDueTimeMs(asset);
}

/**
 * Returns the whole days by which an asset is overdue: at least 1 if it is overdue, otherwise 0.
 */
export function getOverdueDays(asset, nowMs) {
  if (!isOverdue(asset, nowMs)) return 0;
  return Math.max(1, Math.floor((nowMs - getDueTimeMs(asset)) / DAY_MS));
}
