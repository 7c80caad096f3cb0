import { existsSync } from "node:fs";
import { mkdir, rename } from "node:fs/promises";
import path from "node:path";

import { contours } from "d3-contour";
import { geoIdentity, geoPath } from "d3-geo";
import sharp from "sharp";

import { getBounds, toCoordinates, toWorldPoint } from "../../domain/mercator.js";
import { listTiles } from "../../domain/tiles.js";
import { fromOffset, getElevationM, getRidgeOffset, getStreamOffset, toOffset } from "./area.js";

const TILE_DIRECTORY = path.join(import.meta.dirname, "../.data/tiles");
const TILE_SIZE_PX = 512;
const CELL_SIZE_PX = 8;
// The grid extends past the tile, so the outline that closes each contour is not in the image.
const MARGIN_CELL_COUNT = 2;
const GRID_SIZE = TILE_SIZE_PX / CELL_SIZE_PX + 2 * MARGIN_CELL_COUNT;
const RADIUS_M_BY_ZOOM = { 13: 4500, 14: 3500, 15: 2200, 16: 1500, 17: 1100 };
const ELEVATIONS_M = Array.from({ length: 30 }, (_, index) => 90 + index * 15);

function drawContours({ z, x, y }) {
  function toTileUnits(cellIndex) {
    return ((cellIndex - MARGIN_CELL_COUNT + 0.5) * CELL_SIZE_PX) / TILE_SIZE_PX;
  }

  const elevations = Array.from({ length: GRID_SIZE ** 2 }, (_, index) => {
    const point = {
      x: (x + toTileUnits(index % GRID_SIZE)) / 2 ** z,
      y: (y + toTileUnits(Math.floor(index / GRID_SIZE))) / 2 ** z,
    };
    return getElevationM(toOffset(toCoordinates(point)));
  });
  const marginPx = MARGIN_CELL_COUNT * CELL_SIZE_PX;
  const toPathData = geoPath(geoIdentity().scale(CELL_SIZE_PX).translate([-marginPx, -marginPx]));

  return contours()
    .size([GRID_SIZE, GRID_SIZE])
    .thresholds(ELEVATIONS_M)(elevations)
    .map(
      (contour, index) =>
        `<path d="${toPathData(contour) ?? ""}" fill="hsl(${104 - index}, 26%, ${76 + index * 0.6}%)" stroke="#A09B7C" stroke-opacity="0.55" stroke-width="${index % 5 === 0 ? 2 : 1}"/>`,
    )
    .join("");
}

function listLinePoints({ z, x, y }, getOffset, [startRatio, endRatio]) {
  const points = [];
  for (let ratio = startRatio; ratio <= endRatio; ratio += 0.01) {
    const point = toWorldPoint(fromOffset(getOffset(ratio)));
    points.push(
      [point.x * 2 ** z - x, point.y * 2 ** z - y].map((value) =>
        (value * TILE_SIZE_PX).toFixed(1),
      ),
    );
  }
  return points.join(" ");
}

async function writeTile(outputDirectory, tile) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}">
    ${drawContours(tile)}
    <polyline points="${listLinePoints(tile, getStreamOffset, [-5, 6])}" fill="none" stroke="#86B9DE" stroke-width="6"/>
    <polyline points="${listLinePoints(tile, getRidgeOffset, [-0.2, 1.2])}" fill="none" stroke="#6B5B45" stroke-width="3" stroke-dasharray="10 7"/>
  </svg>`;
  const columnDirectory = path.join(outputDirectory, String(tile.z), String(tile.x));
  await mkdir(columnDirectory, { recursive: true });
  await sharp(Buffer.from(svg))
    .png({ palette: true, effort: 1, dither: 0 })
    .toFile(path.join(columnDirectory, `${tile.y}.png`));
}

/** Draws contour tiles of the demo area on the first call. Resolves to their directory. */
export async function ensureContourTiles() {
  if (existsSync(TILE_DIRECTORY)) return TILE_DIRECTORY;

  const temporaryDirectory = `${TILE_DIRECTORY}.partial`;
  for (const [zoom, radiusM] of Object.entries(RADIUS_M_BY_ZOOM)) {
    const corners = [-radiusM, radiusM].map((offset) => toWorldPoint(fromOffset([offset, offset])));
    await Promise.all(
      listTiles(getBounds(corners), Number(zoom)).map((tile) =>
        writeTile(temporaryDirectory, tile),
      ),
    );
  }
  await rename(temporaryDirectory, TILE_DIRECTORY);
  return TILE_DIRECTORY;
}
