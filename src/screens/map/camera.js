// A camera is `{ x, y, zoom }`: the world point at the centre of the map, and the zoom level.
// Screen points and sizes are in dp. Gestures call the worklets on the UI thread, and a worklet can
// call only those that are defined above it.

import { getBounds, getWorldLengthM, toCoordinates } from "../../../domain/mercator.js";

export const TILE_SIZE = 256;
export const MIN_ZOOM = 0;
export const MAX_ZOOM = 20;

/** The zoom at which neighbouring traps are well apart. */
export const FIELD_ZOOM = 17;

export const WORLD_CAMERA = { x: 0.5, y: 0.5, zoom: 0.6 };

/** The map is drawn this far beyond each edge, so that a short pan needs no render. */
export const OVERSCAN = 96;

const MAX_ZOOM_DRIFT = 0.5;
const MAX_SCALE_WIDTH = 110;
const FIT_RATIO = { width: 0.7, height: 0.65 };

/** Returns the width of the whole world in dp. */
export function getWorldSize(zoom) {
  "worklet";
  return TILE_SIZE * 2 ** zoom;
}

function clampValue(value, min, max) {
  "worklet";
  return Math.min(max, Math.max(min, value));
}

/** Converts a world point to a point in a map of `size`. */
export function toScreenPoint(point, camera, size) {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - camera.x) * worldSize + size.width / 2,
    y: (point.y - camera.y) * worldSize + size.height / 2,
  };
}

/** Converts a point in a map of `size` to a world point. */
export function fromScreenPoint(point, camera, size) {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (point.x - size.width / 2) / worldSize,
    y: camera.y + (point.y - size.height / 2) / worldSize,
  };
}

/** Moves the map by a screen distance. The centre stops at the edge of the single world copy. */
export function panCamera(camera, deltaX, deltaY) {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: clampValue(camera.x - deltaX / worldSize, 0, 1),
    y: clampValue(camera.y - deltaY / worldSize, 0, 1),
    zoom: camera.zoom,
  };
}

/** Changes the zoom, keeping the ground under the screen point `focus` where it is. */
export function zoomCamera(camera, zoomChange, focus, size) {
  "worklet";
  const zoom = clampValue(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  const { x, y } = fromScreenPoint(focus, camera, size);
  return panCamera({ x, y, zoom }, focus.x - size.width / 2, focus.y - size.height / 2);
}

/** Returns the view transform that shows content drawn for `source` as `target` sees it. */
export function getCameraTransform(source, target) {
  "worklet";
  const worldSize = getWorldSize(target.zoom);
  return [
    { translateX: (source.x - target.x) * worldSize },
    { translateY: (source.y - target.y) * worldSize },
    { scale: 2 ** (target.zoom - source.zoom) },
  ];
}

/** Returns whether two cameras differ by more than `maxDistance` dp or `maxZoomChange`. */
export function areCamerasApart(first, second, maxDistance, maxZoomChange) {
  "worklet";
  const distance =
    Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) *
    getWorldSize(second.zoom);
  return distance > maxDistance || Math.abs(first.zoom - second.zoom) > maxZoomChange;
}

/** Returns whether `camera` has moved past what was drawn for `renderedCamera`. */
export function isRenderOutdated(renderedCamera, camera) {
  "worklet";
  return areCamerasApart(renderedCamera, camera, OVERSCAN, MAX_ZOOM_DRIFT);
}

/** Returns the world bounds of a `{ camera, size }` viewport, extended by `margin` dp. */
export function getViewportBounds({ camera, size }, margin) {
  return getBounds([
    fromScreenPoint({ x: -margin, y: -margin }, camera, size),
    fromScreenPoint({ x: size.width + margin, y: size.height + margin }, camera, size),
  ]);
}

/** Returns the camera that shows all `points`, clear of the controls at the edges of the map. */
export function fitCamera(points, size, maxZoom = FIELD_ZOOM) {
  const { minX, minY, maxX, maxY } = getBounds(points);
  const worldSize = Math.min(
    (size.width * FIT_RATIO.width) / (maxX - minX),
    (size.height * FIT_RATIO.height) / (maxY - minY),
  );
  return {
    x: (minX + maxX) / 2,
    y: (minY + maxY) / 2,
    zoom: clampValue(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, maxZoom),
  };
}

/** Returns a round distance in `metres` at the camera's centre, and its `width` on screen. */
export function getScale(camera) {
  const metresPerDp = getWorldLengthM(toCoordinates(camera).lat) / getWorldSize(camera.zoom);
  const maxMetres = MAX_SCALE_WIDTH * metresPerDp;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxMetres) ?? 1);
  return { metres, width: metres / metresPerDp };
}
