import Supercluster from "supercluster";

import { getBounds, toCoordinates, toWorldPoint } from "../../../domain/mercator.js";
import { FIELD_ZOOM, fitCamera, getWorldSize, MAX_ZOOM, TILE_SIZE } from "./camera.js";

/** Assets closer than this many dp share a cluster. */
const CLUSTER_RADIUS = 44;

// From FIELD_ZOOM on, only the square blocks of this many dp that the viewport touches are
// clustered. Further out, clusters run along whole lines, and would regroup during a pan.
const BLOCK_SIZE = 1024;

// On Hermes, leaves below the default size make the zoom levels with many small clusters faster.
const TREE_NODE_SIZE = 32;

function toBoundingBox({ minX, minY, maxX, maxY }) {
  // Clamped, because Supercluster would wrap a box that crosses an edge to the other side.
  const southWest = toCoordinates({ x: Math.max(0, minX), y: maxY });
  const northEast = toCoordinates({ x: Math.min(1, maxX), y: minY });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

function toFeature({ id, lat, lng }) {
  const geometry = { type: "Point", coordinates: [lng, lat] };
  return { type: "Feature", id, properties: {}, geometry };
}

function expandToBlocks({ minX, minY, maxX, maxY }, zoom) {
  const blockSize = BLOCK_SIZE / getWorldSize(zoom);
  return {
    minX: Math.floor(minX / blockSize) * blockSize,
    minY: Math.floor(minY / blockSize) * blockSize,
    maxX: Math.ceil(maxX / blockSize) * blockSize,
    maxY: Math.ceil(maxY / blockSize) * blockSize,
  };
}

function isInBounds({ x, y }, { minX, minY, maxX, maxY }) {
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

function createLevel(assets, zoom) {
  const supercluster = new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    nodeSize: TREE_NODE_SIZE,
  }).load(assets.map(toFeature));
  const groupsById = new Map();

  function getGroup({ id, properties, geometry }) {
    if (!groupsById.has(id)) {
      const [lng, lat] = geometry.coordinates;
      const assetIds = properties.cluster
        ? supercluster.getLeaves(id, Infinity).map((leaf) => leaf.id)
        : [id];
      groupsById.set(id, { point: toWorldPoint({ lat, lng }), assetIds });
    }
    return groupsById.get(id);
  }

  return {
    listGroups: (bounds) => supercluster.getClusters(toBoundingBox(bounds), zoom).map(getGroup),
  };
}

/**
 * Groups assets by position. Each zoom level is clustered when it is first shown, so the first
 * pins wait for one level. The index knows only ids and positions, so a check does not outdate it.
 */
export function createClusterIndex(assets) {
  const levelsByKey = new Map();
  let points = null;
  let assetsById = null;

  function listAssetsIn(area) {
    points ??= assets.map(toWorldPoint);
    return assets.filter((asset, index) => isInBounds(points[index], area));
  }

  return {
    /** Returns `{ point, assetIds }` for each pin and cluster in `bounds` at an integer `zoom`. */
    listGroups(bounds, zoom) {
      const area = zoom >= FIELD_ZOOM ? expandToBlocks(bounds, zoom) : null;
      const key = JSON.stringify([zoom, area]);
      if (!levelsByKey.has(key)) {
        levelsByKey.set(key, createLevel(area ? listAssetsIn(area) : assets, zoom));
      }
      return levelsByKey.get(key).listGroups(bounds);
    },

    /** Returns whether `otherAssets` are the same assets at the same positions, in any order. */
    isValidFor(otherAssets) {
      if (otherAssets.length !== assets.length) return false;
      assetsById ??= new Map(assets.map((asset) => [asset.id, asset]));
      return otherAssets.every(({ id, lat, lng }) => {
        const asset = assetsById.get(id);
        return asset?.lat === lat && asset.lng === lng;
      });
    },
  };
}

/**
 * Returns `getIndex(assets)`, which creates an index only when an asset is added, removed or moved.
 */
export function createIndexCache() {
  let index = null;
  return function getIndex(assets) {
    if (!index?.isValidFor(assets)) index = createClusterIndex(assets);
    return index;
  };
}

/** Returns the camera that opens up a cluster of `points`, or null if no zoom separates them. */
export function getExpansionCamera(points, { camera, size }) {
  const { minX, minY, maxX, maxY } = getBounds(points);
  const largestSpan = Math.hypot(maxX - minX, maxY - minY) * getWorldSize(MAX_ZOOM);
  if (largestSpan <= CLUSTER_RADIUS || camera.zoom >= MAX_ZOOM) return null;

  const nextZoom = Math.floor(camera.zoom) + 1;
  const target = fitCamera(points, size, Math.min(MAX_ZOOM, Math.max(FIELD_ZOOM, nextZoom + 1)));
  return { ...target, zoom: Math.max(target.zoom, nextZoom) };
}
