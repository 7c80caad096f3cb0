import { isOverdue } from "../../../domain/overdue.js";
import { getViewportBounds, OVERSCAN, toScreenPoint } from "./camera.js";

export const PIN_SIZE = { width: 36, height: 46 };
export const CLUSTER_SIZE = 46;
export const LABEL_SIZE = { width: 120, height: 18 };

const MAX_MARKERS_ON_PHONE = 100;
const LARGEST_PHONE_AREA = 440 * 956;
const MIN_LABEL_ZOOM = 15;
const LABEL_CHARACTER_WIDTH = 7.5;
const TAP_RADIUS = 32;

function listGroups(index, viewport) {
  const { camera, size } = viewport;
  const maxCount =
    MAX_MARKERS_ON_PHONE * Math.max(1, (size.width * size.height) / LARGEST_PHONE_AREA);
  const bounds = getViewportBounds(viewport, OVERSCAN);
  let zoom = Math.floor(camera.zoom);
  let groups = index.listGroups(bounds, zoom);
  while (groups.length > maxCount && zoom > 0) {
    zoom -= 1;
    groups = index.listGroups(bounds, zoom);
  }
  return groups;
}

/** A pin stands on its position, and a cluster is centred on it. */
function getMarkerBox({ x, y, asset }) {
  return asset
    ? { x, y: y - PIN_SIZE.height / 2, width: PIN_SIZE.width, height: PIN_SIZE.height }
    : { x, y, width: CLUSTER_SIZE, height: CLUSTER_SIZE };
}

function doBoxesOverlap(first, second) {
  return (
    Math.abs(first.x - second.x) * 2 < first.width + second.width &&
    Math.abs(first.y - second.y) * 2 < first.height + second.height
  );
}

function assignLabels(markers) {
  const boxes = markers.map(getMarkerBox);
  for (const marker of markers.filter(({ asset }) => asset)) {
    const width = Math.min(
      LABEL_SIZE.width,
      (marker.asset.code.length + 1) * LABEL_CHARACTER_WIDTH,
    );
    const box = {
      x: marker.x,
      y: marker.y + LABEL_SIZE.height / 2 + 1,
      width,
      height: LABEL_SIZE.height,
    };
    marker.hasLabel = !boxes.some((other) => doBoxesOverlap(box, other));
    if (marker.hasLabel) boxes.push(box);
  }
}

/** Returns the `overdueIds` option of `listMarkers`. */
export function collectOverdueIds(assets, nowMs) {
  return new Set(assets.filter((asset) => isOverdue(asset, nowMs)).map((asset) => asset.id));
}

/**
 * Returns the pins and clusters of a viewport, top first, as `{ x, y, assetIds, asset,
 * overdueCount, hasLabel }`. `asset` is null for a cluster. A pin has a label only where that
 * covers nothing.
 *
 * @param {object} options
 * @param {object} options.index The result of `createClusterIndex`.
 * @param {{ camera: object, size: object }} options.viewport
 * @param {(id: string) => object} options.getAsset
 * @param {Set<string>} options.overdueIds
 */
export function listMarkers({ index, viewport, getAsset, overdueIds }) {
  const markers = listGroups(index, viewport).map(({ point, assetIds }) => ({
    assetIds,
    asset: assetIds.length === 1 ? getAsset(assetIds[0]) : null,
    overdueCount: assetIds.filter((id) => overdueIds.has(id)).length,
    hasLabel: false,
    ...toScreenPoint(point, viewport.camera, viewport.size),
  }));
  markers.sort((first, second) => first.y - second.y);
  if (viewport.camera.zoom >= MIN_LABEL_ZOOM) assignLabels(markers);
  return markers;
}

/** Returns the marker nearest to a tap, if one is within a gloved finger's reach. */
export function findMarkerAt(markers, point) {
  const [nearest] = markers
    .map((marker) => ({
      marker,
      distance: Math.hypot(marker.x - point.x, getMarkerBox(marker).y - point.y),
    }))
    .sort((first, second) => first.distance - second.distance);
  return nearest?.distance <= TAP_RADIUS ? nearest.marker : undefined;
}
