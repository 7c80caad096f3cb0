import { listOfflineTiles } from "../../domain/tiles.js";

const SAMPLE_COUNT = 6;
const TILES_PER_BATCH = 6;

/** Returns the preference key that says whether a project's offline map is complete. */
export function getOfflineMapKey(projectId) {
  return `${projectId}/isOfflineMapComplete`;
}

/** Resolves to `{ isAvailable, tiles, estimatedByteCount }` for the area of a project's assets. */
export async function planOfflineMap({ tileCache, projectStore }, projectId) {
  const tileInfo = await tileCache.getTileInfo();
  const assets = projectStore
    .getProject(projectId)
    .assets.list()
    .filter((asset) => asset.status === "active");
  const tiles = tileInfo.available ? listOfflineTiles(assets, tileInfo) : [];

  const step = Math.ceil(tiles.length / SAMPLE_COUNT);
  const samples = tiles.filter((tile, index) => index % step === Math.floor(step / 2));
  const sampleFiles = await Promise.all(samples.map(tileCache.downloadTile));
  const sampleByteCount = sampleFiles.reduce((sum, bytes) => sum + (bytes?.length ?? 0), 0);
  return {
    isAvailable: tileInfo.available,
    tiles,
    estimatedByteCount: (sampleByteCount / Math.max(1, samples.length)) * tiles.length,
  };
}

/** Downloads `tiles` until `signal` is aborted. A later call continues where this one stopped. */
export async function saveOfflineMap(
  { tileCache, preferences },
  { projectId, tiles, signal, onProgress },
) {
  await preferences.setPreference(getOfflineMapKey(projectId), false);
  for (let start = 0; start < tiles.length; start += TILES_PER_BATCH) {
    if (signal.aborted) return;
    onProgress(start / tiles.length);
    await Promise.all(
      tiles
        .slice(start, start + TILES_PER_BATCH)
        .map((tile) => tileCache.saveTile(projectId, tile)),
    );
  }
  await preferences.setPreference(getOfflineMapKey(projectId), true);
}

/** Deletes the saved tiles of a project. */
export async function removeOfflineMap({ tileCache, preferences }, projectId) {
  await preferences.setPreference(getOfflineMapKey(projectId), false);
  await tileCache.removeSavedTiles(projectId);
}
