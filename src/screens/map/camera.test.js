import assert from "node:assert/strict";
import { test } from "node:test";

import { fitCamera, fromScreenPoint, panCamera, toScreenPoint, zoomCamera } from "./camera.js";

const SIZE = { width: 400, height: 600 };
const CAMERA = { x: 0.75, y: 0.5, zoom: 10 };

test("zooming keeps the ground under the fingers", () => {
  const focus = { x: 72, y: 44 };
  assert.deepEqual(
    fromScreenPoint(focus, zoomCamera(CAMERA, 2, focus, SIZE), SIZE),
    fromScreenPoint(focus, CAMERA, SIZE),
  );
});

test("panning stops at the edge of the world", () => {
  assert.equal(panCamera(CAMERA, -1e9, 0).x, 1);
});

test("a fitted camera shows every point", () => {
  const points = [
    { x: 0.2, y: 0.3 },
    { x: 0.25, y: 0.31 },
  ];
  const screenPoints = points.map((point) => toScreenPoint(point, fitCamera(points, SIZE), SIZE));
  assert.ok(screenPoints.every(({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height));
});
