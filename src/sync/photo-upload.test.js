import assert from "node:assert/strict";
import { test } from "node:test";

import { downloadProject } from "../../test-support/sync-checks.js";
import { startTeam } from "../../test-support/team.js";
import { waitUntil } from "../../test-support/wait-until.js";
import { removeAssetPhoto } from "../stores/asset-actions.js";
import { retrySync } from "../stores/sync-actions.js";
import { MAX_PHOTO_ATTEMPTS } from "./photo-upload.js";

/** Starts a team whose admin is offline with one asset and its photos queued. */
async function queuePhotos(t, photoCount) {
  const team = await startTeam(t);
  const { admin } = team;
  admin.goOffline();
  await admin.addAsset({ photoCount });
  admin.phone.network.requests.length = 0;
  return { team, admin, faults: team.faults, photos: admin.project.photos.list() };
}

function listUploads(device) {
  return device.phone.network.requests.filter((request) => request.startsWith("POST"));
}

async function countServerPhotos(team) {
  return (await downloadProject(team)).photos.list().length;
}

async function restartAfterAppUpdate(device) {
  device.phone.fileSystem.moveDocumentDirectory();
  device.phone.fileSystem.emptyCacheDirectory();
  await device.restartApp();
}

test("queued photos display after the document directory moves and the cache is emptied", async (t) => {
  const { admin, photos } = await queuePhotos(t, 2);
  await restartAfterAppUpdate(admin);

  for (const { id } of photos) {
    const path = await admin.workspace.photoCache.findPath(
      admin.project.photos.get(id),
      "thumbnail",
    );
    assert.ok(
      admin.phone.fileSystem.readUri(await admin.workspace.services.files.getUri(path)).length > 0,
    );
  }
});

test("queued photos upload after the document directory moves and the cache is emptied", async (t) => {
  const { team, admin } = await queuePhotos(t, 2);
  await restartAfterAppUpdate(admin);

  await admin.goOnline();

  assert.equal(await countServerPhotos(team), 2);
});

test("a photo whose file is missing gets its own warning and the others upload", async (t) => {
  const { team, admin, photos } = await queuePhotos(t, 3);
  admin.phone.fileSystem.documents.delete(photos[0].localUri);

  await admin.goOnline();

  const warnings = admin
    .getSyncStatus()
    .warnings.map((warning) => [warning.failureCode, warning.photos.length]);
  assert.deepEqual(warnings, [["missing_file", 1]]);
  assert.equal(await countServerPhotos(team), 2);
});

test("the status is never green while records are accepted and photos fail", async (t) => {
  const { admin, faults } = await queuePhotos(t, 1);
  faults.enable("photoStoreError");
  const kinds = new Set();
  for (const store of [admin.workspace.syncStore, admin.workspace.queue])
    store.subscribe(() => kinds.add(admin.getSyncStatus().kind));

  await admin.goOnline();

  assert.deepEqual([...kinds], ["syncing", "warning"]);
});

test("marks a photo failed after five attempts and makes no sixth", async (t) => {
  const { admin, faults } = await queuePhotos(t, 1);
  faults.enable("photoStoreError");

  for (let cycleIndex = 0; cycleIndex < 7; cycleIndex += 1) await admin.goOnline();

  const [{ uploadState, attempts }] = admin.project.photos.list();
  assert.deepEqual([uploadState, attempts], ["failed", 5]);
});

test("an outage does not use up a photo's attempts", async (t) => {
  const { admin, faults } = await queuePhotos(t, 1);
  faults.enable("serverError", { route: "GET /sync/pull" });

  await admin.goOnline();

  assert.equal(admin.project.photos.list()[0].attempts, 0);
});

test("a photo reaches the server after the app is killed during its upload", async (t) => {
  const { team, admin, faults } = await queuePhotos(t, 1);
  faults.enable("timeout", { route: "POST /photos" });
  admin.goOnline();
  await waitUntil(() => listUploads(admin).includes("POST /photos"));

  admin.killApp();
  faults.reset();
  await admin.launchApp();
  await admin.syncNow();

  assert.equal(await countServerPhotos(team), 1);
  assert.deepEqual(admin.getEntries(), []);
});

test("pushes a new record between two photos of a backlog", async (t) => {
  const { admin } = await queuePhotos(t, 3);
  admin.phone.network.interceptRequest = async (config, sendRequest) => {
    if (config.url === "/photos" && listUploads(admin).length === 2)
      await admin.addAsset({ code: "RR-2" });
    return sendRequest(config);
  };

  await admin.goOnline();

  assert.deepEqual(listUploads(admin), [
    "POST /sync/push",
    "POST /photos",
    "POST /sync/push",
    "POST /photos",
    "POST /photos",
  ]);
});

test("removing a photo cancels its pending upload", async (t) => {
  const { admin, photos } = await queuePhotos(t, 1);
  await removeAssetPhoto(admin.workspace, photos[0]);

  await admin.goOnline();

  assert.deepEqual(listUploads(admin), ["POST /sync/push"]);
  assert.equal(admin.getSyncStatus().kind, "synced");
});

test("uploads every photo on a full disk", async (t) => {
  const { team, admin } = await queuePhotos(t, 3);
  admin.phone.disk.isFull = true;

  await admin.goOnline();

  assert.equal(await countServerPhotos(team), 3);
});

test("Retry now uploads a failed photo on a full disk", async (t) => {
  const { team, admin, faults } = await queuePhotos(t, 1);
  faults.enable("photoStoreError");
  for (let attempt = 0; attempt < MAX_PHOTO_ATTEMPTS; attempt += 1) await admin.goOnline();
  faults.reset();
  admin.phone.disk.isFull = true;

  await retrySync(admin.workspace);

  assert.equal(await countServerPhotos(team), 1);
});

test("does not report a pending photo as missing when an earlier upload cached its file", async (t) => {
  const { admin, photos } = await queuePhotos(t, 1);
  await admin.workspace.photoCache.addUploadedPhoto(photos[0]);

  await admin.goOnline();

  assert.equal(admin.getSyncStatus().kind, "synced");
});
