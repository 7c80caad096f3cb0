import fs from "node:fs/promises";
import path from "node:path";

import { HttpError } from "../errors.js";

const COORDINATE_PATTERN = /^\d{1,9}$/;
const ZOOM_PATTERN = /^[12]?\d$/;

async function readTile({ tileDirectory, z, x, y }) {
  // Only digits reach the file system, so a request cannot leave tileDirectory.
  if (!tileDirectory || ![z, x, y].every((value) => COORDINATE_PATTERN.test(value))) return null;
  try {
    return await fs.readFile(path.join(tileDirectory, z, x, `${y}.png`));
  } catch (error) {
    if (error.code === "ENOENT" || error.code === "ENOTDIR") return null;
    throw error;
  }
}

/** Fastify plugin for the operator's raster tiles, stored as `tileDirectory`/z/x/y.png. */
export async function registerTileRoutes(app, { tileDirectory }) {
  app.get("/tiles", async () => {
    const names = tileDirectory ? await fs.readdir(tileDirectory) : [];
    const zooms = names.filter((name) => ZOOM_PATTERN.test(name)).map(Number);
    if (zooms.length === 0) return { available: false, minZoom: null, maxZoom: null };
    return { available: true, minZoom: Math.min(...zooms), maxZoom: Math.max(...zooms) };
  });

  const tileOptions = { config: { rateLimitName: "tilesPerSession" }, logLevel: "warn" };
  app.get("/tiles/:z/:x/:y.png", tileOptions, async (request, reply) => {
    const { z, x, y } = request.params;
    const tile = await readTile({ tileDirectory, z, x, y });
    if (!tile) throw new HttpError("not_found", `No tile exists at ${z}/${x}/${y}`);
    return reply.type("image/png").send(tile);
  });
}
