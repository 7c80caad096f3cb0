import pLimit from "p-limit";

import { getTileKey } from "../../domain/tiles.js";
import { createFileCache } from "../storage/file-cache.js";
import { runStorageOperation } from "../storage/storage-error.js";

const MAX_VIEWED_TILE_BYTES = 150 * 1024 * 1024;
const CONCURRENT_DOWNLOADS = 3;

function getFileName(tile) {
  return `${getTileKey(tile)}.png`;
}

/**
 * Creates the store of map tiles from the backend. Viewed tiles are in a bounded cache. The tiles
 * that the user saves for a project stay until the user deletes them.
 */
export function createTileCache({ files, api, directory }) {
  const viewedTiles = createFileCache({
    files,
    directory: `${directory}/tiles/viewed`,
    maxBytes: MAX_VIEWED_TILE_BYTES,
  });
  const limitDownloads = pLimit(CONCURRENT_DOWNLOADS);
  const missingKeys = new Set();
  let tileInfoRequest = null;

  function getSavedDirectory(projectId) {
    return `${directory}/tiles/${projectId}`;
  }

  function getSavedPath(projectId, tile) {
    return `${getSavedDirectory(projectId)}/${getFileName(tile)}`;
  }

  /** Resolves to the server's `{ available, minZoom, maxZoom }`, requested once per launch. */
  function getTileInfo() {
    tileInfoRequest ??= api.getTileInfo().catch((error) => {
      tileInfoRequest = null;
      throw error;
    });
    return tileInfoRequest;
  }

  /** Resolves to the bytes of a tile, or null if the server does not have it. */
  async function downloadTile(tile) {
    const { available, minZoom, maxZoom } = await getTileInfo();
    if (!available || tile.z < minZoom || tile.z > maxZoom || missingKeys.has(getTileKey(tile)))
      return null;
    try {
      return await api.downloadTile(tile);
    } catch (error) {
      if (error.code !== "not_found") throw error;
      missingKeys.add(getTileKey(tile));
      return null;
    }
  }

  /** Resolves to the path of a tile on this phone, or null. */
  async function findPath(projectId, tile) {
    const savedPath = getSavedPath(projectId, tile);
    return (await files.exists(savedPath)) ? savedPath : viewedTiles.findPath(getFileName(tile));
  }

  return {
    getTileInfo,
    downloadTile,
    findPath,
    removeViewedTiles: viewedTiles.removeAllFiles,
    getSavedByteCount: (projectId) => files.getDirectorySize(getSavedDirectory(projectId)),

    /** Like `findPath`, and downloads the tile unless `signal` was aborted while it waited. */
    fetchPath(projectId, tile, signal) {
      return limitDownloads(async () => {
        if (signal?.aborted) return null;
        const localPath = await findPath(projectId, tile);
        if (localPath) return localPath;
        const bytes = await downloadTile(tile);
        return bytes && viewedTiles.writeFile(getFileName(tile), bytes);
      });
    },

    async saveTile(projectId, tile) {
      const path = getSavedPath(projectId, tile);
      const bytes = (await files.exists(path)) ? null : await downloadTile(tile);
      if (bytes) await runStorageOperation(`write ${path}`, () => files.writeBytes(path, bytes));
    },

    removeSavedTiles(projectId) {
      const path = getSavedDirectory(projectId);
      return runStorageOperation(`remove ${path}`, () => files.removePath(path));
    },
  };
}
