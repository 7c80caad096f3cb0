import assert from "node:assert/strict";
import { test } from "node:test";

import { startTeam } from "../../test-support/team.js";
import { SERVED_TILES, startTileServer, TILE_BYTE_COUNT } from "../../test-support/tile-server.js";
import { planOfflineMap, saveOfflineMap } from "./offline-map-actions.js";

async function planDownload(t) {
  const { admin, projectId } = await startTeam(t, { backend: await startTileServer() });
  await admin.addAsset();
  await admin.syncNow();
  const plan = await planOfflineMap(admin.workspace, projectId);

  function runDownload({ isCancelled }) {
    const controller = new AbortController();
    return saveOfflineMap(admin.workspace, {
      projectId,
      tiles: plan.tiles,
      signal: controller.signal,
      onProgress: () => isCancelled && controller.abort(),
    });
  }

  return { plan, runDownload, phone: admin.phone };
}

test("estimates the size of the download", async (t) => {
  const { plan } = await planDownload(t);
  assert.equal(plan.estimatedByteCount, SERVED_TILES.length * TILE_BYTE_COUNT);
});

test("cancelling stops the download after the current batch", async (t) => {
  const { runDownload, phone } = await planDownload(t);
  await runDownload({ isCancelled: true });
  assert.equal(phone.fileSystem.findPaths("/tiles/").length, 6);
});

test("a second download requests only the remaining tiles", async (t) => {
  const { runDownload, phone } = await planDownload(t);
  await runDownload({ isCancelled: true });
  phone.network.requests.length = 0;

  await runDownload({ isCancelled: false });

  assert.equal(phone.network.requests.length, SERVED_TILES.length - 6);
});
