import assert from "node:assert/strict";
import { test } from "node:test";

import { createJpeg } from "../../test-support/fakes/camera.js";
import { startTeam } from "../../test-support/team.js";
import { waitUntil } from "../../test-support/wait-until.js";
import { createAsset } from "./asset-actions.js";

const KEY = "/form";

async function startDraftWithPhotos(t, photos, limit = 10) {
  const { admin } = await startTeam(t);
  admin.goOffline();
  admin.phone.camera.selectPhotos(photos ?? [{ bytes: await createJpeg() }]);
  await admin.workspace.drafts.addPhotos(KEY, { source: "library", limit });
  return admin;
}

function submitPhotos(device) {
  return device.workspace.drafts.submitDraft(KEY, (draft) => draft.photos);
}

function saveAsset(device, draft) {
  const fields = { type: "trap", code: "A", lat: 0, lng: 0 };
  return createAsset(device.workspace, { projectId: device.project.id, fields, draft });
}

for (const [description, size, expectedSize] of [
  ["reduces a large photo to a 2048 px long edge", { width: 3000, height: 4000 }, [1536, 2048]],
  ["does not enlarge a small photo", { width: 400, height: 300 }, [400, 300]],
]) {
  test(description, async (t) => {
    const [photo] = await submitPhotos(
      await startDraftWithPhotos(t, [{ bytes: await createJpeg(size) }]),
    );
    assert.deepEqual([photo.width, photo.height], expectedSize);
  });
}

test("keeps a library photo's own capture time", async (t) => {
  const takenAt = "2026-12-22T09:41:00.000Z";
  const [photo] = await submitPhotos(
    await startDraftWithPhotos(t, [{ bytes: await createJpeg(), takenAt }]),
  );
  assert.equal(photo.takenAt, takenAt);
});

test("attaches no more photos than the limit when the picker returns more", async (t) => {
  const device = await startDraftWithPhotos(t, Array(3).fill({ bytes: await createJpeg() }), 2);
  assert.equal((await submitPhotos(device)).length, 2);
});

test("finishes processing a photo after the app is killed during it", async (t) => {
  const device = await startDraftWithPhotos(t);
  assert.equal(device.workspace.drafts.getDraft(KEY).photos[0].status, "processing");

  device.phone.fileSystem.emptyCacheDirectory();
  await device.restartApp();

  assert.equal((await submitPhotos(device))[0].status, "ready");
});

test("deletes the files of a draft that is discarded during processing", async (t) => {
  const device = await startDraftWithPhotos(t);

  await device.workspace.drafts.discardDraft(KEY);
  await submitPhotos(device);

  assert.deepEqual(device.phone.fileSystem.findPaths("/photos/"), []);
});

test("does not restore a draft that was saved just before the app was killed", async (t) => {
  const device = await startDraftWithPhotos(t);
  let isKilled = false;
  device.workspace.drafts.submitDraft(KEY, async (draft) => {
    await saveAsset(device, draft);
    device.killApp();
    isKilled = true;
  });
  await waitUntil(() => isKilled);

  await device.launchApp();

  assert.equal(device.workspace.drafts.getDraft(KEY), undefined);
  assert.ok(device.phone.fileSystem.documents.has(device.project.photos.list()[0].localUri));
});

/** Saves a draft as an asset. The disk fills before the draft can be removed. */
async function saveDraftAndFillDisk(t) {
  const device = await startDraftWithPhotos(t);
  await device.workspace.drafts.submitDraft(KEY, async (draft) => {
    await saveAsset(device, draft);
    device.phone.disk.isFull = true;
  });
  return device;
}

test("opens without a saved draft that a full disk still holds", async (t) => {
  const device = await saveDraftAndFillDisk(t);
  await device.restartApp();
  assert.equal(device.workspace.drafts.getDraft(KEY), undefined);
});

test("does not restore a saved draft whose removal failed once its record has synced", async (t) => {
  const device = await saveDraftAndFillDisk(t);
  device.phone.disk.isFull = false;
  await device.goOnline();

  await device.restartApp();

  assert.equal(device.workspace.drafts.getDraft(KEY), undefined);
});
