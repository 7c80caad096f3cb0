import { getEffectiveTime, isCheck } from "./checks.js";

function listAssignedAssets(assignment, assets) {
  return assignment.assetIds.map(assets.get).filter((asset) => asset?.status === "active");
}

function isUnchecked(asset, assignment) {
  return (
    asset?.status === "active" &&
    (asset.lastCheckAt === null || asset.lastCheckAt <= assignment.createdAt)
  );
}

/** Returns "open", "done" or "cancelled". It reads only the `assets` table, never the history. */
export function getAssignmentState(assignment, assets) {
  if (assignment.state === "cancelled") return "cancelled";
  return assignment.assetIds.some((id) => isUnchecked(assets.get(id), assignment))
    ? "open"
    : "done";
}

/** Returns `{ state, assets, remainingAssets, checkedCount }`. Retired assets are left out. */
export function getAssignmentProgress(assignment, assetTable) {
  const assets = listAssignedAssets(assignment, assetTable);
  const remainingAssets = assets.filter((asset) => isUnchecked(asset, assignment));
  return {
    state: getAssignmentState(assignment, assetTable),
    assets,
    remainingAssets,
    checkedCount: assets.length - remainingAssets.length,
  };
}

/** Returns the open assignments of the user `assigneeId`, or of everyone without it. */
export function listOpenAssignments({ assignments, assets }, assigneeId) {
  const candidates = assigneeId ? assignments.listByKey(assigneeId) : assignments.list();
  return candidates.filter((assignment) => getAssignmentState(assignment, assets) === "open");
}

/** Returns when the last asset of a done assignment had its first check, or null if unknown. */
export function getCompletionTime(assignment, { assets, events }) {
  const firstCheckTimes = listAssignedAssets(assignment, assets).map(
    (asset) =>
      events
        .listByKey(asset.id)
        .filter(isCheck)
        .map(getEffectiveTime)
        .filter((time) => time > assignment.createdAt)
        .sort()[0],
  );
  return firstCheckTimes.includes(undefined) ? null : (firstCheckTimes.sort().at(-1) ?? null);
}
