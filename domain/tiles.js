import { getWorldLengthM, toWorldPoint } from "./mercator.js";

/** The offline area extends this far around each asset. */
export const OFFLINE_MARGIN_M = 500;
export const MAX_OFFLINE_TILE_COUNT = 10_000;

/** Returns a name for the XYZ tile `{ z, x, y }`. */
export function getTileKey({ z, x, y }) {
  return `${z}-${x}-${y}`;
}

/** Returns the tiles of zoom `z` that touch `bounds`. None lies outside the single world copy. */
export function listTiles(bounds, z) {
  const tileCount = 2 ** z;
  const tiles = [];
  for (
    let y = Math.max(0, Math.floor(bounds.minY * tileCount));
    y < Math.min(1, bounds.maxY) * tileCount;
    y += 1
  ) {
    for (
      let x = Math.max(0, Math.floor(bounds.minX * tileCount));
      x < Math.min(1, bounds.maxX) * tileCount;
      x += 1
    )
      tiles.push({ z, x, y });
  }
  return tiles;
}

/** Returns `tile` followed by up to `depth` of its ancestors, nearest first. */
export function listTileAndAncestors({ z, x, y }, depth) {
  return Array.from({ length: Math.min(depth, z) + 1 }, (_, level) => ({
    z: z - level,
    x: x >> level,
    y: y >> level,
  }));
}

/** Returns `tiles` with each tile once. */
export function removeDuplicateTiles(tiles) {
  return [...new Map(tiles.map((tile) => [getTileKey(tile), tile])).values()];
}

/**
 * Returns the tiles around `assets`, lowest zoom first. Zoom levels that would take the total past
 * `MAX_OFFLINE_TILE_COUNT` are left out.
 */
export function listOfflineTiles(assets, { minZoom, maxZoom }) {
  const areas = assets.map((asset) => {
    const { x, y } = toWorldPoint(asset);
    const margin = OFFLINE_MARGIN_M / getWorldLengthM(asset.lat);
    return { minX: x - margin, minY: y - margin, maxX: x + margin, maxY: y + margin };
  });

  let tiles = [];
  for (let z = minZoom; z <= maxZoom; z += 1) {
    const tilesByIndex = new Map();
    for (const area of areas) {
      for (const tile of listTiles(area, z)) tilesByIndex.set(tile.y * 2 ** z + tile.x, tile);
      if (tiles.length + tilesByIndex.size > MAX_OFFLINE_TILE_COUNT) return tiles;
    }
    tiles = tiles.concat([...tilesByIndex.values()]);
  }
  return tiles;
}
