import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { updateAsset } from "../../src/stores/asset-actions.js";
import { startTestBackend } from "../../test-support/backend.js";
import { startTeam } from "../../test-support/team.js";
import { FIELD_PHOTOS, recordFieldChecks } from "./field-data.js";

async function attachFieldPhotos({ phone, workspace }, asset) {
  phone.camera.selectPhotos(FIELD_PHOTOS.map(({ path }) => ({ bytes: readFileSync(path) })));
  await workspace.drafts.addPhotos("/form", { source: "library", limit: 30 });
  await workspace.drafts.submitDraft("/form", (draft) =>
    updateAsset(workspace, { ...asset, fields: {}, draft }),
  );
}

/** Returns a device's records and photo bytes, without the fields that only one side holds. */
async function readProject({ project, workspace, phone }) {
  const recordsById = new Map();
  for (const { receivedAt, fieldUpdatedAt, ...record } of [
    ...project.assets.list(),
    ...project.events.list(),
  ])
    recordsById.set(record.id, record);
  for (const photo of project.photos.list())
    recordsById.set(
      photo.id,
      phone.fileSystem.readBytes(await workspace.photoCache.fetchPath(photo, "full")),
    );
  return recordsById;
}

test("80 traps, 8,302 checks and 3 photos recorded offline reach a second member unchanged", async (t) => {
  const team = await startTeam(t, { backend: await startTestBackend() });
  const worker = await team.addMember("editor");
  worker.goOffline();
  await recordFieldChecks(worker);
  await attachFieldPhotos(worker, worker.project.assets.list()[0]);
  const expectedRecords = await readProject(worker);

  await worker.restartApp();
  assert.deepEqual(worker.getSyncStatus().counts, {
    assets: 80,
    events: 8302,
    photos: 3,
    changes: 0,
  });
  worker.phone.network.requests.length = 0;
  await worker.goOnline();
  await team.admin.syncNow();

  assert.deepEqual(worker.getEntries(), []);
  assert.ok(
    worker.phone.network.requests.length < 60,
    "Expected the queue to drain in full batches",
  );
  assert.deepEqual(await readProject(team.admin), expectedRecords);
});
