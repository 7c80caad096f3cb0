import assert from "node:assert/strict";
import { test } from "node:test";

import { startFakeApi } from "../../dev/fake-api/index.js";
import { listWarningCodes } from "../../test-support/sync-checks.js";
import { startTeam } from "../../test-support/team.js";
import { createProject } from "../stores/project-actions.js";

test("an idle sync is one request", async (t) => {
  const { admin } = await startTeam(t);
  admin.phone.network.requests.length = 0;

  await admin.syncNow();

  assert.deepEqual(admin.phone.network.requests, ["GET /sync/pull"]);
});

test("a synced member who joins an old project gets its whole history despite an interrupted page", async (t) => {
  const team = await startTeam(t, {
    backend: await startFakeApi({ pageLimits: { maxRows: 10, maxBytes: 1e6 } }),
  });
  const asset = await team.admin.addAsset();
  for (let index = 0; index < 45; index += 1)
    await team.admin.logEvent(asset, { occurredAt: "2026-01-01T00:00:00Z" });
  await team.admin.syncNow();
  const worker = await team.addDevice();
  await worker.signUp();
  await createProject(worker.workspace, { name: "Newer project" });
  await worker.syncNow();
  await team.grantRole(worker, "editor");

  let pageCount = 0;
  worker.phone.network.interceptRequest = (config, sendRequest) => {
    if (config.params?.projectId) pageCount += 1;
    return config.params?.projectId && pageCount === 3
      ? Promise.reject(new Error("Network Error"))
      : sendRequest(config);
  };
  await worker.syncNow();
  assert.equal(worker.project.isDownloaded, false);
  await worker.syncNow();

  assert.equal(worker.project.events.list().length, 45);
});

test("keeps the cursor and warns when storage is full during a pull", async (t) => {
  const team = await startTeam(t);
  const worker = await team.addMember("editor");
  const cursor = worker.workspace.projectStore.getCursor(team.projectId);
  await team.admin.addAsset();
  await team.admin.syncNow();
  worker.phone.disk.isFull = true;

  await worker.syncNow();

  assert.equal(worker.workspace.projectStore.getCursor(team.projectId), cursor);
  assert.deepEqual(listWarningCodes(worker), ["storage_failed"]);
});

test("a pull does not overwrite an edit that the server has not accepted", async (t) => {
  const team = await startTeam(t);
  const asset = await team.admin.addAsset();
  await team.admin.syncNow();
  const worker = await team.addMember("editor");
  await team.admin.editAsset(asset, { notes: "From the office" });
  await team.admin.syncNow();
  team.faults.enable("itemRejection");

  await worker.editAsset(asset, { label: "From the field" });
  await worker.syncNow();

  const { label, notes } = worker.project.assets.get(asset.id);
  assert.deepEqual([label, notes], ["From the field", "From the office"]);
});

test("tells a removed member with nothing queued that access has ended", async (t) => {
  const team = await startTeam(t);
  const viewer = await team.addMember("viewer");
  await team.removeMember(viewer);

  await viewer.syncNow();

  assert.deepEqual(listWarningCodes(viewer), ["access_removed"]);
});
