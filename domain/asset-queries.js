import { getCodeSortKey } from "./asset-codes.js";
import { getDistanceM } from "./geo.js";
import { isOverdue } from "./overdue.js";
import { toSearchText } from "./search-text.js";
import { sortByKey } from "./sort-by-key.js";

const STATUS_PREDICATES = {
  active: (asset) => asset.status === "active",
  overdue: isOverdue,
  upToDate: (asset, nowMs) => asset.status === "active" && !isOverdue(asset, nowMs),
  retired: (asset) => asset.status === "retired",
  any: () => true,
};

/**
 * @param {object[]} assets
 * @param {object} filters A null filter is not applied.
 * @param {string | null} filters.type
 * @param {"overdue" | "upToDate" | "retired" | "any" | null} filters.status Null hides retired
 * assets.
 * @param {Set<string> | null} filters.assetIds
 * @param {number} filters.nowMs
 */
export function filterAssets(assets, { type, status, assetIds, nowMs }) {
  const hasStatus = STATUS_PREDICATES[status ?? "active"];
  return assets.filter(
    (asset) =>
      (!type || asset.type === type) &&
      (!assetIds || assetIds.has(asset.id)) &&
      hasStatus(asset, nowMs),
  );
}

// Records are never mutated, so the text is computed once per version of an asset.
const searchTextsByAsset = new WeakMap();

function getSearchTexts(asset) {
  if (!searchTextsByAsset.has(asset)) {
    searchTextsByAsset.set(asset, {
      code: toSearchText(asset.code),
      description: toSearchText(`${asset.label}|${asset.notes}`),
    });
  }
  return searchTextsByAsset.get(asset);
}

/**
 * Returns the assets that match `query`: the exact code, then other codes, then labels and notes.
 */
export function searchAssets(assets, query) {
  const text = toSearchText(query);
  if (text === "") return assets;

  const [exactMatches, codeMatches, otherMatches] = [[], [], []];
  for (const asset of assets) {
    const { code, description } = getSearchTexts(asset);
    if (code === text) exactMatches.push(asset);
    else if (code.includes(text)) codeMatches.push(asset);
    else if (description.includes(text)) otherMatches.push(asset);
  }
  return exactMatches.concat(codeMatches, otherMatches);
}

// The space sorts before every timestamp, so an asset that was never checked comes first.
function getLastCheckSortKey({ lastCheckAt, code }) {
  return (lastCheckAt ?? " ") + getCodeSortKey(code);
}

/**
 * Returns a sorted copy of `assets`.
 *
 * @param {object[]} assets
 * @param {"code" | "codeReversed" | "lastCheck" | "nearest"} order "lastCheck" puts the longest
 *   unchecked first. "nearest" is by code while there is no `position`.
 * @param {{ lat: number, lng: number } | null} [position]
 */
export function sortAssets(assets, order, position) {
  if (order === "nearest" && position) {
    return sortByKey(assets, (asset) => getDistanceM(position, asset));
  }
  if (order === "lastCheck") return sortByKey(assets, getLastCheckSortKey);
  const sortedAssets = sortByKey(assets, (asset) => getCodeSortKey(asset.code));
  return order === "codeReversed" ? sortedAssets.reverse() : sortedAssets;
}

/** Returns the most recently created asset, by `userId` if that user created any, or undefined. */
export function findLatestAsset(assets, userId) {
  const ownAssets = assets.filter((asset) => asset.createdBy === userId);
  return (ownAssets.length > 0 ? ownAssets : assets).reduce(
    (latest, asset) => (latest?.createdAt > asset.createdAt ? latest : asset),
    undefined,
  );
}
