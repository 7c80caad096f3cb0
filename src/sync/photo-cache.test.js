import assert from "node:assert/strict";
import { test } from "node:test";

import { startTeam } from "../../test-support/team.js";
import { waitUntil } from "../../test-support/wait-until.js";
import { createPhotoCache } from "./photo-cache.js";

async function sharePhotos(t, photoCount) {
  const team = await startTeam(t);
  await team.admin.addAsset({ photoCount });
  await team.admin.syncNow();
  const worker = await team.addMember("editor");
  return { team, worker, photos: worker.project.photos.list() };
}

test("downloads only the thumbnail of a teammate's asset photo after sync", async (t) => {
  const { worker, photos } = await sharePhotos(t, 1);
  await waitUntil(() => worker.workspace.photoCache.findPath(photos[0], "thumbnail"));
  assert.equal(await worker.workspace.photoCache.findPath(photos[0], "full"), null);
});

test("a photo that was viewed once opens offline", async (t) => {
  const { worker, photos } = await sharePhotos(t, 1);
  const path = await worker.workspace.photoCache.fetchPath(photos[0], "full");

  worker.goOffline();
  await worker.restartApp();

  assert.equal(await worker.workspace.photoCache.fetchPath(photos[0], "full"), path);
});

test("eviction never removes a photo that is not yet uploaded", async (t) => {
  const { team, worker, photos } = await sharePhotos(t, 3);
  team.faults.enable("serverError", { route: "POST /photos" });
  const asset = await worker.addAsset({ code: "RR-2", photoCount: 1 });
  const { services, api, directory } = worker.workspace;
  const cache = createPhotoCache({
    files: services.files,
    api,
    directory,
    maxBytes: { full: 1, thumbnail: 1 },
  });

  for (const photo of photos) await cache.fetchPath(photo, "full");

  assert.equal(await cache.findPath(photos[0], "full"), null);
  assert.ok(await cache.findPath(worker.project.photos.listByKey(asset.id)[0], "full"));
});
