import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import { startFakeApi } from "../dev/fake-api/index.js";
import { listOfflineTiles } from "../domain/tiles.js";
import { DEFAULT_POSITION } from "./fakes/gps.js";

export const TILE_BYTE_COUNT = 50_000;
export const SERVED_TILES = listOfflineTiles([DEFAULT_POSITION], { minZoom: 13, maxZoom: 16 });

/** Starts a fake API that serves `SERVED_TILES`. */
export async function startTileServer() {
  const tileDirectory = await mkdtemp(path.join(os.tmpdir(), "traptally-tiles-"));
  for (const { z, x, y } of SERVED_TILES) {
    await mkdir(`${tileDirectory}/${z}/${x}`, { recursive: true });
    await writeFile(`${tileDirectory}/${z}/${x}/${y}.png`, Buffer.alloc(TILE_BYTE_COUNT));
  }
  const backend = await startFakeApi({ tileDirectory });
  return {
    ...backend,
    close: () => backend.close().then(() => rm(tileDirectory, { recursive: true })),
  };
}
