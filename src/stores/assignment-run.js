// A run steps through the unchecked assets of one assignment. It is stored as a preference, so it
// resumes after a restart.

import { sortAssets } from "../../domain/asset-queries.js";
import { toLocalDate } from "../../domain/dates.js";

export const RUN_KEY = "assignmentRun";

/**
 * @typedef {object} Run
 * @property {string} projectId
 * @property {string} assignmentId
 * @property {string} date Skips apply only on this day.
 * @property {"code" | "codeReversed" | "nearest"} order
 * @property {string[]} skippedIds
 * @property {string | null} currentAssetId
 * @property {boolean} isOpen Whether its screen is open.
 */

/** Returns the stored run if it is today's run of `assignment`, and a new run otherwise. */
export function getRun(storedRun, assignment, nowMs) {
  const date = toLocalDate(nowMs);
  if (storedRun?.assignmentId === assignment.id && storedRun.date === date) return storedRun;
  return {
    projectId: assignment.projectId,
    assignmentId: assignment.id,
    date,
    order: storedRun?.order ?? "code",
    skippedIds: [],
    currentAssetId: null,
    isOpen: false,
  };
}

/** Returns the asset to visit, or undefined. It stays the same until it is checked or skipped. */
export function selectCurrentAsset({ run, remainingAssets, position }) {
  const candidates = remainingAssets.filter((asset) => !run.skippedIds.includes(asset.id));
  return (
    candidates.find((asset) => asset.id === run.currentAssetId) ??
    sortAssets(candidates, run.order, position)[0]
  );
}

/** Returns the run whose screen is open, or was when the app ended, or null. */
export function getOpenRun({ preferences }) {
  const run = preferences.getState()[RUN_KEY];
  return run?.isOpen ? run : null;
}
