// A run steps through the unchecked assets of one assignment. It is stored as a preference, so it
// resumes after a restart.

import { sortAssets } from "../../domain/asset-queries.js";
import { toLocalDate } from "../../domain/dates.js";

export const RUN_KEY = "assignmentRun";

/**
 * @typedef {object} Run
 * @property {string} projectId
 * @property {string} assignmentId
 * @property {string} date `passedIds` apply only on this day.
 * @property {"code" | "codeReversed" | "nearest"} order
 * @property {string[]} passedIds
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
    passedIds: [],
    currentAssetId: null,
    isOpen: false,
  };
}

/** Returns the asset to visit, or undefined. It stays the same until it is checked or skipped. */
export function selectCurrentAsset({ run, remainingAssets, position }) {
  const candidates = remainingAssets.filter((asset) => !run.passedIds.includes(asset.id));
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

/** Changes the stored run by the fields that `getFields(run)` returns. */
export function updateRun({ preferences }, getFields) {
  const run = preferences.getState()[RUN_KEY];
  return preferences.setPreference(RUN_KEY, { ...run, ...getFields(run) });
}

/** Advances the run past an asset, after a skip or after a save that may not count as a check. */
export function passAsset(workspace, asset) {
  return updateRun(workspace, ({ passedIds }) => ({ passedIds: [...passedIds, asset.id] }));
}
